import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { brandColors, colorsByScheme, type ColorScheme } from './colors';
import { fontFamilies } from './typography';

export function buildPaperTheme(scheme: ColorScheme): MD3Theme {
  const baseTheme = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const colors = colorsByScheme[scheme];
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: fontFamilies.regular } }),
    colors: {
      ...baseTheme.colors,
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
      elevation: { ...baseTheme.colors.elevation, level3: colors.surface },
    },
  };
}
