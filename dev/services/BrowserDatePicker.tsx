import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import type { DatePickerProps } from '../../services/DatePicker';

const INPUT_FORMATS = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

function openDialog(dialog: HTMLDialogElement | null) {
  dialog?.showModal();
}

export function BrowserDatePicker({
  title,
  mode,
  value,
  maximumDate,
  colorScheme,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const { type, pattern } = INPUT_FORMATS[mode];
  return (
    <dialog
      ref={openDialog}
      aria-label={title}
      style={{ colorScheme }}
      onCancel={onCancel}
    >
      <form
        action={data =>
          onConfirm(parse(String(data.get('date')), pattern, value))
        }
      >
        <input
          required
          name="date"
          aria-label={title}
          type={type}
          defaultValue={format(value, pattern)}
          max={format(maximumDate, pattern)}
        />
        <button type="button" onClick={onCancel}>
          Cancel
        </button>
        <button>Confirm</button>
      </form>
    </dialog>
  );
}
