import { useDraft } from '../../../contexts/useDraft';
import { FormDialog } from '../../../controls/FormDialog';
import { NumberField } from '../../../controls/NumberField';
import { BPM_SPEC, tempoInputSchema } from '../../../model/tempo';

interface TempoDialogProps {
  initialBpm: number;
  onSubmit(bpm: number): void;
  onDismiss(): void;
}

export function TempoDialog({
  initialBpm,
  onSubmit,
  onDismiss,
}: TempoDialogProps) {
  const draft = useDraft(tempoInputSchema, { bpm: String(initialBpm) });
  return (
    <FormDialog
      title="Type a tempo"
      draft={draft}
      submitLabel="Set tempo"
      onSubmit={({ bpm }) => onSubmit(bpm)}
      onDismiss={onDismiss}
    >
      <NumberField
        label="New tempo"
        spec={BPM_SPEC}
        autoFocus
        selectTextOnFocus
        {...draft.bindField('bpm')}
      />
    </FormDialog>
  );
}
