import { StyleSheet } from 'react-native';
import { usePalette } from '../contexts/theme';
import { sizes, spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const BUTTON_COLORS = {
  outline: { border: 'accent', content: 'text' },
  primary: { border: 'accent', content: 'ground' },
  destructive: { border: 'bad', content: 'bad' },
} as const;

interface ButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  type?: keyof typeof BUTTON_COLORS;
}

export function Button({
  label,
  icon,
  type = 'outline',
  style,
  ...props
}: ButtonProps) {
  const palette = usePalette();
  const { border, content } = BUTTON_COLORS[type];
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        { borderColor: palette[border] },
        type === 'primary' && { backgroundColor: palette.accent },
        style,
      ]}
      {...props}
    >
      {icon && <Icon name={icon} color={content} size={22} />}
      <Text variant="button" color={content} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: sizes.borderWidth,
    borderRadius: sizes.borderRadius,
  },
});
