import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useCardStyles } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { homeStrings } from '@/i18n/home';
import { radii, sizes, spacing } from '@/theme/metrics';

/** Looks like a search field, and opens the screen that has the real one. */
export function SearchLink() {
  return (
    <Touchable
      aria-label={homeStrings.search}
      onPress={() => router.push('/search')}
      style={[useCardStyles().surface, styles.bar]}
    >
      <Icon name="search" size={20} tone="secondaryText" />
      <Text variant="small" tone="secondaryText" style={styles.text}>
        {homeStrings.search}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  text: { flex: 1 },
});
