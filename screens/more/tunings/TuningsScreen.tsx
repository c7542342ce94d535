import { useState } from 'react';
import { useTunings } from '../../../contexts/queries/tunings';
import { useSettings } from '../../../contexts/settings';
import { useSelection } from '../../../contexts/useSelection';
import { Button } from '../../../controls/Button';
import { Columns } from '../../../controls/Columns';
import { EmptyState } from '../../../controls/EmptyState';
import { ExpandableRow } from '../../../controls/ExpandableRow';
import { PickerTrigger } from '../../../controls/PickerTrigger';
import { RecordList } from '../../../controls/RecordList';
import { Screen } from '../../../controls/Screen';
import {
  CUSTOM_FAMILY,
  formatTuningNotes,
  type Tuning,
} from '../../../model/tuning';
import type { ScreenProps } from '../../../routes';
import { BUILT_IN_TUNINGS } from '../../../theory/builtInTunings';

const FAMILY_OPTIONS = [
  CUSTOM_FAMILY,
  ...new Set(BUILT_IN_TUNINGS.map(({ family }) => family)),
].map(family => ({
  value: family,
  label: `${family} tunings`,
}));

export default function TuningsScreen({ navigation }: ScreenProps<'Tunings'>) {
  const { accidentals } = useSettings();
  const { tuning: selectedTuning } = useSelection();
  const { data: tunings, isError, refetch } = useTunings();
  const [family, setFamily] = useState(CUSTOM_FAMILY);

  function copyTuning({ id }: Tuning) {
    setFamily(CUSTOM_FAMILY);
    navigation.navigate('TuningEditor', { tuningId: id, isCopy: true });
  }

  function renderTuning(tuning: Tuning) {
    return (
      <ExpandableRow
        title={tuning.name}
        subtitle={formatTuningNotes(tuning.notes, accidentals)}
      >
        <Columns>
          <Button
            icon="content-copy"
            label="Start from this"
            onPress={() => copyTuning(tuning)}
          />
          {!tuning.builtIn && (
            <Button
              icon="pencil-outline"
              label="Edit"
              onPress={() =>
                navigation.navigate('TuningEditor', {
                  tuningId: tuning.id,
                  isCopy: false,
                })
              }
            />
          )}
        </Columns>
      </ExpandableRow>
    );
  }

  return (
    <Screen
      title="Tunings"
      isScrollable={false}
      panel={
        <PickerTrigger
          icon="guitar-acoustic"
          label="Tuning family"
          options={FAMILY_OPTIONS}
          value={family}
          onChange={setFamily}
        />
      }
      footer={
        <Button
          type="primary"
          icon="plus"
          label="New custom tuning"
          onPress={() => copyTuning(selectedTuning)}
        />
      }
    >
      <RecordList
        query={{
          data: tunings?.filter(tuning => tuning.family === family),
          isError,
          refetch,
        }}
        renderItem={renderTuning}
        emptyState={
          <EmptyState
            icon="music-accidental-sharp"
            title="No custom tunings yet"
            message={`Make your own, or browse the ${BUILT_IN_TUNINGS.length} built-in ones with the picker above.`}
          />
        }
      />
    </Screen>
  );
}
