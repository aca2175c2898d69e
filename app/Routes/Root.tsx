import { ICON_FONT } from '@Components/Icon';
import { ToastHost } from '@Components/Toast/ToastHost';
import { FONT_FILES } from '@Components/typography';
import { Themed } from '@Contexts/ThemeContext';
import { Fault } from '@Screens/Fault/Fault';
import { startOver } from '@Services/storageAccess';
import { type OpenFault, openFaultOf } from '@Storage/openFaults';
import type { AppServices } from '@Stores/services';
import { startSession, useSessionStore, watchSession } from '@Stores/session';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useCallback, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashBoundary } from './CrashBoundary';
import { Navigator } from './Navigator';

void SplashScreen.preventAutoHideAsync();

type Outcome = 'open' | OpenFault;

function Session() {
  const count = useSessionStore((session) => session.count);
  useEffect(watchSession, []);
  return <Navigator key={count} />;
}

function Started({ outcome, onRetry }: { outcome: Outcome; onRetry(): void }) {
  if (outcome !== 'open') return <Fault kind={outcome} onRetry={onRetry} />;
  return (
    <CrashBoundary fallback={<Fault kind="crashed" onRetry={onRetry} />}>
      <Session />
    </CrashBoundary>
  );
}

/** The whole app, on the services that it is handed. */
export function Root({ services }: { services: AppServices }) {
  const [fontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...ICON_FONT });
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const ready = outcome !== null && (fontsLoaded || fontError !== null);

  const start = useCallback(() => {
    setOutcome(null);
    startSession(services).then(
      () => setOutcome('open'),
      (error) => setOutcome(openFaultOf(error)),
    );
  }, [services]);

  useEffect(start, [start]);

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <Themed>
          <ToastHost />
          {ready && <Started outcome={outcome} onRetry={() => startOver(start)} />}
        </Themed>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
