import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SegmentedControl } from '../../../controls/SegmentedControl';
import { spacing } from '../../../theme';
import { SingleView } from './SingleView';
import { StrumView } from './StrumView';
import { useTuner, useTunerValue } from './tunerContext';

const MODE_OPTIONS = [
  { value: 'strum', label: 'Strum all' },
  { value: 'single', label: 'Single' },
] as const;

const MAX_COMPACT_HEIGHT = 740;

export function TunerView() {
  const tuner = useTuner();
  const mode = useTunerValue(state => state.mode);
  const isCompact = useWindowDimensions().height <= MAX_COMPACT_HEIGHT;
  const ModeView = mode === 'strum' ? StrumView : SingleView;
  return (
    <View style={[styles.view, isCompact && styles.compactView]}>
      <SegmentedControl
        label="Tuner mode"
        options={MODE_OPTIONS}
        value={mode}
        onChange={value => tuner.selectMode(value)}
      />
      <ModeView isCompact={isCompact} />
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flexGrow: 1, gap: spacing.md },
  compactView: { gap: spacing.sm },
});
