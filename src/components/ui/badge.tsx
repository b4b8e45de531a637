import { View } from 'react-native';

import { radii, spacing } from '@/theme/metrics';
import type { TextVariant } from '@/theme/typography';
import { createStylesHook } from '@/theme/use-theme';

import { Text } from './text';

export function Badge({
  label,
  variant = 'captionLabel',
}: {
  label: string;
  variant?: TextVariant;
}) {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <Text variant={variant} tone="accent">
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  badge: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs + 1,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.glass,
  },
}));
