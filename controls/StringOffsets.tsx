import { StyleSheet, View } from 'react-native';
import { useSettings } from '../contexts/settings';
import type { TuningReading } from '../model/tuningReading';
import { formatSigned, NO_VALUE } from '../text/formatNumber';
import { sizes, spacing } from '../theme';
import { formatNote, noteToMidi } from '../theory/notes';
import { formatOffsetLabel, getOffsetColor } from './offsetAppearance';
import { Row } from './Row';
import { Text } from './Text';

/** The note and offset of each string in a saved reading. */
export function StringOffsets({ reading }: { reading: TuningReading }) {
  const { accidentals } = useSettings();
  return (
    <Row wrap style={styles.row}>
      {reading.centsPerString.map((cents, stringIndex) => {
        const note = formatNote(
          noteToMidi(reading.notes[stringIndex]),
          accidentals,
        );
        return (
          <View
            key={stringIndex}
            accessible
            role="img"
            aria-label={formatOffsetLabel(note, cents)}
            style={styles.string}
          >
            <Text variant="button">{note}</Text>
            <Text variant="caption" color={getOffsetColor(cents)}>
              {cents === null ? NO_VALUE : formatSigned(cents, 1)}
            </Text>
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: 0 },
  string: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
});
