import { StyleSheet } from 'react-native';
import { sizes, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'style'> {
  icon: IconName;
  /** The screen-reader label. */
  label: string;
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  color = 'accent',
  ...props
}: IconButtonProps) {
  return (
    <Touchable aria-label={label} style={styles.button} {...props}>
      <Icon name={icon} color={color} size={26} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
