import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { ToastHost } from '@/components/ui/ToastHost';
import { presentToast } from '@/components/ui/toastStore';
import { NetworkProvider } from '@/context/NetworkContext';
import { PreferredThemeProvider } from '@/features/preferences/components/PreferredThemeProvider';
import { subscribeToWriteFailures } from '@/lib/storage/writeFailures';
import { useIsAppReady } from '../hooks/useIsAppReady';
import { LaunchGate } from './LaunchGate';

function presentWriteFailure(): void {
  presentToast({ message: "Couldn't save. Your phone may be full.", icon: 'alert-circle' });
}

export function RootLayout() {
  const isReady = useIsAppReady();
  const [queryClient] = useState(() => new QueryClient());

  useEffect(() => subscribeToWriteFailures(presentWriteFailure), []);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider preload={false}>
        <QueryClientProvider client={queryClient}>
          <NetworkProvider>
            <PreferredThemeProvider>
              <LaunchGate />
              <ToastHost />
            </PreferredThemeProvider>
          </NetworkProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
