import { TAKE_BAR_COUNTS } from '../../../audio/lockIn/takePlan';
import { PickerTrigger } from '../../../controls/PickerTrigger';
import type { LockInSettings } from '../../../model/lockInSettings';
import { formatCount } from '../../../text/formatNumber';

const OPTIONS = TAKE_BAR_COUNTS.map(value => ({
  value,
  label: formatCount(value, 'bar'),
}));

interface LengthPickerProps {
  barCount: LockInSettings['barCount'];
  onChange(barCount: LockInSettings['barCount']): void;
}

export function LengthPicker({ barCount, onChange }: LengthPickerProps) {
  return (
    <PickerTrigger
      icon="timer-outline"
      label="Length"
      options={OPTIONS}
      value={barCount}
      displayText={`${formatCount(barCount, 'bar')} per take`}
      onChange={onChange}
    />
  );
}
