import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import { usePalette } from '../contexts/theme';
import { typography, type ColorName, type TextVariant } from '../theme';

const LINE_HEIGHT_RATIO = 1.3;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps) {
  const palette = usePalette();
  const { fontFamily, fontSize, maxScale } = typography[variant];
  const lineHeight = Math.round(fontSize * LINE_HEIGHT_RATIO);
  // Inter's tabular figures also widen the hyphen, which splits words such as "Lock-In".
  const hasHyphen = String(props.children).includes('-');
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[
        styles.text,
        !hasHyphen && styles.tabular,
        {
          fontFamily,
          fontSize,
          lineHeight,
          color: palette[color],
          textAlign: align,
        },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
});
