import type { Ramp } from '../../../audio/rhythm/ramp';
import { useDraft } from '../../../contexts/useDraft';
import { FormDialog } from '../../../controls/FormDialog';
import { NumberField } from '../../../controls/NumberField';
import {
  createRampInput,
  RAMP_BARS_SPEC,
  RAMP_STEP_SPEC,
  rampInputSchema,
} from '../../../model/ramp';
import { BPM_SPEC } from '../../../model/tempo';

const FIELDS = [
  { key: 'startBpm', label: 'Start at', spec: BPM_SPEC },
  { key: 'endBpm', label: 'End at', spec: BPM_SPEC },
  { key: 'stepBpm', label: 'Change by', spec: RAMP_STEP_SPEC },
  { key: 'barsPerStep', label: 'Every', spec: RAMP_BARS_SPEC },
] as const;

interface RampDialogProps {
  initialRamp: Ramp;
  onSubmit(ramp: Ramp): void;
  onDismiss(): void;
}

export function RampDialog({ initialRamp, ...dialogProps }: RampDialogProps) {
  const draft = useDraft(rampInputSchema, createRampInput(initialRamp));
  return (
    <FormDialog
      title="Tempo ramp"
      draft={draft}
      submitLabel="Set ramp"
      {...dialogProps}
    >
      {FIELDS.map(({ key, ...field }) => (
        <NumberField
          key={key}
          selectTextOnFocus
          {...field}
          {...draft.bindField(key)}
        />
      ))}
    </FormDialog>
  );
}
