import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../contexts/theme';
import { sizes, spacing } from '../theme';
import { Text } from './Text';

interface DialogProps {
  title: string;
  /** Called for Android's back button. */
  onDismiss(): void;
  /** Stays visible below the scrolling content. */
  footer: ReactNode;
  children: ReactNode;
}

/**
 * A modal that is open while it is mounted. It covers toasts, so show errors
 * inside it. iOS presents a second Dialog only if it is a descendant of the first.
 */
export function Dialog({ title, onDismiss, footer, children }: DialogProps) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const cardStyle = {
    backgroundColor: palette.panel,
    borderColor: palette.line,
    marginTop: insets.top + spacing.lg,
    marginBottom: insets.bottom + spacing.lg,
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      // The default is portrait only, which would rotate an iPad.
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { backgroundColor: palette.scrim }]}
      >
        <View style={[styles.card, cardStyle]}>
          <Text role="heading" variant="heading" style={styles.title}>
            {title}
          </Text>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
  card: {
    width: '100%',
    maxWidth: 420,
    flexShrink: 1,
    padding: spacing.lg,
    gap: spacing.lg,
    borderWidth: 1,
    borderRadius: sizes.borderRadius,
  },
  title: { flexShrink: 0 },
  content: { gap: spacing.md },
});
