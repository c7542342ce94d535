import { listScorableSubdivisions } from '../../../audio/lockIn/takePlan';
import { MAX_BPM, MIN_BPM } from '../../../audio/rhythm/tempo';
import { createIntegerOptions } from '../../../controls/Option';
import { PickerRow } from '../../../controls/PickerRow';
import { PickerTrigger } from '../../../controls/PickerTrigger';
import type { LockInSettings } from '../../../model/lockInSettings';
import { formatTakeSubdivision } from '../../../text/lockIn';

const BPM_OPTIONS = createIntegerOptions(MIN_BPM, MAX_BPM, bpm => `${bpm} BPM`);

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
    <PickerRow>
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
    </PickerRow>
  );
}
