import { View, type ViewProps } from 'react-native';

import { radii, spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/use-theme';

type Props = ViewProps & { isHighlighted?: boolean };

export function Card({ isHighlighted, style, ...props }: Props) {
  const styles = useCardStyles();
  return (
    <View
      style={[styles.surface, styles.content, isHighlighted && styles.highlighted, style]}
      {...props}
    />
  );
}

/** For touchable cards, which need the same surface. */
export const useCardStyles = createStylesHook((colors) => ({
  surface: {
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  content: { padding: spacing.lg, gap: spacing.sm },
  highlighted: { borderColor: colors.accentBorder },
}));
