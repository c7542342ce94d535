import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../../contexts/theme';
import { Icon } from '../../../controls/Icon';
import { Text } from '../../../controls/Text';
import { sizes, spacing } from '../../../theme';

// Fret spacing narrows toward the bridge.
const FRET_SPACINGS = [10, 9, 8, 7, 6];
const SADDLE_HEIGHT = 26;
const ARROW_SIZE = 24;

/** A side view of the string, with the neck on the left and an arrow beside the saddle. */
export function SaddleDrawing({
  direction,
}: {
  direction: 'back' | 'forward';
}) {
  const palette = usePalette();
  const isBack = direction === 'back';
  return (
    <View
      accessible
      role="img"
      aria-label={`The saddle moves ${isBack ? 'away from' : 'towards'} the neck`}
      style={styles.drawing}
    >
      <View style={[styles.string, { backgroundColor: palette.text }]} />
      <View style={[styles.parts, { borderColor: palette.line }]}>
        <View style={[styles.neck, { borderColor: palette.line }]}>
          {FRET_SPACINGS.map(flex => (
            <View
              key={flex}
              style={[styles.fret, { flex, borderColor: palette.dim }]}
            />
          ))}
        </View>
        <View style={styles.arrow}>
          {!isBack && (
            <Icon name="arrow-left-bold" color="caution" size={ARROW_SIZE} />
          )}
        </View>
        <View style={[styles.saddle, { backgroundColor: palette.caution }]} />
        <View style={styles.arrow}>
          {isBack && (
            <Icon name="arrow-right-bold" color="caution" size={ARROW_SIZE} />
          )}
        </View>
      </View>
      <View style={styles.labels}>
        <Text variant="annotation" color="dim">
          Neck
        </Text>
        <Text variant="annotation" color="dim">
          Saddle
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { maxWidth: 280, marginTop: spacing.sm },
  string: { height: 2, marginRight: ARROW_SIZE + spacing.xs },
  parts: { flexDirection: 'row', alignItems: 'flex-end', borderBottomWidth: 4 },
  neck: {
    flexDirection: 'row',
    width: '50%',
    marginRight: 'auto',
    paddingRight: spacing.sm,
    borderBottomWidth: 14,
  },
  fret: { height: 5, borderRightWidth: 3 },
  saddle: {
    width: 14,
    height: SADDLE_HEIGHT,
    borderTopLeftRadius: sizes.borderRadius,
    borderTopRightRadius: sizes.borderRadius,
  },
  arrow: { width: ARROW_SIZE },
  labels: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingRight: spacing.sm,
  },
});
