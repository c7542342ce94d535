import { Text } from '../../../controls/Text';
import { useIsCompactHeight } from '../../../controls/useIsCompactHeight';
import { PitchReadout } from './PitchReadout';
import { PitchTrace } from './PitchTrace';
import { StringButton } from './StringButton';
import { StringGrid } from './StringGrid';
import { Strobe } from './Strobe';
import { useTunerValue } from './tunerContext';
import { TunerPrompt } from './TunerPrompt';

export function SingleView({ hasPrompt }: { hasPrompt: boolean }) {
  const isCompact = useIsCompactHeight();
  const lockedName = useTunerValue(({ targets, lockedIndex }) =>
    lockedIndex === null ? null : targets[lockedIndex].name,
  );
  return (
    <>
      <PitchReadout isCompact={isCompact} />
      <Strobe rowHeight={isCompact ? 10 : 26} />
      {hasPrompt && <TunerPrompt />}
      <PitchTrace />
      <StringGrid Cell={StringButton} />
      <Text variant="caption" color="dim" align="center">
        {lockedName
          ? `Locked to ${lockedName}. Tap it again to unlock.`
          : 'Far from pitch? Tap a string to lock to it.'}
      </Text>
    </>
  );
}
