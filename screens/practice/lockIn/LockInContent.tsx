import { EmptyState } from '../../../controls/EmptyState';
import { formatIgnoredCount } from '../../../text/lockIn';
import { CalibrationGuide } from './CalibrationGuide';
import { LiveTake } from './LiveTake';
import { TakeIntro } from './TakeIntro';
import { TakeSummary } from './TakeSummary';
import type { LockIn } from './useLockIn';

interface LockInContentProps {
  lockIn: LockIn;
  barCount: number;
}

/** The view for the trainer's current phase. */
export function LockInContent({ lockIn, barCount }: LockInContentProps) {
  const { state } = lockIn;
  switch (state.phase) {
    case 'idle':
      return <TakeIntro reason={state.reason} />;
    case 'running':
      return <LiveTake state={state} barCount={barCount} />;
    case 'needsCalibration':
      return (
        <CalibrationGuide
          hasCalibrationFailed={state.hasCalibrationFailed}
          onCalibrate={lockIn.startCalibration}
        />
      );
    case 'noHits':
      return (
        <EmptyState
          icon="music-note-off-outline"
          title="No notes heard"
          message={
            state.ignoredCount > 0
              ? formatIgnoredCount(state.ignoredCount)
              : 'Move the phone closer to the guitar and pick each note clearly.'
          }
        />
      );
    case 'scored':
      return (
        <TakeSummary
          session={state.session}
          delaySource={state.delaySource}
          saveError={lockIn.saveError}
          onRetrySave={() => lockIn.saveSession(state.session)}
        />
      );
  }
}
