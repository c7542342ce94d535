import { Button } from '../../../controls/Button';
import { EmptyState } from '../../../controls/EmptyState';
import { Notice } from '../../../controls/Notice';

interface CalibrationGuideProps {
  hasCalibrationFailed: boolean;
  onCalibrate(): void;
}

export function CalibrationGuide({
  hasCalibrationFailed,
  onCalibrate,
}: CalibrationGuideProps) {
  return (
    <>
      <EmptyState
        icon="headphones"
        title={
          hasCalibrationFailed
            ? 'Still couldn’t hear the click'
            : 'Couldn’t hear the click'
        }
        message="Your phone has to hear its own click to measure its delay, so nothing was scored."
      />
      <Notice
        type="info"
        title="On headphones"
        message="Take them off, turn the volume up and hold an earpiece to the microphone for four clicks. That lasts while you stay on this screen."
      >
        <Button icon="microphone" label="Calibrate" onPress={onCalibrate} />
      </Notice>
      <Notice
        type="info"
        title="On the speaker"
        message="Turn the volume up, then start again and keep the strings quiet for the count-in."
      />
    </>
  );
}
