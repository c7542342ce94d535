import type { ReactNode } from 'react';
import type { Draft } from '../contexts/useDraft';
import { Button } from './Button';
import { Columns } from './Columns';
import { Dialog } from './Dialog';
import { Text } from './Text';

interface FormDialogProps<Values, Output> {
  title: string;
  draft: Draft<Values, Output>;
  submitLabel: string;
  isBusy?: boolean;
  /** Called only with a valid draft. */
  onSubmit(output: Output): void;
  onDismiss(): void;
  children: ReactNode;
}

/** A dialog for a form that is too short to need its own screen. */
export function FormDialog<Values extends object, Output>({
  draft,
  submitLabel,
  isBusy,
  onSubmit,
  ...dialogProps
}: FormDialogProps<Values, Output>) {
  function submitDraft() {
    const output = draft.submit();
    if (output !== null) {
      onSubmit(output);
    }
  }

  const footer = (
    <>
      {draft.hasVisibleErrors && Object.keys(draft.values).length > 1 && (
        <Text variant="caption" color="bad" align="center">
          Check the fields in red.
        </Text>
      )}
      <Columns>
        <Button label="Cancel" onPress={dialogProps.onDismiss} />
        <Button
          type="primary"
          label={submitLabel}
          disabled={isBusy}
          onPress={submitDraft}
        />
      </Columns>
    </>
  );
  return <Dialog {...dialogProps} footer={footer} />;
}
