import type { WheelDialogProps } from '../services/DatePicker';
import { Button } from './Button';
import { Columns } from './Columns';
import { Dialog } from './Dialog';

/** The dialog for an iOS picker, which is a tall inline wheel without buttons. */
export function WheelDialog({
  title,
  onConfirm,
  onCancel,
  children,
}: WheelDialogProps) {
  return (
    <Dialog
      title={title}
      onDismiss={onCancel}
      footer={
        <Columns>
          <Button label="Cancel" onPress={onCancel} />
          <Button type="primary" label="Choose" onPress={onConfirm} />
        </Columns>
      }
    >
      {children}
    </Dialog>
  );
}
