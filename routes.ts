import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { GuideId } from './assets/guides/Guide';
import type { ChatParams } from './model/chat';
import type { ChatKind } from './model/chatRequest';
import type { ClimateFilter } from './model/climateFilter';
import type { Chord } from './theory/chords';
import type { Scale } from './theory/scales';

/** Every tab's stack registers all routes, so Back always returns to the calling screen. */
export type RouteParams = {
  Tune: undefined;
  TuningHistory: undefined;
  IntonationChecks: undefined;
  Intonation: undefined;

  Practice: undefined;
  ChordId: undefined;
  Fretboard: { scale: Scale } | { chord: Chord } | undefined;
  LockInHistory: undefined;
  LockIn: undefined;
  MetronomePresets: undefined;
  Metronome: { bpm: number } | undefined;

  BoardEditor: { boardId?: string };
  Board: { boardId: string };
  Boards: undefined;
  PedalEditor: { boardId: string; pedalId?: string };

  Chat: ChatParams;
  ChatThreads: { kind: ChatKind };

  Bench: undefined;
  BaselineEditor: { baselineId: string } | undefined;
  Baselines: undefined;
  PhotoEstimate: undefined;
  SnagTestEditor: undefined;
  SnagTest: undefined;
  Causes: { symptomIds: string[] };
  Symptoms: undefined;

  More: undefined;
  Data: undefined;
  Guide: { guideId: GuideId };
  Guides: undefined;
  InstrumentEditor: { instrumentId?: string };
  Instruments: undefined;
  ClimateEditor: { filter: ClimateFilter; readingId?: string };
  Room: Partial<ClimateFilter> | undefined;
  AddChords: { chordNames: string[] };
  Session: { sessionId: string };
  Sessions: undefined;
  Settings: undefined;
  TuningEditor: { tuningId: string; isCopy: boolean };
  Tunings: undefined;
};

export type RouteName = keyof RouteParams;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<
  RouteParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
