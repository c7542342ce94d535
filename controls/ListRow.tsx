import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../contexts/theme';
import { spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

// Bounds long names, yet fits the app's own titles at the largest text size.
const MAX_TITLE_LINE_COUNT = 6;

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Content at the end of the row. A pressable row defaults to a chevron. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  trailing,
  style,
  ...props
}: ListRowProps) {
  const palette = usePalette();
  const rowStyle = [styles.row, { borderColor: palette.line }, style];
  const content = (
    <>
      {icon && <Icon name={icon} color="accent" size={28} />}
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={MAX_TITLE_LINE_COUNT}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="dim">
            {subtitle}
          </Text>
        ) : null}
      </View>
    </>
  );
  if (!props.onPress) {
    return (
      <View style={rowStyle}>
        {content}
        {trailing}
      </View>
    );
  }
  return (
    <Touchable style={rowStyle} {...props}>
      {content}
      {trailing ?? <Icon name="chevron-right" color="dim" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
  },
  texts: { flex: 1 },
});
