import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';

import { brandColors, colorsByScheme, type ColorScheme } from './colors';
import { fontFamilies } from './typography';

// Importing MD3DarkTheme would bundle all of Paper, because its Babel plugin has no entry for it.
export function buildPaperTheme(scheme: ColorScheme): MD3Theme {
  const colors = colorsByScheme[scheme];
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    fonts: configureFonts({ config: { fontFamily: fontFamilies.regular } }),
    colors: {
      ...DefaultTheme.colors,
      primary: colors.accent,
      onPrimary: colors.background,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.selected,
      onSurfaceVariant: colors.secondaryText,
      outline: colors.border,
      outlineVariant: colors.border,
      error: colors.error,
      backdrop: brandColors.backdrop,
      elevation: { ...DefaultTheme.colors.elevation, level3: colors.surface },
    },
  };
}
