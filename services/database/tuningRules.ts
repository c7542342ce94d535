// These checks replace a foreign key, which cannot reference the built-in tunings.
import type { Instrument } from '../../model/instrument';
import {
  CUSTOM_FAMILY,
  type CustomTuning,
  type Tuning,
} from '../../model/tuning';
import { UserFacingError } from '../../model/UserFacingError';
import { formatList } from '../../text/formatText';
import { BUILT_IN_TUNINGS } from '../../theory/builtInTunings';
import type { DataAccess, Database } from './Database';

/** Lists the built-in tunings followed by the custom ones. */
export async function listTunings(access: DataAccess): Promise<Tuning[]> {
  const customTunings = await access.customTunings.list();
  return [
    ...BUILT_IN_TUNINGS.map(tuning => ({ ...tuning, builtIn: true })),
    ...customTunings.map(tuning => ({
      ...tuning,
      family: CUSTOM_FAMILY,
      builtIn: false,
    })),
  ];
}

async function assertTuningUnused(
  access: DataAccess,
  tuningId: string,
  consequence: string,
) {
  const instruments = await access.instruments.list({ where: { tuningId } });
  if (instruments.length > 0) {
    const names = formatList(instruments.map(({ name }) => name));
    throw new UserFacingError(
      `This is the default tuning of ${names}, so ${consequence}. Choose another default there first.`,
    );
  }
}

export function saveInstrument(
  database: Database,
  instrument: Instrument,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const tuning = (await listTunings(transaction)).find(
      ({ id }) => id === instrument.tuningId,
    );
    if (tuning?.notes.length !== instrument.stringCount) {
      throw new UserFacingError(
        `Choose a tuning with ${instrument.stringCount} strings.`,
      );
    }
    await transaction.instruments.save(instrument);
  });
}

export function saveCustomTuning(
  database: Database,
  tuning: CustomTuning,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const stored = await transaction.customTunings.get(tuning.id);
    if (stored && stored.notes.length !== tuning.notes.length) {
      await assertTuningUnused(
        transaction,
        tuning.id,
        `it must keep ${stored.notes.length} strings`,
      );
    }
    await transaction.customTunings.save(tuning);
  });
}

export function removeCustomTuning(
  database: Database,
  tuningId: string,
): Promise<void> {
  return database.runTransaction(async transaction => {
    await assertTuningUnused(transaction, tuningId, 'it can’t be deleted');
    await transaction.customTunings.remove(tuningId);
  });
}
