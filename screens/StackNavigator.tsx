import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { lazy, Suspense, type ReactNode } from 'react';
import { ErrorBoundary } from '../controls/ErrorBoundary';
import { LoadingView } from '../controls/LoadingView';
import type { RouteName, RouteParams } from '../routes';

const Stack = createNativeStackNavigator<RouteParams>();

// Each screen's module is evaluated on first use, which keeps start-up short.
const SCREENS = (
  <>
    <Stack.Screen
      name="Tune"
      component={lazy(() => import('./tune/TuneScreen'))}
    />
    <Stack.Screen
      name="TuningHistory"
      component={lazy(() => import('./tune/history/TuningHistoryScreen'))}
    />
    <Stack.Screen
      name="IntonationChecks"
      component={lazy(() => import('./tune/intonation/IntonationChecksScreen'))}
    />
    <Stack.Screen
      name="Intonation"
      component={lazy(() => import('./tune/intonation/IntonationScreen'))}
    />
    <Stack.Screen
      name="Practice"
      component={lazy(() => import('./practice/PracticeScreen'))}
    />
    <Stack.Screen
      name="ChordId"
      component={lazy(() => import('./practice/chordId/ChordIdScreen'))}
    />
    <Stack.Screen
      name="Fretboard"
      component={lazy(() => import('./practice/fretboard/FretboardScreen'))}
    />
    <Stack.Screen
      name="LockInHistory"
      component={lazy(() => import('./practice/lockIn/LockInHistoryScreen'))}
    />
    <Stack.Screen
      name="LockIn"
      component={lazy(() => import('./practice/lockIn/LockInScreen'))}
    />
    <Stack.Screen
      name="MetronomePresets"
      component={lazy(
        () => import('./practice/metronome/MetronomePresetsScreen'),
      )}
    />
    <Stack.Screen
      name="Metronome"
      component={lazy(() => import('./practice/metronome/MetronomeScreen'))}
    />
    <Stack.Screen
      name="BoardEditor"
      component={lazy(() => import('./rig/BoardEditorScreen'))}
    />
    <Stack.Screen
      name="Board"
      component={lazy(() => import('./rig/BoardScreen'))}
    />
    <Stack.Screen
      name="Boards"
      component={lazy(() => import('./rig/BoardsScreen'))}
    />
    <Stack.Screen
      name="PedalEditor"
      component={lazy(() => import('./rig/PedalEditorScreen'))}
    />
    <Stack.Screen
      name="Chat"
      component={lazy(() => import('./chat/ChatScreen'))}
    />
    <Stack.Screen
      name="ChatThreads"
      component={lazy(() => import('./chat/ChatThreadsScreen'))}
    />
    <Stack.Screen
      name="Bench"
      component={lazy(() => import('./bench/BenchScreen'))}
    />
    <Stack.Screen
      name="BaselineEditor"
      component={lazy(() => import('./bench/baselines/BaselineEditorScreen'))}
    />
    <Stack.Screen
      name="Baselines"
      component={lazy(() => import('./bench/baselines/BaselinesScreen'))}
    />
    <Stack.Screen
      name="PhotoEstimate"
      component={lazy(() => import('./bench/photo/PhotoEstimateScreen'))}
    />
    <Stack.Screen
      name="SnagTestEditor"
      component={lazy(() => import('./bench/snags/SnagTestEditorScreen'))}
    />
    <Stack.Screen
      name="SnagTest"
      component={lazy(() => import('./bench/snags/SnagTestScreen'))}
    />
    <Stack.Screen
      name="Causes"
      component={lazy(() => import('./bench/symptoms/CausesScreen'))}
    />
    <Stack.Screen
      name="Symptoms"
      component={lazy(() => import('./bench/symptoms/SymptomsScreen'))}
    />
    <Stack.Screen
      name="More"
      component={lazy(() => import('./more/MoreScreen'))}
    />
    <Stack.Screen
      name="Data"
      component={lazy(() => import('./more/data/DataScreen'))}
    />
    <Stack.Screen
      name="Guide"
      component={lazy(() => import('./more/guides/GuideScreen'))}
    />
    <Stack.Screen
      name="Guides"
      component={lazy(() => import('./more/guides/GuidesScreen'))}
    />
    <Stack.Screen
      name="InstrumentEditor"
      component={lazy(
        () => import('./more/instruments/InstrumentEditorScreen'),
      )}
    />
    <Stack.Screen
      name="Instruments"
      component={lazy(() => import('./more/instruments/InstrumentsScreen'))}
    />
    <Stack.Screen
      name="ClimateEditor"
      component={lazy(() => import('./more/room/ClimateEditorScreen'))}
    />
    <Stack.Screen
      name="Room"
      component={lazy(() => import('./more/room/RoomScreen'))}
    />
    <Stack.Screen
      name="AddChords"
      component={lazy(() => import('./more/sessions/AddChordsScreen'))}
    />
    <Stack.Screen
      name="Session"
      component={lazy(() => import('./more/sessions/SessionScreen'))}
    />
    <Stack.Screen
      name="Sessions"
      component={lazy(() => import('./more/sessions/SessionsScreen'))}
    />
    <Stack.Screen
      name="Settings"
      component={lazy(() => import('./more/settings/SettingsScreen'))}
    />
    <Stack.Screen
      name="TuningEditor"
      component={lazy(() => import('./more/tunings/TuningEditorScreen'))}
    />
    <Stack.Screen
      name="Tunings"
      component={lazy(() => import('./more/tunings/TuningsScreen'))}
    />
  </>
);

function renderScreenLayout({ children }: { children: ReactNode }) {
  return (
    <ErrorBoundary>
      <Suspense fallback={<LoadingView />}>{children}</Suspense>
    </ErrorBoundary>
  );
}

export function StackNavigator({ rootRoute }: { rootRoute: RouteName }) {
  return (
    <Stack.Navigator
      initialRouteName={rootRoute}
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false }}
    >
      {SCREENS}
    </Stack.Navigator>
  );
}
