import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../controls/Icon';
import { Row } from '../../../controls/Row';
import { Text } from '../../../controls/Text';
import { isInTune } from '../../../model/cents';
import {
  VERDICT_LABELS,
  type StringIntonation,
} from '../../../model/intonationCheck';
import { formatOffset, formatSignedCents } from '../../../text/formatCents';
import { formatSigned } from '../../../text/formatNumber';
import { spacing } from '../../../theme';
import { SaddleDrawing } from './SaddleDrawing';

interface StringResultProps {
  note: string;
  result: StringIntonation | null;
  /** Shown while `result` is null. */
  status: string;
}

function ResultDetails({ result }: { result: StringIntonation }) {
  const { openCents, fret12Cents, differenceCents, verdict } = result;
  const color = verdict === 'inTune' ? 'good' : 'caution';
  return (
    <>
      <Row wrap style={styles.verdict}>
        <Text variant="label" color={color}>
          {VERDICT_LABELS[verdict]}
        </Text>
        <Text variant="label" color={color}>
          {formatSignedCents(differenceCents)}
        </Text>
      </Row>
      <Text variant="caption" color="dim">
        {`Open ${formatSigned(openCents, 1)} · fretted ${formatSigned(fret12Cents, 1)}`}
      </Text>
      {verdict !== 'inTune' && (
        <SaddleDrawing
          direction={verdict === 'saddleBack' ? 'back' : 'forward'}
        />
      )}
      {!isInTune(openCents) && (
        <Row style={styles.tuningFault}>
          <Icon name="alert-outline" color="caution" size={18} />
          <Text variant="caption">
            {`Tuning fault: the open string is ${formatOffset(openCents)}. Fix that at the peg.`}
          </Text>
        </Row>
      )}
    </>
  );
}

export function StringResult({ note, result, status }: StringResultProps) {
  return (
    <View style={styles.row}>
      <Text variant="meter" style={styles.note}>
        {note}
      </Text>
      <View style={styles.details}>
        {result ? (
          <ResultDetails result={result} />
        ) : (
          <Text variant="label" color="dim">
            {status}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  note: { width: 52 },
  details: { flex: 1 },
  verdict: { justifyContent: 'space-between', rowGap: 0 },
  tuningFault: { marginTop: spacing.xs },
});
