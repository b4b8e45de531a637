import { router } from 'expo-router';
import { View } from 'react-native';

import { CatalogImage } from '@/components/catalog/catalog-image';
import { GoldIcon } from '@/components/ui/gold-icon';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { ScreenLink } from '@/lib/assistant/chat-state';
import { radii, sizes, spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/use-theme';

import { useLinkTarget } from './use-link-target';

const TAB_SCREENS: ScreenLink['screen'][] = ['tours', 'map'];

export function LinkCard({ link }: { link: ScreenLink }) {
  const styles = useStyles();
  const target = useLinkTarget(link);
  if (!target) return null;

  const { title, details, href } = target;
  // Pushing a tab would stack a second copy of the tabs.
  const isTab = TAB_SCREENS.includes(link.screen);
  return (
    <Touchable
      aria-label={`${title}, ${details}`}
      style={styles.card}
      onPress={() => (isTab ? router.dismissTo(href) : router.push(href))}
    >
      {'image' in target ? (
        <CatalogImage image={target.image} size="thumbnail" isDecorative style={styles.image} />
      ) : (
        <GoldIcon name={target.icon} size={sizes.touchTarget} borderRadius={radii.md} />
      )}
      <View style={styles.texts}>
        <Text variant="smallLabel" numberOfLines={3}>
          {title}
        </Text>
        <Text variant="caption" tone="secondaryText" numberOfLines={2}>
          {details}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} tone="accent" />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: colors.selected,
  },
  image: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.md },
  texts: { flex: 1, gap: spacing.xxs },
}));
