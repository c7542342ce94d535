import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../contexts/theme';
import { isOverSupply } from '../../model/boardPower';

interface PowerBarProps {
  totalMa: number;
  supplyMa: number;
}

/** Draws the supplied part of the total, followed by the headroom or the excess. */
export function PowerBar({ totalMa, supplyMa }: PowerBarProps) {
  const palette = usePalette();
  const isOver = isOverSupply(totalMa, supplyMa);
  return (
    <View style={styles.bar}>
      <View
        style={{
          flexGrow: Math.min(totalMa, supplyMa),
          backgroundColor: palette.accent,
        }}
      />
      <View
        style={{
          flexGrow: Math.abs(supplyMa - totalMa),
          backgroundColor: isOver ? palette.bad : palette.line,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    height: 10,
    gap: 2,
    borderRadius: 2,
    overflow: 'hidden',
  },
});
