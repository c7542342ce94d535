import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { usePalette } from '../contexts/theme';
import { sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

function ToastCard({
  isError,
  message,
}: {
  isError: boolean;
  message?: string;
}) {
  const palette = usePalette();
  const color = isError ? 'bad' : 'good';
  return (
    <Row
      style={[
        styles.card,
        { backgroundColor: palette.panel, borderColor: palette[color] },
      ]}
    >
      <Icon name={isError ? 'alert-circle-outline' : 'check'} color={color} />
      <Text>{message}</Text>
    </Row>
  );
}

// Rendering nothing while hidden keeps the last message away from screen readers.
const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) =>
    isVisible && <ToastCard isError={false} message={text1} />,
  error: ({ text1, isVisible }) =>
    isVisible && <ToastCard isError message={text1} />,
};

// Clears the tab bar and a screen's main action.
const BOTTOM_OFFSET = 140;

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    maxWidth: '90%',
    padding: spacing.md,
    borderWidth: sizes.borderWidth,
    borderRadius: sizes.borderRadius,
    pointerEvents: 'none',
  },
});
