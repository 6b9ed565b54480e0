import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { KeyboardProvider } from './components/keyboard';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmationHost } from './components/ConfirmationHost';
import { CrashBoundary } from './components/CrashBoundary';
import { Gradient } from './components/Gradient';
import { ToastHost } from './components/ToastHost';
import { LAYOUT } from './constants/theme';
import { SignedInNavigator } from './navigation/SignedInNavigator';
import { SignInScreen } from './screens/sign-in/sign-in';
import { reportError } from './services/crashReports';
import { queryClient } from './services/reads/queryClient';
import { registerServices } from './services/registry';
import { startSession } from './services/session';
import { useSessionStore } from './stores/sessionStore';

function SessionRoot() {
  const isStarting = useSessionStore((state) => state.isStarting);
  const staffId = useSessionStore((state) => state.staff?.id);
  if (isStarting) return <Gradient name="landing" style={LAYOUT.fill} />;
  if (!staffId) return <SignInScreen />;
  return (
    <>
      <SignedInNavigator key={staffId} />
      <ConfirmationHost />
    </>
  );
}

/** The entry point passes in the services; services/registry.js describes them. */
export function App({ firebase, mediaStore, pushGateway }) {
  useEffect(() => {
    registerServices({ firebase, mediaStore, pushGateway });
    return startSession();
  }, [firebase, mediaStore, pushGateway]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <StatusBar style="light" />
          <CrashBoundary onError={reportError}>
            <SessionRoot />
          </CrashBoundary>
          <ToastHost />
        </QueryClientProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
