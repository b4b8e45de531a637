import { type Href, router } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useCardStyles } from '@/components/ui/card';
import { GoldIcon } from '@/components/ui/gold-icon';
import type { IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen';
import { commonStrings } from '@/i18n/common';
import { homeStrings } from '@/i18n/home';
import { listingStrings } from '@/i18n/listings';
import { radii, spacing } from '@/theme/metrics';

const ICON_SIZES = { regular: 36, narrow: 28 };
// Below this width, measured in unscaled text, a title no longer fits beside its icon.
const MIN_WIDTH_FOR_INLINE_ICON = 320;

type Props = { tourCount: number; floorCount: number; todayEventCount: number };

export function HomeTiles({ tourCount, floorCount, todayEventCount }: Props) {
  const { tabs } = commonStrings;
  const { tiles } = homeStrings;
  return (
    <View style={styles.grid}>
      <Tile icon="headset" title={tabs.tours} hint={tiles.tours(tourCount)} href="/tours" />
      <Tile icon="map" title={tabs.map} hint={tiles.map(floorCount)} href="/map" />
      <Tile icon="scan" title={tabs.scan} hint={tiles.scan} href="/scan" />
      <Tile
        icon="calendar"
        title={listingStrings.title}
        hint={tiles.whatsOn(todayEventCount)}
        href="/whats-on"
      />
    </View>
  );
}

type TileProps = { icon: IconName; title: string; hint: string; href: Href };

function Tile({ icon, title, hint, href }: TileProps) {
  const cardStyles = useCardStyles();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrowScreen();
  const isIconInline = width / fontScale >= MIN_WIDTH_FOR_INLINE_ICON;
  return (
    <Touchable
      aria-label={`${title}, ${hint}`}
      onPress={() => router.navigate(href)}
      style={[
        cardStyles.surface,
        cardStyles.highlighted,
        styles.tile,
        isIconInline && styles.row,
        isNarrow && styles.narrow,
      ]}
    >
      <GoldIcon
        name={icon}
        size={isNarrow ? ICON_SIZES.narrow : ICON_SIZES.regular}
        borderRadius={isNarrow ? radii.sm : radii.md}
      />
      <View style={styles.texts}>
        <Text variant={isNarrow ? 'smallLabel' : 'label'}>{title}</Text>
        <Text variant="caption" tone="accent">
          {hint}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    gap: spacing.sm + spacing.xxs,
    padding: spacing.md,
    borderRadius: radii.xl,
  },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.lg },
  narrow: { gap: spacing.sm, paddingVertical: spacing.md, paddingRight: spacing.sm },
  texts: { flexShrink: 1 },
});
