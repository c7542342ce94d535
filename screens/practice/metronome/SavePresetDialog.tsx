import { useState } from 'react';
import { useSaveMetronomePreset } from '../../../contexts/queries/metronomePresets';
import { useDraft } from '../../../contexts/useDraft';
import { FormDialog } from '../../../controls/FormDialog';
import { Notice } from '../../../controls/Notice';
import { Text } from '../../../controls/Text';
import { TextField } from '../../../controls/TextField';
import { WriteErrorNotice } from '../../../controls/WriteErrorNotice';
import { createId } from '../../../model/createId';
import {
  findPresetByName,
  presetInputSchema,
  type MetronomePreset,
} from '../../../model/metronomePreset';
import type { MetronomeSettings } from '../../../model/metronomeSettings';
import { formatClickSettings } from '../../../text/metronome';

interface SavePresetDialogProps {
  settings: MetronomeSettings;
  presets: MetronomePreset[];
  onClose(): void;
}

export function SavePresetDialog({
  settings,
  presets,
  onClose,
}: SavePresetDialogProps) {
  const draft = useDraft(presetInputSchema, { name: '' });
  const saveMutation = useSaveMetronomePreset();
  const existingPreset = findPresetByName(presets, draft.values.name);
  // The list refreshes before the dialog closes, and then contains the new preset.
  const [newId] = useState(createId);
  const isReplacing =
    existingPreset !== undefined && existingPreset.id !== newId;

  function savePreset({ name }: { name: string }) {
    const id = existingPreset?.id ?? newId;
    saveMutation.mutate({ ...settings, id, name }, { onSuccess: onClose });
  }

  return (
    <FormDialog
      title="Save preset"
      draft={draft}
      submitLabel={isReplacing ? 'Replace' : 'Save'}
      isBusy={saveMutation.isPending}
      onSubmit={savePreset}
      onDismiss={onClose}
    >
      <Text color="dim">{formatClickSettings(settings)}</Text>
      <TextField label="Name" autoFocus {...draft.bindField('name')} />
      {isReplacing && (
        <Notice
          type="warning"
          title="You already have a preset with this name"
        />
      )}
      {saveMutation.isError && (
        <WriteErrorNotice
          title="The preset wasn’t saved"
          error={saveMutation.error}
        />
      )}
    </FormDialog>
  );
}
