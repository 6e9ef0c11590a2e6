import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmationDialog } from './components/ConfirmationDialog';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ToastHost } from './components/ToastHost';
import type { DeviceServices } from './device';
import { DeviceContext } from './device/DeviceContext';
import { useProfileQuery } from './hooks/queries/profile';
import { RootNavigator } from './navigation/RootNavigator';
import { queryClient } from './services/queryClient';
import { startServices } from './services/startup';
import { useSession } from './store/session';
import { ThemeProvider } from './theme';

export interface AppProps {
  services: DeviceServices;
}

function BrandedApp(): ReactElement {
  const isSignedIn = useSession(state => state.token !== null);
  const institution = useProfileQuery().data?.institution;
  return (
    <ThemeProvider brandColor={(isSignedIn && institution?.color) || null}>
      <ErrorBoundary>
        <RootNavigator />
      </ErrorBoundary>
      <ConfirmationDialog />
      <ToastHost />
    </ThemeProvider>
  );
}

export default function App({ services }: AppProps): ReactElement {
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    const startup = startServices(services);
    void startup.then(() => setIsRestored(true));
    return () => {
      void startup.then(stopServices => stopServices());
    };
  }, [services]);

  // Nothing is drawn before the cached branding is read, so the default colours never flash.
  return (
    <DeviceContext.Provider value={services}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView style={styles.root}>
          <SafeAreaProvider>
            <KeyboardProvider>{isRestored && <BrandedApp />}</KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </DeviceContext.Provider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
