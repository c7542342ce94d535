import fc from 'fast-check';
import { suggestTuning } from '../../../model/instrumentForm';
import { resolveSelection } from '../../../model/selection';
import { resizeTuning, tuningFormSchema } from '../../../model/tuning';
import {
  listTunings,
  removeCustomTuning,
  saveCustomTuning,
  saveInstrument,
} from '../../../services/database/tuningRules';
import {
  BUILT_IN_TUNINGS,
  STANDARD_TUNING,
} from '../../../theory/builtInTunings';
import {
  buildCustomTuning,
  buildInstrument,
  saveRecords,
} from '../../support/records';
import { createTestDatabase } from '../../support/testDatabase';

const tuning = buildCustomTuning();
const stringCounts = fc.integer({ min: 4, max: 12 });
let database;

beforeEach(async () => {
  database = await createTestDatabase();
  await saveRecords(database, {
    customTunings: [tuning],
    instruments: [buildInstrument({ tuningId: tuning.id })],
  });
});

test('an instrument whose tuning has another string count is rejected', async () => {
  await expect(
    saveInstrument(database, buildInstrument({ stringCount: 7 })),
  ).rejects.toThrow('7 strings');
});

test('deleting a default tuning is rejected with the instrument name', async () => {
  await expect(removeCustomTuning(database, tuning.id)).rejects.toThrow(
    'Telecaster',
  );
});

test('changing the string count of a default tuning is rejected', async () => {
  await expect(
    saveCustomTuning(database, resizeTuning(tuning, 7)),
  ).rejects.toThrow('must keep 6 strings');
});

test('suggestTuning returns the requested string count for every type', async () => {
  const tunings = await listTunings(database);
  fc.assert(
    fc.property(
      fc.constantFrom('guitar', 'bass', 'other'),
      stringCounts,
      (type, stringCount) => {
        expect(suggestTuning(tunings, type, stringCount).notes).toHaveLength(
          stringCount,
        );
      },
    ),
    { seed: 1 },
  );
});

test('resizing any built-in tuning gives a valid tuning', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...BUILT_IN_TUNINGS),
      stringCounts,
      (builtIn, stringCount) => {
        expect(
          tuningFormSchema.parse(resizeTuning(builtIn, stringCount)).notes,
        ).toHaveLength(stringCount);
      },
    ),
    { seed: 1 },
  );
});

test('a selected tuning with another string count resolves to the default tuning', async () => {
  const tunings = await listTunings(database);
  const ids = {
    selectedInstrumentId: null,
    selectedTuningId: suggestTuning(tunings, 'bass').id,
  };

  expect(resolveSelection(ids, [buildInstrument()], tunings).tuning.id).toBe(
    STANDARD_TUNING.id,
  );
});
