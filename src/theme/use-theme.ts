import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { type Colors, colorsByScheme, type ColorScheme } from './colors';

/** Set it to "dark" around content that lies on a picture, whatever the visitor chose. */
export const ColorSchemeContext = createContext<ColorScheme>('dark');

export function useTheme(): { scheme: ColorScheme; colors: Colors } {
  const scheme = use(ColorSchemeContext);
  return { scheme, colors: colorsByScheme[scheme] };
}

type Styles = Parameters<typeof StyleSheet.create>[0];

/** Returns a hook that gives the styles of the current scheme. */
export function createStylesHook<Sheet extends Styles>(
  buildStyles: (colors: Colors) => Sheet,
): () => Sheet {
  const stylesByScheme = {
    dark: StyleSheet.create(buildStyles(colorsByScheme.dark)),
    light: StyleSheet.create(buildStyles(colorsByScheme.light)),
  };
  return function useStyles() {
    return stylesByScheme[use(ColorSchemeContext)];
  };
}
