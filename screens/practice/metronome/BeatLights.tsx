import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { BeatEmphasis } from '../../../audio/rhythm/beatEmphasis';
import { usePalette } from '../../../contexts/theme';
import { Icon } from '../../../controls/Icon';
import { Text } from '../../../controls/Text';
import { Touchable } from '../../../controls/Touchable';
import { useIsCompactHeight } from '../../../controls/useIsCompactHeight';
import { sizes, spacing } from '../../../theme';

const EMPHASIS_APPEARANCE = {
  accent: {
    label: 'accented',
    icon: 'greater-than',
    minHeight: '100%',
    border: 'accent',
  },
  normal: { label: 'normal', icon: null, minHeight: '75%', border: 'accent' },
  mute: { label: 'muted', icon: 'volume-off', minHeight: '75%', border: 'dim' },
} as const;

const ROW_HEIGHT = 96;
const COMPACT_ROW_HEIGHT = 64;
const MIN_CELL_WIDTH = 44;

interface BeatLightProps {
  beatNumber: number;
  emphasis: BeatEmphasis;
  isActive: boolean;
  onPress(): void;
}

function BeatLight({
  beatNumber,
  emphasis,
  isActive,
  onPress,
}: BeatLightProps) {
  const palette = usePalette();
  const { label, icon, minHeight, border } = EMPHASIS_APPEARANCE[emphasis];
  const lightStyle = {
    minHeight,
    borderColor: palette[border],
    backgroundColor: palette[isActive ? border : 'panel'],
  };
  return (
    <Touchable
      aria-label={`Beat ${beatNumber}, ${label}`}
      onPress={onPress}
      style={styles.cell}
    >
      <View
        testID={isActive ? 'active-beat' : undefined}
        style={[styles.light, lightStyle]}
      >
        {icon && (
          <Icon name={icon} size={20} color={isActive ? 'ground' : border} />
        )}
        <Text variant="meter" color={isActive ? 'ground' : 'text'}>
          {beatNumber}
        </Text>
      </View>
    </Touchable>
  );
}

interface BeatLightsProps {
  emphases: readonly BeatEmphasis[];
  activeBeatIndex: number | undefined;
  onPressBeat(beatIndex: number): void;
}

export function BeatLights({
  emphases,
  activeBeatIndex,
  onPressBeat,
}: BeatLightsProps) {
  const height = useIsCompactHeight() ? COMPACT_ROW_HEIGHT : ROW_HEIGHT;
  const insetRowWidth = useWindowDimensions().width - 2 * spacing.md;
  const isWide = emphases.length * MIN_CELL_WIDTH > insetRowWidth;
  return (
    <View style={[styles.row, { height }, isWide && styles.wideRow]}>
      {emphases.map((emphasis, beatIndex) => (
        <BeatLight
          key={beatIndex}
          beatNumber={beatIndex + 1}
          emphasis={emphasis}
          isActive={beatIndex === activeBeatIndex}
          onPress={() => onPressBeat(beatIndex)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -spacing.xs },
  wideRow: { marginHorizontal: -spacing.md },
  cell: {
    flex: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.xs,
  },
  light: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: spacing.xs,
    borderWidth: sizes.borderWidth,
    borderRadius: sizes.borderRadius,
  },
});
