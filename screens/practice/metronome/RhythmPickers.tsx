import { memo } from 'react';
import { METERS } from '../../../audio/rhythm/meter';
import { listSubdivisions } from '../../../audio/rhythm/subdivision';
import { PickerRow } from '../../../controls/PickerRow';
import { PickerTrigger } from '../../../controls/PickerTrigger';
import {
  changeMeter,
  type MetronomeSettings,
} from '../../../model/metronomeSettings';
import { formatSubdivision } from '../../../text/subdivision';

const METER_OPTIONS = METERS.map(meter => ({ value: meter, label: meter }));

interface RhythmPickersProps {
  settings: MetronomeSettings;
  onChange(settings: MetronomeSettings): void;
}

function RhythmPickerRow({ settings, onChange }: RhythmPickersProps) {
  const subdivisionOptions = listSubdivisions(settings.meter).map(value => ({
    value,
    label: formatSubdivision(value, settings.meter),
  }));
  return (
    <PickerRow>
      <PickerTrigger
        icon="music-clef-treble"
        label="Meter"
        options={METER_OPTIONS}
        value={settings.meter}
        onChange={meter => onChange(changeMeter(settings, meter))}
      />
      <PickerTrigger
        icon="music-note"
        label="Subdivision"
        options={subdivisionOptions}
        value={settings.subdivision}
        onChange={subdivision => onChange({ ...settings, subdivision })}
      />
    </PickerRow>
  );
}

/** Memoized, so that an open picker does not receive new items on every beat. */
export const RhythmPickers = memo(RhythmPickerRow);
