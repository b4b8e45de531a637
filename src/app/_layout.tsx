import { Stack } from 'expo-router';
import { Platform } from 'react-native';

import { SessionExpiryRedirect } from '@/components/account/session-expiry-redirect';
import { CatalogGate } from '@/components/catalog/catalog-gate';
import { FloatingLayer } from '@/components/navigation/floating-layer';
import { ThemeRoot } from '@/components/navigation/theme-root';
import { AtEarCover } from '@/components/player/at-ear-cover';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/crash-screen';

// A deep link on a cold start gets the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };

// Screens are never native modals, which would cover the mini player, toasts and sheets.
export default function RootLayout() {
  return (
    <ThemeRoot>
      <CatalogGate>
        <Stack
          screenOptions={{
            headerShown: false,
            animation: Platform.OS === 'android' ? 'fade' : 'default',
          }}
        >
          <Stack.Screen name="(tabs)" />
          <Stack.Screen
            name="player"
            dangerouslySingular
            options={{ animation: 'slide_from_bottom', gestureEnabled: false }}
          />
        </Stack>
        <FloatingLayer />
        <SessionExpiryRedirect />
        <AtEarCover />
      </CatalogGate>
    </ThemeRoot>
  );
}
