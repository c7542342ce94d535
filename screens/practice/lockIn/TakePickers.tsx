import { listScorableSubdivisions } from '../../../audio/lockIn/takePlan';
import { MAX_BPM, MIN_BPM } from '../../../audio/rhythm/tempo';
import { Columns } from '../../../controls/Columns';
import { PickerTrigger } from '../../../controls/PickerTrigger';
import type { LockInSettings } from '../../../model/lockInSettings';
import { formatTakeSubdivision } from '../../../text/lockIn';

const BPM_OPTIONS = Array.from(
  { length: MAX_BPM - MIN_BPM + 1 },
  (_, index) => ({
    value: MIN_BPM + index,
    label: `${MIN_BPM + index} BPM`,
  }),
);

interface TakePickersProps {
  settings: LockInSettings;
  disabled: boolean;
  onChange(changes: Partial<LockInSettings>): void;
}

export function TakePickers({
  settings,
  disabled,
  onChange,
}: TakePickersProps) {
  const subdivisionOptions = listScorableSubdivisions(settings.bpm).map(
    value => ({
      value,
      label: formatTakeSubdivision(value),
    }),
  );
  return (
    <Columns>
      <PickerTrigger
        label="Tempo"
        icon="metronome"
        options={BPM_OPTIONS}
        value={settings.bpm}
        disabled={disabled}
        onChange={bpm => onChange({ bpm })}
      />
      <PickerTrigger
        label="Subdivision"
        icon="music-note-eighth"
        options={subdivisionOptions}
        value={settings.subdivision}
        disabled={disabled}
        onChange={subdivision => onChange({ subdivision })}
      />
    </Columns>
  );
}
