import type { IconName } from '../../../controls/Icon';
import type { ClimateFlag } from '../../../model/climateReading';
import type { ColorName } from '../../../theme';

interface FlagAppearance {
  color: ColorName;
  icon: IconName;
  /** The text of the link to the humidity guide. */
  guideLabel: string;
}

export const FLAG_APPEARANCES: Record<ClimateFlag, FlagAppearance> = {
  dry: {
    color: 'caution',
    icon: 'weather-sunny',
    guideLabel: 'How to add moisture',
  },
  stable: {
    color: 'good',
    icon: 'check-circle-outline',
    guideLabel: 'How to keep it stable',
  },
  humid: {
    color: 'humid',
    icon: 'water-outline',
    guideLabel: 'How to dry the air',
  },
};
