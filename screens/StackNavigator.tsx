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
      name="Fretboard"
      component={lazy(() => import('./practice/fretboard/FretboardScreen'))}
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
      name="More"
      component={lazy(() => import('./more/MoreScreen'))}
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
