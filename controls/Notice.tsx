import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../contexts/theme';
import { sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

const NOTICE_TYPES = {
  info: { icon: 'information-outline', color: 'accent' },
  tip: { icon: 'lightbulb-outline', color: 'caution' },
  success: { icon: 'check-circle-outline', color: 'good' },
  warning: { icon: 'alert-outline', color: 'caution' },
  error: { icon: 'alert-circle-outline', color: 'bad' },
} as const;

interface NoticeProps {
  type: keyof typeof NOTICE_TYPES;
  title: string;
  message?: string;
  /** Buttons, shown below the text. */
  children?: ReactNode;
}

export function Notice({ type, title, message, children }: NoticeProps) {
  const palette = usePalette();
  const { icon, color } = NOTICE_TYPES[type];
  return (
    <View
      role={type === 'error' ? 'alert' : undefined}
      style={[styles.notice, { borderColor: palette[color] }]}
    >
      <Row style={styles.summary}>
        <Icon name={icon} color={color} />
        <View style={styles.texts}>
          <Text>{title}</Text>
          {message ? (
            <Text variant="caption" color="dim">
              {message}
            </Text>
          ) : null}
        </View>
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: sizes.borderRadius,
  },
  summary: { gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
