import { StyleSheet, View } from 'react-native';
import { useSettings } from '../../../contexts/settings';
import { Icon } from '../../../controls/Icon';
import {
  getOffsetColor,
  getOffsetIcon,
} from '../../../controls/offsetAppearance';
import { Row } from '../../../controls/Row';
import { Text } from '../../../controls/Text';
import { roundCents } from '../../../model/cents';
import type { TunerState } from '../../../model/tuner/tunerState';
import { formatSignedCents } from '../../../text/formatCents';
import { formatNumber, NO_VALUE } from '../../../text/formatNumber';
import { spacing } from '../../../theme';
import { formatNote, formatPitchClass } from '../../../theory/notes';
import { midiToFrequency, shiftByCents } from '../../../theory/pitch';
import { useTunerValue } from './tunerContext';

function getDisplayedMidi({
  pitch,
  lockedIndex,
  targets,
}: TunerState): number | undefined {
  return lockedIndex === null ? pitch?.midi : targets[lockedIndex].midi;
}

function formatFrequency({ pitch, a4Hz }: TunerState): string {
  return pitch
    ? formatNumber(
        shiftByCents(midiToFrequency(pitch.midi, a4Hz), pitch.cents),
        2,
      )
    : NO_VALUE;
}

function NoteName() {
  const { accidentals } = useSettings();
  const midi = useTunerValue(getDisplayedMidi);
  if (midi === undefined) {
    return (
      <Text variant="display" color="dim">
        {NO_VALUE}
      </Text>
    );
  }
  const pitchClass = formatPitchClass(midi, accidentals);
  const octave = formatNote(midi, accidentals).slice(pitchClass.length);
  return (
    <View accessible style={styles.note}>
      <Text variant="display">{pitchClass}</Text>
      <Text variant="figure" color="dim">
        {octave}
      </Text>
    </View>
  );
}

function PitchFigures({ isStacked }: { isStacked: boolean }) {
  const cents = useTunerValue(({ pitch }) => pitch && roundCents(pitch.cents));
  const frequency = useTunerValue(formatFrequency);
  const color = getOffsetColor(cents);
  return (
    <View
      accessible
      style={isStacked ? styles.stackedFigures : styles.inlineFigures}
    >
      <Row>
        {cents !== null && (
          <Icon name={getOffsetIcon(cents)} color={color} size={20} />
        )}
        <Text variant="heading" color={color}>
          {cents === null ? `${NO_VALUE} cents` : formatSignedCents(cents)}
        </Text>
      </Row>
      <Text color="dim">{`${frequency} Hz`}</Text>
    </View>
  );
}

/** With `isCompact`, the figures are beside the note instead of below it. */
export function PitchReadout({ isCompact }: { isCompact: boolean }) {
  return (
    <View style={[styles.readout, isCompact && styles.compactReadout]}>
      <View style={isCompact && styles.compactNote}>
        <NoteName />
      </View>
      <PitchFigures isStacked={isCompact} />
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { alignItems: 'center' },
  compactReadout: { flexDirection: 'row', justifyContent: 'space-between' },
  // Cancels the line spacing of the display font.
  compactNote: { marginVertical: -spacing.md },
  note: { flexDirection: 'row', alignItems: 'baseline' },
  inlineFigures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.md,
  },
  stackedFigures: { flexShrink: 1, alignItems: 'flex-end' },
});
