import { StyleSheet } from 'react-native';
import { useClimateTrend } from '../../../contexts/queries/climateReadings';
import { usePalette } from '../../../contexts/theme';
import { Text } from '../../../controls/Text';
import { Touchable } from '../../../controls/Touchable';
import { describeClimateTrend } from '../../../model/climateTrend';
import { sizes, spacing } from '../../../theme';
import { FLAG_APPEARANCES } from './flagAppearance';

interface PlaceTileProps {
  place: string;
  onPress(): void;
}

export function PlaceTile({ place, onPress }: PlaceTileProps) {
  const palette = usePalette();
  const { data: trend } = useClimateTrend(place);
  return (
    <Touchable
      style={[styles.tile, { backgroundColor: palette.panel }]}
      onPress={onPress}
    >
      <Text variant="label">{place}</Text>
      {trend && (
        <Text color={FLAG_APPEARANCES[trend.flag].color}>
          {describeClimateTrend(trend)}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    padding: spacing.md,
    borderRadius: sizes.borderRadius,
  },
});
