import { useState, type ReactNode } from 'react';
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

interface DiscardPromptProps {
  onKeep(): void;
  onDiscard(): void;
}

/** Replaces the footer: iOS cannot present the `useConfirm` dialog over a sibling modal. */
function DiscardPrompt({ onKeep, onDiscard }: DiscardPromptProps) {
  return (
    <>
      <Text role="alert" align="center">
        Discard changes?
      </Text>
      <Columns>
        <Button label="Keep editing" onPress={onKeep} />
        <Button type="destructive" label="Discard" onPress={onDiscard} />
      </Columns>
    </>
  );
}

/**
 * A dialog for a form that is too short to need its own screen. Android's back
 * button asks before it discards changes; Cancel does not.
 */
export function FormDialog<Values extends object, Output>({
  draft,
  submitLabel,
  isBusy,
  onSubmit,
  onDismiss,
  ...dialogProps
}: FormDialogProps<Values, Output>) {
  const [isPromptVisible, setIsPromptVisible] = useState(false);

  function requestDismissal() {
    if (draft.isDirty) {
      setIsPromptVisible(true);
    } else {
      onDismiss();
    }
  }

  function submitDraft() {
    const output = draft.submit();
    if (output !== null) {
      onSubmit(output);
    }
  }

  const footer = isPromptVisible ? (
    <DiscardPrompt
      onKeep={() => setIsPromptVisible(false)}
      onDiscard={onDismiss}
    />
  ) : (
    <>
      {draft.hasVisibleErrors && Object.keys(draft.values).length > 1 && (
        <Text variant="caption" color="bad" align="center">
          Check the fields in red.
        </Text>
      )}
      <Columns>
        <Button label="Cancel" onPress={onDismiss} />
        <Button
          type="primary"
          label={submitLabel}
          disabled={isBusy}
          onPress={submitDraft}
        />
      </Columns>
    </>
  );
  return (
    <Dialog {...dialogProps} footer={footer} onDismiss={requestDismissal} />
  );
}
