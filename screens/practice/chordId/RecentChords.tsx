import { useRef, type ComponentRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { ChordReading } from '../../../audio/chord/chordReading';
import { useSettings } from '../../../contexts/settings';
import { Button } from '../../../controls/Button';
import { IconButton } from '../../../controls/IconButton';
import { Row } from '../../../controls/Row';
import type { RecentChord } from '../../../model/recentChords';
import { spacing } from '../../../theme';
import { formatChord } from '../../../theory/chords';

interface RecentChordsProps {
  chords: RecentChord[];
  selected: ChordReading | null;
  onSelect(chord: RecentChord): void;
  onClear(): void;
}

export function RecentChords({
  chords,
  selected,
  onSelect,
  onClear,
}: RecentChordsProps) {
  const { accidentals } = useSettings();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  return (
    <Row role="group" aria-label="Recent chords">
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chords}
        onContentSizeChange={() =>
          scrollRef.current?.scrollToEnd({ animated: false })
        }
      >
        {chords.map((recent, index) => (
          <Button
            key={index}
            label={formatChord(recent.chord, accidentals)}
            type={recent === selected ? 'primary' : 'outline'}
            onPress={() => onSelect(recent)}
          />
        ))}
      </ScrollView>
      <IconButton
        icon="close"
        color="dim"
        label="Clear recent chords"
        onPress={onClear}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  chords: { gap: spacing.sm },
});
