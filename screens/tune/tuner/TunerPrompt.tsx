import { View } from 'react-native';
import { Text } from '../../../controls/Text';
import { getTunerPrompt } from '../../../model/tuner/tunerPrompt';
import { useTunerValue } from './tunerContext';

export function TunerPrompt() {
  const prompt = useTunerValue(getTunerPrompt);
  // A screen reader that spoke over a ringing string would disturb its measurement.
  const isMeasuring = useTunerValue(
    ({ pitch, strumStatus }) => pitch?.isLive || strumStatus === 'measuring',
  );
  return (
    <View aria-live={isMeasuring ? 'off' : 'polite'}>
      <Text variant="heading" align="center">
        {prompt}
      </Text>
    </View>
  );
}
