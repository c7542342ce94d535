import { StyleSheet, View } from 'react-native';
import { usePalette } from '../contexts/theme';
import { sizes, spacing, type ColorName } from '../theme';
import { Text } from './Text';

interface StatTileProps {
  value: string;
  caption: string;
  color?: ColorName;
}

export function StatTile({ value, caption, color }: StatTileProps) {
  const palette = usePalette();
  return (
    <View accessible style={[styles.tile, { backgroundColor: palette.panel }]}>
      <Text variant="figure" color={color} align="center">
        {value}
      </Text>
      <Text variant="caption" color="dim" align="center">
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { padding: spacing.md, borderRadius: sizes.borderRadius },
});
