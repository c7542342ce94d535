import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../../controls/SegmentedControl';
import { useIsCompactHeight } from '../../../controls/useIsCompactHeight';
import { spacing } from '../../../theme';
import { SingleView } from './SingleView';
import { StrumView } from './StrumView';
import { useTuner, useTunerValue } from './tunerContext';

const MODE_OPTIONS = [
  { value: 'strum', label: 'Strum all' },
  { value: 'single', label: 'Single' },
] as const;

export function TunerView({ hasPrompt }: { hasPrompt: boolean }) {
  const tuner = useTuner();
  const mode = useTunerValue(state => state.mode);
  const isCompact = useIsCompactHeight();
  const ModeView = mode === 'strum' ? StrumView : SingleView;
  return (
    <View style={[styles.view, isCompact && styles.compactView]}>
      <SegmentedControl
        label="Tuner mode"
        options={MODE_OPTIONS}
        value={mode}
        onChange={value => tuner.selectMode(value)}
      />
      <ModeView hasPrompt={hasPrompt} />
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flexGrow: 1, gap: spacing.md },
  compactView: { gap: spacing.sm },
});
