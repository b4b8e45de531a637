import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { usePreference } from '@/hooks/use-preference';
import { useServices } from '@/hooks/use-services';
import { colorsByScheme, type ColorScheme } from '@/theme/colors';
import { buildPaperTheme } from '@/theme/paper-theme';
import { ColorSchemeContext } from '@/theme/use-theme';

/** Applies the visitor's appearance to our components, to Paper and to the navigators. */
export function ThemeRoot({ children }: { children: ReactNode }) {
  const [appearance] = usePreference('appearance');
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const paperTheme = useMemo(() => buildPaperTheme(scheme), [scheme]);
  const navigationTheme = useMemo(() => buildNavigationTheme(scheme), [scheme]);
  const { device } = useServices();
  useEffect(() => {
    device.setSystemColorScheme(appearance === 'system' ? 'auto' : appearance);
  }, [appearance, device]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colorsByScheme[scheme].background }}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ColorSchemeContext value={scheme}>
        <ThemeProvider value={navigationTheme}>
          <SafeAreaProvider>
            <PaperProvider theme={paperTheme}>{children}</PaperProvider>
          </SafeAreaProvider>
        </ThemeProvider>
      </ColorSchemeContext>
    </GestureHandlerRootView>
  );
}

function buildNavigationTheme(scheme: ColorScheme) {
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const { background } = colorsByScheme[scheme];
  return { ...baseTheme, colors: { ...baseTheme.colors, background, card: background } };
}
