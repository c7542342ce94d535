import { useSettings } from '../../../contexts/settings';
import { Notice } from '../../../controls/Notice';
import { TOLERANCE_CENTS } from '../../../model/cents';
import { describeDrift, findLargestDrift } from '../../../model/tuningDrift';
import type { TuningReading } from '../../../model/tuningReading';

export const SAVE_FIRST_TIP =
  'Save a reading before you retune, to see how well the instrument held its pitch.';

export function DriftNotice({ readings }: { readings: TuningReading[] }) {
  const { accidentals } = useSettings();
  const drift = findLargestDrift(readings, accidentals);
  return (
    <Notice
      type={drift ? 'tip' : 'success'}
      title={
        drift
          ? describeDrift(drift)
          : `The strings that were heard stay within ${TOLERANCE_CENTS} cents on average.`
      }
      message={SAVE_FIRST_TIP}
    />
  );
}
