import { useSaveInstrument } from '../../contexts/queries/instruments';
import { useDraft } from '../../contexts/useDraft';
import { FormDialog } from '../../controls/FormDialog';
import { InstrumentFields } from '../../controls/InstrumentFields';
import { WriteErrorNotice } from '../../controls/WriteErrorNotice';
import {
  buildInstrument,
  createInstrumentForm,
  instrumentFormSchema,
  type InstrumentForm,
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

  function createInstrument(form: InstrumentForm) {
    const instrument = buildInstrument(form);
    saveInstrument.mutate(instrument, {
      onSuccess: () => onCreated(instrument.id),
    });
  }

  return (
    <FormDialog
      title="Which instrument is this?"
      draft={draft}
      submitLabel="Save"
      isBusy={saveInstrument.isPending}
      onSubmit={createInstrument}
      onDismiss={onCancel}
    >
      {saveInstrument.isError && (
        <WriteErrorNotice
          title="That wasn’t saved"
          error={saveInstrument.error}
        />
      )}
      <InstrumentFields draft={draft} />
    </FormDialog>
  );
}
