import { StyleSheet } from 'react-native';
import { Row } from '../../../controls/Row';
import { Text } from '../../../controls/Text';
import { spacing } from '../../../theme';
import type { Tone } from '../../../theory/spelling';

interface FretboardHeadingProps {
  title: string;
  tones: Tone[];
}

export function FretboardHeading({ title, tones }: FretboardHeadingProps) {
  return (
    <Row wrap style={styles.row}>
      <Text role="heading" variant="figure" align="center">
        {title}
      </Text>
      <Text color="dim" align="center">
        {tones.map(tone => tone.name).join(' ')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'center',
    alignItems: 'baseline',
    columnGap: spacing.lg,
    rowGap: 0,
  },
});
