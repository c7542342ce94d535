import { StyleSheet, View } from 'react-native';
import { Row } from '../../../controls/Row';
import { Text } from '../../../controls/Text';
import { spacing } from '../../../theme';

export function BulletList({ items }: { items: string[] }) {
  return (
    <View role="list" style={styles.list}>
      {items.map(item => (
        <Row key={item} role="listitem" style={styles.item}>
          <Text aria-hidden color="accent" style={styles.bullet}>
            •
          </Text>
          <Text>{item}</Text>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs },
  item: { alignItems: 'flex-start' },
  bullet: { flexShrink: 0 },
});
