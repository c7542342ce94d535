import { Button } from './Button';
import { useConfirmDeletion, type Deletion } from './ConfirmProvider';

interface DeleteButtonProps extends Deletion {
  disabled?: boolean;
}

/** A destructive button that asks first. */
export function DeleteButton({ disabled, ...deletion }: DeleteButtonProps) {
  const confirmDeletion = useConfirmDeletion();

  return (
    <Button
      type="destructive"
      icon="delete-outline"
      label={deletion.label}
      disabled={disabled}
      onPress={() => confirmDeletion(deletion)}
    />
  );
}
