import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import {
  Keyboard,
  Platform,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { usePalette } from '../contexts/theme';
import { opacities, sizes, spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import type { Option, SelectProps } from './Option';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { WheelDialog } from './WheelDialog';

interface PlatformPickerProps {
  label: string;
  options: readonly Option<unknown>[];
  selectedIndex: number;
  onSelect(index: number): void;
  disabled?: boolean;
  children: ReactNode;
}

// Items carry their index, because the native pickers convert other values to strings.
function renderItems(options: readonly Option<unknown>[]) {
  return options.map((option, index) => (
    <Picker.Item key={index} label={option.label} value={String(index)} />
  ));
}

/** The iOS picker is a tall inline wheel, so it opens in a dialog. */
function WheelPicker({
  label,
  options,
  selectedIndex,
  onSelect,
  disabled,
  children,
}: PlatformPickerProps) {
  const palette = usePalette();
  const [wheelIndex, setWheelIndex] = useState<number | null>(null);

  function openWheel() {
    Keyboard.dismiss();
    setWheelIndex(selectedIndex);
  }

  function confirmIndex(index: number) {
    setWheelIndex(null);
    onSelect(index);
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={options.at(selectedIndex)?.label}
        disabled={disabled}
        onPress={openWheel}
      >
        {children}
      </Touchable>
      {wheelIndex !== null && (
        <WheelDialog
          title={label}
          onConfirm={() => confirmIndex(wheelIndex)}
          onCancel={() => setWheelIndex(null)}
        >
          <Picker
            testID="picker-wheel"
            selectedValue={String(wheelIndex)}
            onValueChange={(_value, index) => setWheelIndex(index)}
            itemStyle={{ color: palette.text }}
          >
            {renderItems(options)}
          </Picker>
        </WheelDialog>
      )}
    </>
  );
}

/** A transparent native picker covers the themed row and opens the system's list. */
function ListPicker({
  label,
  options,
  selectedIndex,
  onSelect,
  disabled,
  children,
}: PlatformPickerProps) {
  return (
    <View style={disabled && styles.disabled}>
      <View aria-hidden>{children}</View>
      <View style={styles.overlay}>
        <Picker
          accessibilityLabel={label}
          prompt={label}
          enabled={!disabled}
          selectedValue={String(selectedIndex)}
          onValueChange={(_value, index) => onSelect(index)}
          style={styles.picker}
        >
          {renderItems(options)}
        </Picker>
      </View>
    </View>
  );
}

const PlatformPicker = Platform.OS === 'ios' ? WheelPicker : ListPicker;

interface PickerTriggerProps<Value> extends SelectProps<Value> {
  icon?: IconName;
  /** Replaces the selected option's label in the closed picker. */
  displayText?: string;
  style?: StyleProp<ViewStyle>;
}

/** Shows the selected option and opens the platform's picker. `label` is not drawn. */
export function PickerTrigger<Value>({
  icon,
  displayText,
  style,
  value,
  onChange,
  ...props
}: PickerTriggerProps<Value>) {
  const { options } = props;
  const selectedIndex = Math.max(
    0,
    options.findIndex(option => option.value === value),
  );

  function selectIndex(index: number) {
    if (options[index].value !== value) {
      onChange(options[index].value);
    }
  }

  return (
    <PlatformPicker
      {...props}
      selectedIndex={selectedIndex}
      onSelect={selectIndex}
    >
      <Row style={[styles.row, style]}>
        {icon && <Icon name={icon} color="dim" size={22} />}
        <Text variant="button" numberOfLines={1} style={styles.value}>
          {displayText ?? options.at(selectedIndex)?.label}
        </Text>
        <Icon name="menu-down" color="dim" />
      </Row>
    </PlatformPicker>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget },
  // Cancels the row's gap: the arrow glyph has its own padding.
  value: { flexGrow: 1, marginRight: -spacing.sm },
  picker: { flex: 1, color: 'transparent', backgroundColor: 'transparent' },
  disabled: { opacity: opacities.disabled },
  // TalkBack skips a view whose opacity is exactly 0.
  overlay: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    right: 0,
    opacity: 0.01,
  },
});
