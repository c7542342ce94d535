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
      <NumberField
        label="Start at"
        spec={BPM_SPEC}
        selectTextOnFocus
        {...draft.bindField('startBpm')}
      />
      <NumberField
        label="End at"
        spec={BPM_SPEC}
        selectTextOnFocus
        {...draft.bindField('endBpm')}
      />
      <NumberField
        label="Change by"
        spec={RAMP_STEP_SPEC}
        selectTextOnFocus
        {...draft.bindField('stepBpm')}
      />
      <NumberField
        label="Every"
        spec={RAMP_BARS_SPEC}
        selectTextOnFocus
        {...draft.bindField('barsPerStep')}
      />
    </FormDialog>
  );
}
