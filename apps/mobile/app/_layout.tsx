import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Toast } from '@/components/feedback/Toast';
import { useStackOptions } from '@/hooks/useStackOptions';
import { usePreference } from '@/hooks/useStored';
import { useTheme } from '@/theme';

export { Crash as ErrorBoundary } from '@/components/feedback/Crash';

export default function RootLayout(): ReactNode {
  const onboardingDone = usePreference('onboardingDone');
  const { scheme } = useTheme();

  return (
    <GestureHandlerRootView>
      <StatusBar style={onboardingDone || scheme === 'dark' ? 'light' : 'dark'} />
      <Stack screenOptions={useStackOptions()}>
        <Stack.Protected guard={onboardingDone}>
          <Stack.Screen name="(player)" />
        </Stack.Protected>
        <Stack.Protected guard={!onboardingDone}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
      <Toast />
    </GestureHandlerRootView>
  );
}
