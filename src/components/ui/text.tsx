import type { ComponentProps } from 'react';
import { Text as PaperText } from 'react-native-paper';

import { brandColors } from '@/theme/colors';
import { type TextVariant, textVariants } from '@/theme/typography';
import { useTheme } from '@/theme/use-theme';

export type Tone = 'text' | 'secondaryText' | 'accent' | 'error' | 'success' | 'onGold';

export function useToneColor(tone: Tone): string {
  const { colors } = useTheme();
  return tone === 'onGold' ? brandColors.onGold : colors[tone];
}

type Props = Omit<ComponentProps<typeof PaperText>, 'variant'> & {
  variant?: TextVariant;
  tone?: Tone;
  isCentered?: boolean;
};

export function Text({ variant = 'body', tone = 'text', isCentered, style, ...props }: Props) {
  const color = useToneColor(tone);
  return (
    <PaperText
      style={[textVariants[variant], { color }, isCentered && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
