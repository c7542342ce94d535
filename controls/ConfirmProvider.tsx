import { createContext, useCallback, useState, type ReactNode } from 'react';
import { useRequiredContext } from '../contexts/useRequiredContext';
import { Button } from './Button';
import { Columns } from './Columns';
import { Dialog } from './Dialog';
import { Text } from './Text';

interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
}

interface ConfirmRequest extends ConfirmOptions {
  resolve(isConfirmed: boolean): void;
}

type RequestConfirmation = (options: ConfirmOptions) => Promise<boolean>;

const ConfirmContext = createContext<RequestConfirmation | null>(null);

/** Returns a function that asks before a destructive action. */
export function useConfirm(): RequestConfirmation {
  return useRequiredContext(ConfirmContext, 'ConfirmContext');
}

export interface Deletion {
  /** Such as "Delete pedal". It is also the dialog's question. */
  label: string;
  /** Tells the player what the deletion removes. */
  message: string;
  onDelete(): void;
}

/** The returned function calls `onDelete` only if the player confirms. */
export function useConfirmDeletion() {
  const requestConfirmation = useConfirm();
  return async function confirmDeletion({
    label,
    message,
    onDelete,
  }: Deletion) {
    const isConfirmed = await requestConfirmation({
      title: `${label}?`,
      message,
      confirmLabel: 'Delete',
    });
    if (isConfirmed) {
      onDelete();
    }
  };
}

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);
  const requestConfirmation = useCallback<RequestConfirmation>(
    options => new Promise(resolve => setRequest({ ...options, resolve })),
    [],
  );

  function closeDialog(isConfirmed: boolean) {
    setRequest(null);
    request?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {request && (
        <Dialog
          title={request.title}
          onDismiss={() => closeDialog(false)}
          footer={
            <Columns>
              <Button
                label={request.cancelLabel ?? 'Cancel'}
                onPress={() => closeDialog(false)}
              />
              <Button
                type="destructive"
                label={request.confirmLabel}
                onPress={() => closeDialog(true)}
              />
            </Columns>
          }
        >
          <Text>{request.message}</Text>
        </Dialog>
      )}
    </ConfirmContext>
  );
}
