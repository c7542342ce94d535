import type { Hit } from '../../audio/lockIn/scoreOnsets';
import type { DelaySource } from '../../audio/lockIn/take';
import type { Beat } from '../../audio/rhythm/clickTimeline';
import type { LockInSession } from '../../model/lockInSession';

export type IdleReason =
  'ready' | 'calibrated' | 'interrupted' | 'outputFailed';

export interface RunningState {
  phase: 'running';
  isCalibration: boolean;
  /** The beat that started last, or null before the first one. */
  beat: Beat | null;
  hits: readonly Hit[];
}

export type LockInState =
  | { phase: 'idle'; reason: IdleReason }
  | RunningState
  | { phase: 'needsCalibration'; hasCalibrationFailed: boolean }
  | { phase: 'noHits'; ignoredCount: number }
  | { phase: 'scored'; session: LockInSession; delaySource: DelaySource };
