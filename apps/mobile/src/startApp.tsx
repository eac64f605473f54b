import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { NotoSerif_700Bold } from '@expo-google-fonts/noto-serif/700Bold';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';

import { PlayerChoices } from '@/providers/PlayerChoices';
import { RuntimeContext } from '@/providers/RuntimeContext';
import type { Services } from '@/services/Services';
import { createRuntime, type Runtime } from '@/store/createRuntime';

const routes = require.context('../app');

const loadFonts = (): Promise<void> =>
  loadAsync({
    NotoSerif_700Bold,
    PlusJakartaSans_500Medium,
    PlusJakartaSans_700Bold,
    ...MaterialCommunityIcons.font,
  });

function App({ runtime }: { runtime: Runtime }): ReactNode {
  const [isReady, setReady] = useState(false);

  useEffect(() => {
    void Promise.allSettled([runtime.ready, loadFonts()]).then(() => setReady(true));
    void runtime.catchUp();
  }, [runtime]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <RuntimeContext value={runtime}>
      <PlayerChoices>
        <ExpoRoot context={routes} />
      </PlayerChoices>
    </RuntimeContext>
  );
}

/** Every entry point calls this, each with its own services. */
export function startApp(services: Services): Runtime {
  void SplashScreen.preventAutoHideAsync();
  const runtime = createRuntime(services);
  registerRootComponent(() => <App runtime={runtime} />);
  return runtime;
}
