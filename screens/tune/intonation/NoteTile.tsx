import { StyleSheet, View } from 'react-native';
import { useSettings } from '../../../contexts/settings';
import { usePalette } from '../../../contexts/theme';
import { Icon } from '../../../controls/Icon';
import { Row } from '../../../controls/Row';
import { Text } from '../../../controls/Text';
import { sizes, spacing } from '../../../theme';
import { formatNote } from '../../../theory/notes';

const APPEARANCES = {
  next: { icon: 'dots-horizontal', color: 'dim', border: 'panel' },
  listening: { icon: 'microphone', color: 'accent', border: 'accent' },
  measured: { icon: 'check-bold', color: 'text', border: 'panel' },
} as const;

interface NoteTileProps {
  midi: number;
  position: string;
  status: keyof typeof APPEARANCES;
}

export function NoteTile({ midi, position, status }: NoteTileProps) {
  const palette = usePalette();
  const note = formatNote(midi, useSettings().accidentals);
  const { icon, color, border } = APPEARANCES[status];
  return (
    <View
      accessible
      role="img"
      aria-label={`${position}, ${note}, ${status}`}
      style={[
        styles.tile,
        { backgroundColor: palette.panel, borderColor: palette[border] },
      ]}
    >
      <Row>
        <Icon name={icon} color={color} />
        <Text variant="figure" color={color}>
          {note}
        </Text>
      </Row>
      <Text variant="caption" color="dim">
        {position}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    padding: spacing.sm,
    borderWidth: sizes.borderWidth,
    borderRadius: sizes.borderRadius,
  },
});
