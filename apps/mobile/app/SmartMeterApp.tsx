import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from '@/lib/queryClient';
import { persistQueries } from '@/lib/queryPersistence';
import { palettes, SchemeContext } from '@/lib/theme';
import { restoreSession, validAccessToken } from '@/lib/tokens';
import { watchConnection } from '@/lib/watchConnection';
import { Toast } from '@/shared/components/Toast';
import { useAuthStore } from '@/stores/authStore';
import { CrashBoundary } from './CrashBoundary';
import { RootNavigator } from './RootNavigator';

export function SmartMeterApp() {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const sessionRestored = useAuthStore((state) => state.status !== 'restoring');
  const [cacheRestored, setCacheRestored] = useState(false);

  useEffect(() => {
    const persisting = persistQueries(queryClient);
    void persisting.then(() => setCacheRestored(true));
    return () => void persisting.then((stop) => stop());
  }, []);

  useEffect(() => {
    // The token travels while the first screen is drawn. Its own calls report any failure.
    restoreSession()
      .then(validAccessToken)
      .catch(() => undefined);
    return watchConnection();
  }, []);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: palettes[scheme].page }}>
      <SchemeContext value={scheme}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <QueryClientProvider client={queryClient}>
              <StatusBar style="auto" />
              <CrashBoundary>{sessionRestored && cacheRestored && <RootNavigator />}</CrashBoundary>
              <Toast />
            </QueryClientProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </SchemeContext>
    </GestureHandlerRootView>
  );
}
