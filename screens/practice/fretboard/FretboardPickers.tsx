import { StyleSheet, View } from 'react-native';
import { PickerTrigger } from '../../../controls/PickerTrigger';
import { Row } from '../../../controls/Row';
import { capitalizeFirst } from '../../../text/formatText';
import { spacing } from '../../../theme';
import { CHORD_TYPES, type ChordType } from '../../../theory/chords';
import { formatPitchClass } from '../../../theory/notes';
import { PITCH_CLASSES } from '../../../theory/pitch';
import { SCALE_TYPES } from '../../../theory/scales';
import type { FretboardQuery } from './useFretboard';

const CHORD_TYPE_LABELS: Record<ChordType, string> = {
  major: 'Major',
  minor: 'Minor',
  '7': 'Dominant 7',
  maj7: 'Major 7',
  m7: 'Minor 7',
  sus2: 'Sus2',
  sus4: 'Sus4',
  '5': 'Power chord',
  dim: 'Diminished',
  aug: 'Augmented',
  '6': 'Major 6',
  m6: 'Minor 6',
  m7b5: 'Minor 7♭5',
  dim7: 'Diminished 7',
  '9': 'Dominant 9',
  add9: 'Add9',
};

const KEY_OPTIONS = PITCH_CLASSES.map(value => {
  const sharpName = formatPitchClass(value, 'sharps');
  const flatName = formatPitchClass(value, 'flats');
  return {
    value,
    label: sharpName === flatName ? sharpName : `${sharpName} / ${flatName}`,
  };
});
const CHORD_OPTIONS = CHORD_TYPES.map(value => ({
  value,
  label: CHORD_TYPE_LABELS[value],
}));
const SCALE_OPTIONS = SCALE_TYPES.map(value => ({
  value,
  label: capitalizeFirst(value),
}));

interface FretboardPickersProps {
  query: FretboardQuery;
  rootName: string;
  onChange(changes: Partial<FretboardQuery>): void;
}

export function FretboardPickers({
  query,
  rootName,
  onChange,
}: FretboardPickersProps) {
  return (
    <Row style={styles.row}>
      <PickerTrigger
        icon="music-clef-treble"
        label="Key"
        style={styles.keyPicker}
        options={KEY_OPTIONS}
        value={query.root}
        displayText={rootName}
        onChange={root => onChange({ root })}
      />
      <View style={styles.typePicker}>
        {query.kind === 'chord' ? (
          <PickerTrigger
            icon="music-note"
            label="Chord type"
            options={CHORD_OPTIONS}
            value={query.chordType}
            onChange={chordType => onChange({ chordType })}
          />
        ) : (
          <PickerTrigger
            icon="music-note"
            label="Scale type"
            options={SCALE_OPTIONS}
            value={query.scaleType}
            onChange={scaleType => onChange({ scaleType })}
          />
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  // Aligns the last arrow with that of a PickerRow.
  row: { marginRight: -spacing.sm },
  keyPicker: { minWidth: 88 },
  typePicker: { flex: 1 },
});
