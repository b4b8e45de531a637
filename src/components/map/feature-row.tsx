import { StyleSheet, View } from 'react-native';

import { describeWing } from '@/components/listings/listing-text';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useMuseumDate } from '@/hooks/use-app-status';
import { useCatalog } from '@/hooks/use-catalog';
import { commonStrings } from '@/i18n/common';
import { locationStrings } from '@/i18n/map';
import { joinDetails } from '@/lib/format/format-quantities';
import { isFacility, type MapFeature } from '@/lib/map/map-features';
import { spacing } from '@/theme/metrics';

import { getRoomName, summarizeFeature } from './feature-appearance';
import { FeatureSymbol } from './feature-symbol';

const SYMBOL_SIZE = 36;

type Props = { feature: MapFeature; onPress(): void };

/** For a list of one floor's features. It leads with the feature's name. */
export function FeatureRow({ feature, onPress }: Props) {
  const { museum } = useCatalog();
  const { title, eyebrow } = summarizeFeature(feature, useMuseumDate());
  const { wing } = feature.pin;
  const details = isFacility(feature)
    ? describeWing(wing, museum)
    : joinDetails(eyebrow, getRoomName(feature) ?? commonStrings.wing(wing));
  return <SymbolRow feature={feature} title={title} details={details} onPress={onPress} />;
}

/** For a list of one kind of facility. It says how far its floor is from `fromLevel`. */
export function FacilityRow({ feature, fromLevel, onPress }: Props & { fromLevel: number }) {
  const { name, level, wing } = feature.pin;
  const floor = useCatalog().mapFloors.find((candidate) => candidate.level === level);
  const title = commonStrings.floorAndWing(level, wing);
  // A lift is chosen for what its floor holds.
  const description = feature.kind === 'lift' ? floor?.name : name;
  const details = joinDetails(locationStrings.floorOffset(level - fromLevel), description);
  return <SymbolRow feature={feature} title={title} details={details} onPress={onPress} />;
}

function SymbolRow({
  feature,
  title,
  details,
  onPress,
}: Props & { title: string; details: string }) {
  return (
    <Touchable aria-label={`${title}, ${details}`} onPress={onPress} style={styles.row}>
      <FeatureSymbol feature={feature} size={SYMBOL_SIZE} />
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={3}>
          {title}
        </Text>
        <Text variant="small" tone="secondaryText">
          {details}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} tone="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
