import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { createLazyComponent } from '../controls/createLazyComponent';
import { ErrorBoundary } from '../controls/ErrorBoundary';
import type { RouteName, RouteParams } from '../routes';

const Stack = createNativeStackNavigator<RouteParams>();

// Each screen's module is evaluated on first use, which keeps start-up short.
const SCREENS = (
  <>
    <Stack.Screen
      name="Tune"
      component={createLazyComponent(() => import('./tune/TuneScreen'))}
    />
    <Stack.Screen
      name="TuningHistory"
      component={createLazyComponent(
        () => import('./tune/history/TuningHistoryScreen'),
      )}
    />
    <Stack.Screen
      name="IntonationChecks"
      component={createLazyComponent(
        () => import('./tune/intonation/IntonationChecksScreen'),
      )}
    />
    <Stack.Screen
      name="Intonation"
      component={createLazyComponent(
        () => import('./tune/intonation/IntonationScreen'),
      )}
    />
    <Stack.Screen
      name="Practice"
      component={createLazyComponent(() => import('./practice/PracticeScreen'))}
    />
    <Stack.Screen
      name="ChordId"
      component={createLazyComponent(
        () => import('./practice/chordId/ChordIdScreen'),
      )}
    />
    <Stack.Screen
      name="Fretboard"
      component={createLazyComponent(
        () => import('./practice/fretboard/FretboardScreen'),
      )}
    />
    <Stack.Screen
      name="LockInHistory"
      component={createLazyComponent(
        () => import('./practice/lockIn/LockInHistoryScreen'),
      )}
    />
    <Stack.Screen
      name="LockIn"
      component={createLazyComponent(
        () => import('./practice/lockIn/LockInScreen'),
      )}
    />
    <Stack.Screen
      name="MetronomePresets"
      component={createLazyComponent(
        () => import('./practice/metronome/MetronomePresetsScreen'),
      )}
    />
    <Stack.Screen
      name="Metronome"
      component={createLazyComponent(
        () => import('./practice/metronome/MetronomeScreen'),
      )}
    />
    <Stack.Screen
      name="BoardEditor"
      component={createLazyComponent(() => import('./rig/BoardEditorScreen'))}
    />
    <Stack.Screen
      name="Board"
      component={createLazyComponent(() => import('./rig/BoardScreen'))}
    />
    <Stack.Screen
      name="Boards"
      component={createLazyComponent(() => import('./rig/BoardsScreen'))}
    />
    <Stack.Screen
      name="PedalEditor"
      component={createLazyComponent(() => import('./rig/PedalEditorScreen'))}
    />
    <Stack.Screen
      name="Chat"
      component={createLazyComponent(() => import('./chat/ChatScreen'))}
    />
    <Stack.Screen
      name="ChatThreads"
      component={createLazyComponent(() => import('./chat/ChatThreadsScreen'))}
    />
    <Stack.Screen
      name="Bench"
      component={createLazyComponent(() => import('./bench/BenchScreen'))}
    />
    <Stack.Screen
      name="BaselineEditor"
      component={createLazyComponent(
        () => import('./bench/baselines/BaselineEditorScreen'),
      )}
    />
    <Stack.Screen
      name="Baselines"
      component={createLazyComponent(
        () => import('./bench/baselines/BaselinesScreen'),
      )}
    />
    <Stack.Screen
      name="PhotoEstimate"
      component={createLazyComponent(
        () => import('./bench/photo/PhotoEstimateScreen'),
      )}
    />
    <Stack.Screen
      name="SnagTestEditor"
      component={createLazyComponent(
        () => import('./bench/snags/SnagTestEditorScreen'),
      )}
    />
    <Stack.Screen
      name="SnagTest"
      component={createLazyComponent(
        () => import('./bench/snags/SnagTestScreen'),
      )}
    />
    <Stack.Screen
      name="Causes"
      component={createLazyComponent(
        () => import('./bench/symptoms/CausesScreen'),
      )}
    />
    <Stack.Screen
      name="Symptoms"
      component={createLazyComponent(
        () => import('./bench/symptoms/SymptomsScreen'),
      )}
    />
    <Stack.Screen
      name="More"
      component={createLazyComponent(() => import('./more/MoreScreen'))}
    />
    <Stack.Screen
      name="Data"
      component={createLazyComponent(() => import('./more/data/DataScreen'))}
    />
    <Stack.Screen
      name="Guide"
      component={createLazyComponent(() => import('./more/guides/GuideScreen'))}
    />
    <Stack.Screen
      name="Guides"
      component={createLazyComponent(
        () => import('./more/guides/GuidesScreen'),
      )}
    />
    <Stack.Screen
      name="InstrumentEditor"
      component={createLazyComponent(
        () => import('./more/instruments/InstrumentEditorScreen'),
      )}
    />
    <Stack.Screen
      name="Instruments"
      component={createLazyComponent(
        () => import('./more/instruments/InstrumentsScreen'),
      )}
    />
    <Stack.Screen
      name="ClimateEditor"
      component={createLazyComponent(
        () => import('./more/room/ClimateEditorScreen'),
      )}
    />
    <Stack.Screen
      name="Room"
      component={createLazyComponent(() => import('./more/room/RoomScreen'))}
    />
    <Stack.Screen
      name="AddChords"
      component={createLazyComponent(
        () => import('./more/sessions/AddChordsScreen'),
      )}
    />
    <Stack.Screen
      name="Session"
      component={createLazyComponent(
        () => import('./more/sessions/SessionScreen'),
      )}
    />
    <Stack.Screen
      name="Sessions"
      component={createLazyComponent(
        () => import('./more/sessions/SessionsScreen'),
      )}
    />
    <Stack.Screen
      name="Settings"
      component={createLazyComponent(
        () => import('./more/settings/SettingsScreen'),
      )}
    />
    <Stack.Screen
      name="TuningEditor"
      component={createLazyComponent(
        () => import('./more/tunings/TuningEditorScreen'),
      )}
    />
    <Stack.Screen
      name="Tunings"
      component={createLazyComponent(
        () => import('./more/tunings/TuningsScreen'),
      )}
    />
  </>
);

function renderScreenLayout({ children }: { children: ReactNode }) {
  return <ErrorBoundary>{children}</ErrorBoundary>;
}

export function StackNavigator({ rootRoute }: { rootRoute: RouteName }) {
  return (
    <Stack.Navigator
      initialRouteName={rootRoute}
      screenLayout={renderScreenLayout}
      // The full-screen back swipe of iOS 26 would compete with sliders and drag handles.
      screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
    >
      {SCREENS}
    </Stack.Navigator>
  );
}
