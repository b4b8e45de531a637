export type ColorScheme = 'dark' | 'light';

/** The same in both schemes. */
export const brandColors = {
  gold: '#e1a566',
  onGold: '#1a1208',
  goldGradient: ['#b87d3c', '#e1a566', '#ecc98a'],
  burgundy: '#8a1e3f',
  white: '#ffffff',
  black: '#000000',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  /** From clear to the dark background, behind text that lies on a picture. */
  pictureScrim: ['rgba(12, 10, 9, 0)', 'rgba(12, 10, 9, 0.78)', 'rgba(12, 10, 9, 0.94)'],
  /** In place of a hero picture that staff have not added. */
  heroGradient: ['#8a5a1e', '#3a2614', '#16120f'],
  confetti: ['#e1a566', '#ecc98a', '#e5675b', '#5bb8a6', '#7c9ce8'],
} as const;

const darkColors = {
  background: '#0c0a09',
  clearBackground: 'rgba(12, 10, 9, 0)',
  surface: '#1c1917',
  selected: '#292524',
  /** Over pictures, and where Android has no blur. */
  glass: 'rgba(28, 25, 23, 0.94)',
  blurTint: 'rgba(28, 25, 23, 0.78)',
  text: '#ffffff',
  secondaryText: '#b3ada9',
  accent: '#e1a566',
  error: '#f98b82',
  success: '#6fd39b',
  border: 'rgba(255, 255, 255, 0.14)',
  accentBorder: 'rgba(225, 165, 102, 0.5)',
  track: 'rgba(255, 255, 255, 0.18)',
};

const lightColors: Colors = {
  background: '#ffffff',
  clearBackground: 'rgba(255, 255, 255, 0)',
  surface: '#f5f0ea',
  selected: '#ede4d8',
  glass: 'rgba(245, 240, 234, 0.97)',
  blurTint: 'rgba(245, 240, 234, 0.86)',
  text: '#1a1208',
  secondaryText: '#65584c',
  accent: '#8a5a1e',
  error: '#b91c1c',
  success: '#17703f',
  border: 'rgba(26, 18, 8, 0.14)',
  accentBorder: 'rgba(138, 90, 30, 0.5)',
  track: 'rgba(26, 18, 8, 0.14)',
};

export type Colors = typeof darkColors;

export const colorsByScheme: Record<ColorScheme, Colors> = { dark: darkColors, light: lightColors };
