import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { subscribeToConnectivity } from './api/connectivity';
import { createPersistOptions, createQueryClient } from './api/queryClient';
import { ToastHost } from './components/ToastHost';
import { useCrashReporting } from './hooks/useCrashReporting';
import { useIsStartupComplete } from './hooks/useIsStartupComplete';
import { usePurchaseSync } from './hooks/usePurchases';
import { RootNavigator } from './navigation/RootNavigator';
import { CrashScreen } from './screens/errors/CrashScreen';
import { ServicesContext } from './services/ServicesContext';

const HOME_STATE = { routes: [{ name: 'Main' }] };

SplashScreen.preventAutoHideAsync();

function AppContent() {
  const isStartupComplete = useIsStartupComplete();
  const reportCrash = useCrashReporting();
  usePurchaseSync();
  // After a crash the navigator starts at Home, not at the link that may have caused it.
  const [initialState, setInitialState] = useState();

  function handleCrash(error, { componentStack }) {
    SplashScreen.hide();
    reportCrash(error, componentStack);
  }

  if (!isStartupComplete) return null;
  return (
    <ErrorBoundary
      FallbackComponent={CrashScreen}
      onError={handleCrash}
      onReset={() => setInitialState(HOME_STATE)}
    >
      <RootNavigator initialState={initialState} onReady={SplashScreen.hide} />
      <ToastHost />
    </ErrorBoundary>
  );
}

/** `services` holds everything outside the app: the API client, the store and device storage. */
export function App({ services }) {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(createPersistOptions);

  useEffect(
    () => subscribeToConnectivity(services.apiClient.getUri({ url: '/health' })),
    [services],
  );

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
            <StatusBar style="auto" />
            <AppContent />
          </PersistQueryClientProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
