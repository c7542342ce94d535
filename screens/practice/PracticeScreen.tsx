import { useMetronome, useMetronomeState } from '../../contexts/audio';
import { Button } from '../../controls/Button';
import { Screen } from '../../controls/Screen';
import type { ScreenProps } from '../../routes';
import { getCurrentBpm } from '../../services/audio/Metronome';
import { ToolCard } from './ToolCard';

const TOOLS = [
  {
    route: 'Metronome',
    icon: 'metronome',
    title: 'Metronome',
    subtitle: 'Keep time with accents, patterns and tempo ramps',
  },
  {
    route: 'LockIn',
    icon: 'target',
    title: 'Lock-In',
    subtitle: 'See how far ahead of or behind the beat you play',
  },
  {
    route: 'ChordId',
    icon: 'ear-hearing',
    title: 'Chord ID',
    subtitle: 'Play a chord to get its name and the scales that fit',
  },
  {
    route: 'Fretboard',
    icon: 'guitar-electric',
    title: 'Fretboard',
    subtitle: 'Chord shapes and scales in any key and tuning',
  },
] as const;

export default function PracticeScreen({
  navigation,
}: ScreenProps<'Practice'>) {
  const metronome = useMetronome();
  const state = useMetronomeState();
  const footer = state.status !== 'stopped' && (
    <Button
      icon="stop"
      label={`Stop metronome · ${getCurrentBpm(state)} BPM`}
      onPress={metronome.stop}
    />
  );
  return (
    <Screen title="Practice" footer={footer}>
      {TOOLS.map(({ route, ...card }) => (
        <ToolCard
          key={route}
          {...card}
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </Screen>
  );
}
