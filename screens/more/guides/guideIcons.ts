import type { GuideId } from '../../../assets/guides/Guide';
import type { IconName } from '../../../controls/Icon';

export const GUIDE_ICONS: Record<GuideId, IconName> = {
  'string-changes': 'guitar-acoustic',
  'fretboard-conditioning': 'bottle-tonic-outline',
  humidity: 'water-percent',
  'seasonal-setup': 'wrench-outline',
  'safe-storage': 'shield-home-outline',
};
