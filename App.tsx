import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AudioProvider } from './contexts/audio';
import { createQueryClient } from './contexts/queryClient';
import { RemountProvider } from './contexts/remount';
import { ServicesContext } from './contexts/services';
import { ConfirmProvider } from './controls/ConfirmProvider';
import { ErrorBoundary } from './controls/ErrorBoundary';
import { ToastHost } from './controls/ToastHost';
import { StartupGate } from './screens/StartupGate';
import { TabNavigator } from './screens/TabNavigator';
import type { Services } from './services/Services';
import { palettes } from './theme';

export function App({ services }: { services: Services }) {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ErrorBoundary>
          <ServicesContext value={services}>
            <QueryClientProvider client={queryClient}>
              <StartupGate>
                <RemountProvider>
                  <AudioProvider>
                    <ConfirmProvider>
                      <TabNavigator />
                    </ConfirmProvider>
                  </AudioProvider>
                </RemountProvider>
                <ToastHost />
              </StartupGate>
            </QueryClientProvider>
          </ServicesContext>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  // Matches the launch screen until the theme setting has loaded.
  root: { flex: 1, backgroundColor: palettes.dark.ground },
});
