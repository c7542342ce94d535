import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ChatParams } from './model/chat';
import type { ChatKind } from './model/chatRequest';
import type { Chord } from './theory/chords';
import type { Scale } from './theory/scales';

/** Every tab's stack registers all routes, so Back always returns to the calling screen. */
export type RouteParams = {
  TuningHistory: undefined;
  IntonationChecks: undefined;
  Intonation: undefined;

  Practice: undefined;
  Fretboard: { scale: Scale } | { chord: Chord } | undefined;
  MetronomePresets: undefined;
  Metronome: { bpm: number } | undefined;

  BoardEditor: { boardId?: string };
  Board: { boardId: string };
  Boards: undefined;
  PedalEditor: { boardId: string; pedalId?: string };

  Chat: ChatParams;
  ChatThreads: { kind: ChatKind };

  More: undefined;
  InstrumentEditor: { instrumentId?: string };
  Instruments: undefined;
  Settings: undefined;
  TuningEditor: { tuningId: string; isCopy: boolean };
  Tunings: undefined;

  Bench: undefined;
  ChordId: undefined;
  Data: undefined;
  Guide: { guideId: string };
  Guides: undefined;
  LockIn: undefined;
  Room: undefined;
  Sessions: undefined;
  Tune: undefined;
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
