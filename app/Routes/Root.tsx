import { ICON_FONT } from '@Components/Icon';
import { ToastHost } from '@Components/ToastHost';
import { FONT_FILES } from '@Components/typography';
import { Themed } from '@Contexts/ThemeContext';
import type { AppServices } from '@Stores/services';
import { startSession, useSessionStore, watchSession } from '@Stores/session';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Navigator } from './Navigator';

void SplashScreen.preventAutoHideAsync();

function Session() {
  const count = useSessionStore((session) => session.count);
  useEffect(watchSession, []);
  return <Navigator key={count} />;
}

/** The whole app, on the services that it is handed. */
export function Root({ services }: { services: AppServices }) {
  const [fontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...ICON_FONT });
  const [started, setStarted] = useState(false);
  const ready = started && (fontsLoaded || fontError !== null);

  useEffect(() => {
    void startSession(services).then(() => setStarted(true));
  }, [services]);

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <Themed>
          {ready && <Session />}
          <ToastHost />
        </Themed>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
