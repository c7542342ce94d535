import { useSettings } from '../../../contexts/settings';
import type { MicrophoneStatus } from '../../../contexts/useMicrophone';
import { AddChordsToSessionButton } from '../../../controls/AddChordsToSessionButton';
import { Button } from '../../../controls/Button';
import { Columns } from '../../../controls/Columns';
import { EmptyState } from '../../../controls/EmptyState';
import { MicrophoneNotice } from '../../../controls/MicrophoneNotice';
import { Screen } from '../../../controls/Screen';
import { formatChord } from '../../../theory/chords';
import { ChordDetails } from './ChordDetails';
import { ReadingHeadline } from './ReadingHeadline';
import { RecentChords } from './RecentChords';
import { useChordId } from './useChordId';

const HELP_TEXT =
  'Strum with a clean tone and let the chord ring: distortion adds notes you didn’t play. A muted string can change the name, so if a barre chord shows “no third heard”, check that every string rings. The lowest note decides between chords with the same notes, and follows a slash when it isn’t the root. The shape is one way to play the chord in your tuning, and may not be the one you’re holding.';

export default function ChordIdScreen() {
  const {
    microphone,
    reading,
    recentChords,
    toggleListening,
    selectRecentChord,
    clearRecentChords,
  } = useChordId();
  const { accidentals } = useSettings();
  const chordNames = recentChords.map(({ chord }) =>
    formatChord(chord, accidentals),
  );
  const footer = (
    <>
      {recentChords.length > 0 && (
        <RecentChords
          chords={recentChords}
          selected={reading}
          onSelect={selectRecentChord}
          onClear={clearRecentChords}
        />
      )}
      <Columns>
        {chordNames.length > 0 && (
          <AddChordsToSessionButton chordNames={chordNames} />
        )}
        <ListenButton status={microphone.status} onPress={toggleListening} />
      </Columns>
    </>
  );
  return (
    <Screen title="Chord ID" help={HELP_TEXT} footer={footer}>
      <MicrophoneNotice
        microphone={microphone}
        purpose="Chord ID listens to your guitar to name the chord you play."
      />
      {reading ? (
        <ReadingHeadline reading={reading} />
      ) : (
        <Prompt status={microphone.status} />
      )}
      {reading?.kind === 'chord' && <ChordDetails {...reading.chord} />}
      {reading?.kind === 'note' && (
        <EmptyState
          icon="music-note"
          title="That’s a single note"
          message="Strum a few strings together to get a chord."
        />
      )}
      {reading?.kind === 'unknown' && (
        <EmptyState
          icon="help-circle-outline"
          title="Strum it again"
          message="Check your tuning and let every string ring. It may also be a chord that Chord ID doesn’t know."
        />
      )}
    </Screen>
  );
}

interface ListenButtonProps {
  status: MicrophoneStatus;
  onPress(): void;
}

function ListenButton({ status, onPress }: ListenButtonProps) {
  if (status === 'off' || status === 'denied') {
    return (
      <Button
        type="primary"
        icon="microphone"
        label="Listen"
        disabled={status === 'denied'}
        onPress={onPress}
      />
    );
  }
  const isListening = status === 'listening';
  return (
    <Button
      type={isListening ? 'primary' : 'outline'}
      icon="stop"
      label={isListening ? 'Listening…' : 'Stop'}
      accessibilityHint="Stops listening"
      onPress={onPress}
    />
  );
}

function Prompt({ status }: { status: MicrophoneStatus }) {
  switch (status) {
    case 'off':
    case 'starting':
      return (
        <EmptyState
          icon="guitar-pick-outline"
          title="What’s that chord?"
          message="Tap Listen and strum to get its name, a shape and the scales that fit."
        />
      );
    case 'listening':
      return (
        <EmptyState
          icon="ear-hearing"
          title="Strum a chord"
          message="Let every string ring for a second."
        />
      );
    default:
      return null;
  }
}
