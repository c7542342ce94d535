import { StyleSheet } from 'react-native';
import { usePalette } from '../../contexts/theme';
import { Icon, type IconName } from '../../controls/Icon';
import { Row } from '../../controls/Row';
import { Text } from '../../controls/Text';
import { Touchable } from '../../controls/Touchable';
import { sizes, spacing } from '../../theme';

interface ToolCardProps {
  icon: IconName;
  title: string;
  subtitle: string;
  onPress(): void;
}

export function ToolCard({ icon, title, subtitle, onPress }: ToolCardProps) {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={subtitle}
      onPress={onPress}
      style={[styles.card, { backgroundColor: palette.panel }]}
    >
      <Row style={styles.titleRow}>
        <Icon name={icon} color="accent" size={40} />
        <Text
          variant="title"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.title}
        >
          {title}
        </Text>
        <Icon name="chevron-right" color="dim" />
      </Row>
      <Text color="dim">{subtitle}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: sizes.borderRadius,
  },
  titleRow: { marginRight: -spacing.sm },
  title: { flex: 1 },
});
