import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useSettings } from '../../../contexts/settings';
import { Button } from '../../../controls/Button';
import { PickerField } from '../../../controls/PickerField';
import {
  createTuningOptions,
  STRING_COUNT_OPTIONS,
} from '../../../controls/tuningOptions';
import {
  getTuningValues,
  suggestTuning,
  type InstrumentForm,
} from '../../../model/instrumentForm';
import { formatTuningNotes, type Tuning } from '../../../model/tuning';

/** Calls `onAdded` once for each tuning that appears after the first render. */
function useTuningAdded(tunings: Tuning[], onAdded: (tuning: Tuning) => void) {
  const knownIds = useRef(new Set(tunings.map(({ id }) => id)));
  useEffect(() => {
    const addedTuning = tunings.find(({ id }) => !knownIds.current.has(id));
    if (addedTuning) {
      knownIds.current.add(addedTuning.id);
      onAdded(addedTuning);
    }
  }, [tunings, onAdded]);
}

interface DefaultTuningFieldsProps {
  form: InstrumentForm;
  tunings: Tuning[];
  onChange(changes: Partial<InstrumentForm>): void;
}

export function DefaultTuningFields({
  form,
  tunings,
  onChange,
}: DefaultTuningFieldsProps) {
  const navigation = useNavigation();
  const { accidentals } = useSettings();
  const selectedTuning = tunings.find(({ id }) => id === form.tuningId);
  useTuningAdded(tunings, tuning => onChange(getTuningValues(tuning)));
  return (
    <>
      <PickerField
        label="Strings"
        options={STRING_COUNT_OPTIONS}
        value={form.stringCount}
        onChange={stringCount =>
          onChange(
            getTuningValues(suggestTuning(tunings, form.type, stringCount)),
          )
        }
      />
      <PickerField
        label="Default tuning"
        hint={formatTuningNotes(selectedTuning?.notes ?? [], accidentals)}
        options={createTuningOptions(
          tunings.filter(({ notes }) => notes.length === form.stringCount),
        )}
        value={form.tuningId}
        onChange={tuningId => onChange({ tuningId })}
      />
      <Button
        icon="plus"
        label="New custom tuning"
        onPress={() =>
          navigation.navigate('TuningEditor', {
            tuningId: form.tuningId,
            isCopy: true,
          })
        }
      />
    </>
  );
}
