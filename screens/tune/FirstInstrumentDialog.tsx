import { useSaveInstrument } from '../../contexts/queries/instruments';
import { useDraft } from '../../contexts/useDraft';
import { Button } from '../../controls/Button';
import { Columns } from '../../controls/Columns';
import { Dialog } from '../../controls/Dialog';
import { InstrumentFields } from '../../controls/InstrumentFields';
import { Notice } from '../../controls/Notice';
import {
  buildInstrument,
  createInstrumentForm,
  instrumentFormSchema,
} from '../../model/instrumentForm';
import type { Tuning } from '../../model/tuning';

interface FirstInstrumentDialogProps {
  /** Becomes the instrument's default tuning. */
  tuning: Tuning;
  onCreated(instrumentId: string): void;
  onCancel(): void;
}

export function FirstInstrumentDialog({
  tuning,
  onCreated,
  onCancel,
}: FirstInstrumentDialogProps) {
  const draft = useDraft(instrumentFormSchema, createInstrumentForm(tuning));
  const saveInstrument = useSaveInstrument();

  function submitForm() {
    const form = draft.submit();
    if (form) {
      const instrument = buildInstrument(form);
      saveInstrument.mutate(instrument, {
        onSuccess: () => onCreated(instrument.id),
      });
    }
  }

  return (
    <Dialog
      title="Which instrument is this?"
      onDismiss={onCancel}
      footer={
        <Columns>
          <Button label="Cancel" onPress={onCancel} />
          <Button
            type="primary"
            label="Save"
            disabled={saveInstrument.isPending}
            onPress={submitForm}
          />
        </Columns>
      }
    >
      {saveInstrument.isError && (
        <Notice
          type="error"
          title="That wasn’t saved"
          message="Check that the phone has free space, then try again."
        />
      )}
      <InstrumentFields draft={draft} />
    </Dialog>
  );
}
