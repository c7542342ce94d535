import { StyleSheet, View } from 'react-native';
import { useSettings } from '../../../contexts/settings';
import { usePalette } from '../../../contexts/theme';
import { IconButton } from '../../../controls/IconButton';
import { Row } from '../../../controls/Row';
import { evaluateIntonation } from '../../../model/intonationCheck';
import {
  listCheckedStrings,
  type CoachState,
} from '../../../model/intonationCoach';
import { spacing } from '../../../theme';
import { formatNote, noteToMidi } from '../../../theory/notes';
import { StringResult } from './StringResult';

interface CoachStringsProps {
  state: CoachState;
  onSelect(stringIndex: number): void;
}

function getStatus(
  { pendingIndexes }: CoachState,
  stringIndex: number,
): string {
  if (pendingIndexes[0] === stringIndex) {
    return 'Checking now';
  }
  return pendingIndexes.includes(stringIndex) ? 'To do' : 'Skipped';
}

export function CoachStrings({ state, onSelect }: CoachStringsProps) {
  const palette = usePalette();
  const { accidentals } = useSettings();
  const { tuning } = state.setup;
  const results = evaluateIntonation(state);
  return (
    <View>
      {listCheckedStrings(tuning).map(stringIndex => {
        const note = formatNote(
          noteToMidi(tuning.notes[stringIndex]),
          accidentals,
        );
        const isStarted =
          results[stringIndex] !== null ||
          state.pendingIndexes[0] === stringIndex;
        return (
          <Row
            key={stringIndex}
            role="group"
            aria-label={`${note} string`}
            style={[styles.row, { borderColor: palette.line }]}
          >
            <View style={styles.result}>
              <StringResult
                note={note}
                result={results[stringIndex]}
                status={getStatus(state, stringIndex)}
              />
            </View>
            <IconButton
              icon={isStarted ? 'refresh' : 'play-outline'}
              label={`${isStarted ? 'Redo' : 'Check'} ${note}`}
              onPress={() => onSelect(stringIndex)}
            />
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', borderBottomWidth: 1 },
  result: { flex: 1, paddingVertical: spacing.md },
});
