import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import {
  isThirdMissing,
  type ChordReading,
} from '../../../audio/chord/chordReading';
import { useSettings } from '../../../contexts/settings';
import { Text } from '../../../controls/Text';
import { useLayoutSize } from '../../../controls/useLayoutSize';
import { NO_VALUE } from '../../../text/formatNumber';
import { typography } from '../../../theme';
import { formatChord } from '../../../theory/chords';
import { formatPitchClass, type Accidentals } from '../../../theory/notes';

// An upper bound on the mean character width of a chord name, relative to the font size.
const CHARACTER_WIDTH_RATIO = 0.7;

export function ReadingHeadline({ reading }: { reading: ChordReading }) {
  const { accidentals } = useSettings();
  const { width, onLayout } = useLayoutSize();
  const { name, caption } = describeReading(reading, accidentals);
  const fontSize = Math.min(
    typography.display.fontSize,
    width > 0 ? width / (CHARACTER_WIDTH_RATIO * name.length) : Infinity,
  );
  const spokenName = reading.kind === 'unknown' ? 'Unknown chord' : name;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(spokenName);
  }, [spokenName]);

  return (
    <View onLayout={onLayout}>
      <Text
        role="heading"
        variant="display"
        align="center"
        style={{ fontSize }}
      >
        {name}
      </Text>
      <Text color="dim" align="center">
        {caption}
      </Text>
    </View>
  );
}

function describeReading(reading: ChordReading, accidentals: Accidentals) {
  if (reading.kind === 'unknown') {
    return {
      name: NO_VALUE,
      caption: 'Not sure about that one',
    };
  }
  const details = [`${Math.round(100 * reading.confidence)}% sure`];
  if (reading.kind === 'note') {
    // With its octave, a note such as E5 would read as a chord.
    return {
      name: formatPitchClass(reading.midi, accidentals),
      caption: [...details, 'not a chord'].join(' · '),
    };
  }
  if (reading.alternative) {
    details.push(`also ${formatChord(reading.alternative, accidentals)}`);
  }
  if (isThirdMissing(reading)) {
    details.push('no third heard');
  }
  return {
    name: formatChord(reading.chord, accidentals),
    caption: details.join(' · '),
  };
}
