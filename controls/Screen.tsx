import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../contexts/theme';
import { sizes, spacing } from '../theme';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

export interface ScreenFrameProps extends ScreenHeaderProps {
  /** The main actions, fixed at the bottom. */
  footer?: ReactNode;
  /** Pass false when the content scrolls itself; it then gets no padding. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** The frame of every screen. The tab bar below it covers the bottom inset. */
export function Screen({
  footer,
  isScrollable = true,
  children,
  ...headerProps
}: ScreenFrameProps) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad.
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <View style={{ backgroundColor: palette.panel, paddingTop: insets.top }}>
        <View style={styles.column}>
          <ScreenHeader {...headerProps} />
        </View>
      </View>
      {isScrollable ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.column, styles.content]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.column, styles.fill]}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.column, styles.footer]}>{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
  },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
