import '@/theme/global.css';
import '@/theme/covered-screens.css';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { AppProviders } from '@/components/shell/AppProviders';
import { useCurrentSession } from '@/hooks/useCurrentSession';
import { useStartup } from '@/hooks/useStartup';

export { Crashed as ErrorBoundary } from '@/components/shell/Crashed';

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactElement | null {
  const ready = useStartup();
  const signedIn = useCurrentSession() !== null;
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <AppProviders>
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Screen name="index" />
        <Stack.Protected guard={signedIn}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={!signedIn}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
      </Stack>
    </AppProviders>
  );
}
