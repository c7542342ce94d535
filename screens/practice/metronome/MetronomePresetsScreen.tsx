import { useState } from 'react';
import { useMetronome } from '../../../contexts/audio';
import {
  useMetronomePresets,
  useRemoveMetronomePreset,
} from '../../../contexts/queries/metronomePresets';
import { Button } from '../../../controls/Button';
import { useConfirmDeletion } from '../../../controls/ConfirmProvider';
import { EmptyState } from '../../../controls/EmptyState';
import { IconButton } from '../../../controls/IconButton';
import { RecordList } from '../../../controls/RecordList';
import { Screen } from '../../../controls/Screen';
import {
  extractPresetSettings,
  type MetronomePreset,
} from '../../../model/metronomePreset';
import type { ScreenProps } from '../../../routes';
import { formatClickSettings } from '../../../text/metronome';
import { ActionRow } from './ActionRow';
import { SavePresetDialog } from './SavePresetDialog';

export default function MetronomePresetsScreen({
  navigation,
}: ScreenProps<'MetronomePresets'>) {
  const metronome = useMetronome();
  const presetsQuery = useMetronomePresets();
  const { mutate: removePreset } = useRemoveMetronomePreset();
  const confirmDeletion = useConfirmDeletion();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function loadPreset(preset: MetronomePreset) {
    metronome.updateSettings(extractPresetSettings(preset));
    navigation.goBack();
  }

  function requestPresetDeletion({ id, name }: MetronomePreset) {
    confirmDeletion({
      label: 'Delete preset',
      message: `“${name}” will be removed from your presets.`,
      onDelete: () => removePreset(id),
    });
  }

  return (
    <Screen
      title="Presets"
      isScrollable={false}
      footer={
        <Button
          icon="content-save-outline"
          label="Save current settings"
          onPress={() => setIsDialogOpen(true)}
        />
      }
    >
      <RecordList
        query={presetsQuery}
        renderItem={preset => (
          <ActionRow
            title={preset.name}
            subtitle={formatClickSettings(preset)}
            onPress={() => loadPreset(preset)}
            action={
              <IconButton
                icon="delete-outline"
                color="bad"
                label={`Delete ${preset.name}`}
                onPress={() => requestPresetDeletion(preset)}
              />
            }
          />
        )}
        emptyState={
          <EmptyState
            icon="bookmark-music-outline"
            title="No presets yet"
            message="Save the tempo, meter, accents and ramp for a song or an exercise."
          />
        }
      />
      {isDialogOpen && (
        <SavePresetDialog
          settings={metronome.getState().settings}
          presets={presetsQuery.data ?? []}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </Screen>
  );
}
