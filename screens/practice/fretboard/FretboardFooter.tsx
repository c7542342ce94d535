import { useEffect } from 'react';
import { useSettings } from '../../../contexts/settings';
import { usePlayback } from '../../../contexts/usePlayback';
import { Button } from '../../../controls/Button';
import type { DotLabelMode } from '../../../controls/neck/neckContent';
import type { Option } from '../../../controls/Option';
import { Columns } from '../../../controls/Columns';
import { PickerTrigger } from '../../../controls/PickerTrigger';
import type { FretboardPage } from './fretboardPages';

const WHOLE_NECK_OPTIONS: Option<DotLabelMode>[] = [
  { value: 'note', label: 'Notes' },
  { value: 'interval', label: 'Intervals' },
];
const ALL_OPTIONS: Option<DotLabelMode>[] = [
  { value: 'finger', label: 'Fingers' },
  ...WHOLE_NECK_OPTIONS,
];

interface FretboardFooterProps {
  page: FretboardPage;
  labelMode: DotLabelMode;
  onLabelModeChange(mode: DotLabelMode): void;
}

export function FretboardFooter({
  page,
  labelMode,
  onLabelModeChange,
}: FretboardFooterProps) {
  const { a4Hz } = useSettings();
  const { play, stop, isPlaying } = usePlayback();
  // The sound must never belong to another diagram than the one shown.
  useEffect(() => stop, [page, stop]);
  return (
    <Columns>
      <PickerTrigger
        label="Dots show"
        options={page.isWholeNeck ? WHOLE_NECK_OPTIONS : ALL_OPTIONS}
        value={labelMode}
        onChange={onLabelModeChange}
      />
      <Button
        type="primary"
        icon={isPlaying ? 'stop' : 'play'}
        label={isPlaying ? 'Stop' : 'Play'}
        onPress={isPlaying ? stop : () => play(page.renderSound(a4Hz))}
      />
    </Columns>
  );
}
