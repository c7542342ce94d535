import { fretboardConditioning } from './fretboardConditioning';
import type { Guide, GuideId } from './Guide';
import { humidity } from './humidity';
import { safeStorage } from './safeStorage';
import { seasonalSetup } from './seasonalSetup';
import { stringChanges } from './stringChanges';

export const GUIDES: Record<GuideId, Guide> = {
  'string-changes': stringChanges,
  'fretboard-conditioning': fretboardConditioning,
  humidity,
  'seasonal-setup': seasonalSetup,
  'safe-storage': safeStorage,
};
