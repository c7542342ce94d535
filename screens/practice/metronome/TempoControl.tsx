import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { clampBpm } from '../../../audio/rhythm/tempo';
import { Row } from '../../../controls/Row';
import { Slider } from '../../../controls/Slider';
import { Text } from '../../../controls/Text';
import { Touchable } from '../../../controls/Touchable';
import { BPM_SPEC } from '../../../model/tempo';
import { TempoDialog } from './TempoDialog';
import { TempoStepper } from './TempoStepper';

/** Each tempo change renders the queued audio again, which is too costly per drag event. */
const SLIDER_DEBOUNCE_MS = 80;

interface TempoControlProps {
  bpm: number;
  caption?: string;
  onChange(bpm: number): void;
}

/** The tempo figure, which opens a field when pressed, with steppers and a slider. */
export function TempoControl({
  bpm,
  caption = 'BPM',
  onChange,
}: TempoControlProps) {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [draggedBpm, setDraggedBpm] = useState<number | null>(null);
  const displayedBpm = draggedBpm ?? bpm;

  useEffect(() => {
    if (draggedBpm !== null) {
      const timer = setTimeout(() => {
        onChange(draggedBpm);
        setDraggedBpm(null);
      }, SLIDER_DEBOUNCE_MS);
      return () => clearTimeout(timer);
    }
  }, [draggedBpm, onChange]);

  function submitTypedBpm(typedBpm: number) {
    setIsDialogOpen(false);
    onChange(typedBpm);
  }

  return (
    <View>
      <Row>
        <TempoStepper
          icon="minus"
          label="Slower"
          onStep={() => onChange(clampBpm(bpm - 1))}
        />
        <Touchable
          aria-label={`${displayedBpm} BPM, type a tempo`}
          onPress={() => setIsDialogOpen(true)}
          style={styles.figure}
        >
          <Text variant="display" align="center">
            {displayedBpm}
          </Text>
        </Touchable>
        <TempoStepper
          icon="plus"
          label="Faster"
          onStep={() => onChange(clampBpm(bpm + 1))}
        />
      </Row>
      <Text color="dim" align="center">
        {caption}
      </Text>
      <Slider
        label="Tempo"
        spec={BPM_SPEC}
        value={displayedBpm}
        onChange={setDraggedBpm}
      />
      {isDialogOpen && (
        <TempoDialog
          initialBpm={bpm}
          onSubmit={submitTypedBpm}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flex: 1 },
});
