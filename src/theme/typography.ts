import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium';
import { Roboto_700Bold } from '@expo-google-fonts/roboto/700Bold';
import type { TextStyle } from 'react-native';

// One by one: the package's index would bundle all 18 faces.
export const fontAssets = { Roboto_400Regular, Roboto_500Medium, Roboto_700Bold };

export const fontFamilies = {
  regular: 'Roboto_400Regular',
  medium: 'Roboto_500Medium',
  bold: 'Roboto_700Bold',
} as const;

export const textVariants = {
  display: { fontFamily: fontFamilies.bold, fontSize: 48, lineHeight: 56 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 28 },
  subtitle: { fontFamily: fontFamilies.bold, fontSize: 18, lineHeight: 24 },
  button: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fontFamilies.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 25 },
  smallLabel: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  captionLabel: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  eyebrow: {
    fontFamily: fontFamilies.bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;
