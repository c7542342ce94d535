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
