import { StyleSheet } from 'react-native';

import { useCardStyles } from '@/components/ui/card';
import { ChipRow } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useMuseumDate } from '@/hooks/use-app-status';
import { mapStrings } from '@/i18n/map';
import type { MapFeature } from '@/lib/map/map-features';
import { radii, sizes, spacing } from '@/theme/metrics';

import { summarizeFeature } from './feature-appearance';
import { FeatureSymbol } from './feature-symbol';

const SYMBOL_SIZE = 30;
const MAX_WIDTH = 260;

type Props = { features: MapFeature[]; onSelect(feature: MapFeature): void };

/** Names the pins on the plan, as a legend whose entries can be pressed. */
export function FeatureShortcuts({ features, onSelect }: Props) {
  const today = useMuseumDate();
  const cardStyles = useCardStyles();
  return (
    <ChipRow role="group" label={mapStrings.shortcutsLabel}>
      {features.map((feature) => {
        const { title, eyebrow } = summarizeFeature(feature, today);
        return (
          <Touchable
            key={feature.id}
            aria-label={`${eyebrow}, ${title}`}
            onPress={() => onSelect(feature)}
            style={[cardStyles.surface, styles.shortcut]}
          >
            <FeatureSymbol feature={feature} size={SYMBOL_SIZE} />
            <Text variant="smallLabel" numberOfLines={1} style={styles.title}>
              {title}
            </Text>
          </Touchable>
        );
      })}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    minHeight: sizes.touchTarget,
    maxWidth: MAX_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.sm - spacing.xxs,
    paddingRight: spacing.lg,
    borderRadius: radii.pill,
  },
  title: { flexShrink: 1 },
});
