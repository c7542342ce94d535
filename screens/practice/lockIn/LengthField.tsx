import { TAKE_BAR_COUNTS } from '../../../audio/lockIn/takePlan';
import { PickerField } from '../../../controls/PickerField';
import type { LockInSettings } from '../../../model/lockInSettings';
import { formatCount } from '../../../text/formatNumber';

const OPTIONS = TAKE_BAR_COUNTS.map(value => ({
  value,
  label: formatCount(value, 'bar'),
}));

interface LengthFieldProps {
  barCount: LockInSettings['barCount'];
  onChange(barCount: LockInSettings['barCount']): void;
}

export function LengthField({ barCount, onChange }: LengthFieldProps) {
  return (
    <PickerField
      label="Length"
      options={OPTIONS}
      value={barCount}
      onChange={onChange}
    />
  );
}
