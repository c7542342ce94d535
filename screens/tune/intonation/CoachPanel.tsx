import { StyleSheet } from 'react-native';
import { Icon } from '../../../controls/Icon';
import { Row } from '../../../controls/Row';
import { SelectionRow } from '../../../controls/SelectionRow';
import { Text } from '../../../controls/Text';
import { sizes } from '../../../theme';

interface CoachPanelProps {
  /** Replaces the pickers with text, because results belong to one instrument and tuning. */
  isLocked: boolean;
  instrumentName: string | undefined;
  tuningName: string;
}

export function CoachPanel({
  isLocked,
  instrumentName,
  tuningName,
}: CoachPanelProps) {
  if (isLocked) {
    return (
      <Row style={styles.summary}>
        <Icon name="guitar-electric" color="dim" size={22} />
        <Text variant="button" numberOfLines={1}>
          {instrumentName ? `${instrumentName} · ${tuningName}` : tuningName}
        </Text>
      </Row>
    );
  }
  return <SelectionRow />;
}

const styles = StyleSheet.create({
  summary: { minHeight: sizes.touchTarget },
});
