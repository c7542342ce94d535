import { EmptyState } from '../../../controls/EmptyState';
import { Notice } from '../../../controls/Notice';
import { POCKET_MS } from '../../../model/lockInSession';
import type { IdleReason } from '../../../services/audio/lockInState';

const NOTICES = {
  calibrated: {
    type: 'success',
    title: 'Headphones calibrated',
    message: 'Turn the volume back down, put them on and press Start.',
  },
  interrupted: {
    type: 'warning',
    title: 'That was interrupted',
    message: 'Nothing was scored. Start again when you’re ready.',
  },
  outputFailed: {
    type: 'error',
    title: 'The click couldn’t play',
    message: 'End any call, then start again.',
  },
} as const;

export function TakeIntro({ reason }: { reason: IdleReason }) {
  return (
    <>
      {reason !== 'ready' && <Notice {...NOTICES[reason]} />}
      <EmptyState
        icon="target"
        title="How tight is your timing?"
        message={`Wait for one bar of count-in, then play a note or a strum on each click. Within ${POCKET_MS}\u00a0ms either side is in the pocket.`}
      />
    </>
  );
}
