import { Pressable, StyleSheet } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { usePalette } from '../../contexts/theme';
import { Icon } from '../../controls/Icon';
import { Row } from '../../controls/Row';
import { Touchable } from '../../controls/Touchable';
import type { Pedal } from '../../model/pedal';
import { sizes, spacing } from '../../theme';
import { PedalSummary } from './PedalSummary';

const MOVE_UP_ACTION = { name: 'moveUp', label: 'Move towards the guitar' };
const MOVE_DOWN_ACTION = { name: 'moveDown', label: 'Move towards the amp' };

interface PedalRowProps {
  pedal: Pedal;
  isFirst: boolean;
  isLast: boolean;
  onPress(): void;
  onMove(indexOffset: -1 | 1): void;
}

/** A row of the chain. Screen readers get move actions in place of the drag handle. */
export function PedalRow({
  pedal,
  isFirst,
  isLast,
  onPress,
  onMove,
}: PedalRowProps) {
  const palette = usePalette();
  const startDrag = useReorderableDrag();
  return (
    <Row
      style={[
        styles.row,
        { backgroundColor: palette.ground, borderColor: palette.line },
      ]}
    >
      <Touchable
        accessibilityActions={[
          ...(isFirst ? [] : [MOVE_UP_ACTION]),
          ...(isLast ? [] : [MOVE_DOWN_ACTION]),
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(nativeEvent.actionName === MOVE_UP_ACTION.name ? -1 : 1)
        }
        onPress={onPress}
        onLongPress={startDrag}
        style={styles.content}
      >
        <PedalSummary pedal={pedal} />
      </Touchable>
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        testID="drag-handle"
        onPressIn={startDrag}
        style={styles.handle}
      >
        <Icon name="drag" color="dim" size={28} />
      </Pressable>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0, alignItems: 'stretch', borderBottomWidth: 1 },
  content: { flex: 1, paddingVertical: spacing.sm },
  handle: {
    width: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
