import { ClipRecorder } from '../../../audio/ClipRecorder';
import { renderStrum } from '../../../audio/pluckedPhrase';
import { createEmptySession } from '../../../model/session';
import { getMediaPath } from '../../../services/media';
import { noteToMidi } from '../../../theory/notes';
import {
  DEMO_INSTRUMENTS,
  getTimestampDaysAgo,
  type DemoSeed,
} from '../demoRecords';

const TAB = `E|-------0--------|-------0--------|-------0--------|
B|-----1---1------|-----1---1------|-----1---1---3--|
G|---2-------2----|---2-------2----|---0-------0----|
D|----------------|-3--------------|----------------|
A|-0--------------|----------------|-3--------------|
E|----------------|----------------|----------------|`;

export const seedRecords: DemoSeed = async (transaction, files) => {
  await transaction.sessions.save({
    ...createEmptySession('demo-session-riff'),
    title: 'Slow shuffle riff',
    key: 'E major',
    chords: 'E7  A7  B7',
    updatedAt: getTimestampDaysAgo(9),
  });
  await transaction.sessions.save({
    id: 'demo-session-song',
    title: 'Last train home',
    key: 'A minor',
    tempo: 92,
    chords: 'Verse: Am  Fmaj7  C  G\nChorus: F  G  Am',
    tab: TAB,
    instrumentId: DEMO_INSTRUMENTS.electric.id,
    updatedAt: getTimestampDaysAgo(1),
  });

  const { samples, sampleRate } = renderStrum(
    ['A2', 'E3', 'A3', 'C4', 'E4'].map(noteToMidi),
    440,
  );
  const recorder = new ClipRecorder(sampleRate);
  recorder.push(samples);
  const fileName = 'demo-clip.wav';
  await files.write(getMediaPath(fileName), recorder.encodeWav());
  await transaction.attachments.save({
    id: 'demo-clip',
    sessionId: 'demo-session-song',
    kind: 'audio',
    fileName,
    durationS: recorder.durationS,
    createdAt: getTimestampDaysAgo(1),
  });
};
