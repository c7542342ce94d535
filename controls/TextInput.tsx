import {
  TextInput as NativeTextInput,
  StyleSheet,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { useAppColorScheme, usePalette } from '../contexts/theme';
import type { FieldBinding } from '../contexts/useDraft';
import { spacing, typography, type TextVariant } from '../theme';
import { useInputBoxStyle } from './Field';

export interface TextInputProps
  extends
    Omit<NativeTextInputProps, 'value' | 'onChange'>,
    FieldBinding<string> {
  /** The screen-reader label. */
  label: string;
  variant?: TextVariant;
}

/** A themed input without a visible label. Forms use TextField. */
export function TextInput({
  label,
  error,
  onChange,
  variant = 'body',
  style,
  ...props
}: TextInputProps) {
  const palette = usePalette();
  const colorScheme = useAppColorScheme();
  const boxStyle = useInputBoxStyle(error);
  const { fontFamily, fontSize, maxScale } = typography[variant];
  return (
    <NativeTextInput
      aria-label={label}
      onChangeText={onChange}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={maxScale}
      placeholderTextColor={palette.dim}
      cursorColor={palette.accent}
      style={[
        boxStyle,
        { fontFamily, fontSize, color: palette.text },
        props.multiline && styles.multiline,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  multiline: {
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    verticalAlign: 'top',
  },
});
