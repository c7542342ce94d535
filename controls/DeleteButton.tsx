import { Button } from './Button';
import { useConfirm } from './ConfirmProvider';

interface DeleteButtonProps {
  /** Such as "Delete pedal". It is also the dialog's question. */
  label: string;
  /** Tells the player what the deletion removes. */
  message: string;
  onDelete(): void;
  disabled?: boolean;
}

/** A destructive button that asks first. */
export function DeleteButton({
  label,
  message,
  onDelete,
  disabled,
}: DeleteButtonProps) {
  const requestConfirmation = useConfirm();

  async function confirmDeletion() {
    if (
      await requestConfirmation({
        title: `${label}?`,
        message,
        confirmLabel: 'Delete',
      })
    ) {
      onDelete();
    }
  }

  return (
    <Button
      type="destructive"
      icon="delete-outline"
      label={label}
      disabled={disabled}
      onPress={confirmDeletion}
    />
  );
}
