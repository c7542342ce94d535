import { StyleSheet } from 'react-native';
import { Text } from '../../../controls/Text';
import { useIsCompactHeight } from '../../../controls/useIsCompactHeight';
import { capitalizeFirst, formatList } from '../../../text/formatText';
import { StringGrid } from './StringGrid';
import { StringMeter } from './StringMeter';
import { Strobe } from './Strobe';
import { useTunerValue } from './tunerContext';
import { TunerPrompt } from './TunerPrompt';

export function StrumView({ hasPrompt }: { hasPrompt: boolean }) {
  const isCompact = useIsCompactHeight();
  const targets = useTunerValue(state => state.targets);
  const inseparableNames = new Set(
    targets.filter(target => !target.isSeparable).map(target => target.name),
  );
  return (
    <>
      <Strobe rowHeight={isCompact ? 8 : 15} />
      {hasPrompt && <TunerPrompt />}
      <StringGrid Cell={StringMeter} style={styles.meters} />
      {inseparableNames.size > 0 && (
        <Text variant="caption" color="dim" align="center">
          {`${capitalizeFirst(formatList([...inseparableNames]))} can only be read in Single.`}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  meters: { flexGrow: 1 },
});
