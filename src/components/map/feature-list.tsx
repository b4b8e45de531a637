import { ScrollView, StyleSheet, View } from 'react-native';

import { SyncStatus } from '@/components/catalog/sync-status';
import { describeWing } from '@/components/listings/listing-text';
import { useScreenContentStyle } from '@/components/navigation/screen';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useMuseumDate } from '@/hooks/use-app-status';
import { useCatalog } from '@/hooks/use-catalog';
import { mapStrings } from '@/i18n/map';
import { joinDetails } from '@/lib/format/format-quantities';
import { isFacility, type MapFeature } from '@/lib/map/map-features';
import { spacing } from '@/theme/metrics';

import { getRoomName, summarizeFeature } from './feature-appearance';
import { FeatureSymbol } from './feature-symbol';
import type { MapSelection } from './use-map-selection';
import { WingFilter } from './wing-filter';

const SYMBOL_SIZE = 36;

type Props = { selection: MapSelection; onSelect(feature: MapFeature): void };

/** The floor's pins as rows. A screen reader cannot reach MapLibre's markers on Android. */
export function FeatureList({ selection, onSelect }: Props) {
  const { floor, wing, visibleFeatures, selectWing } = selection;
  return (
    <ScrollView contentContainerStyle={useScreenContentStyle()}>
      <WingFilter wing={wing} onSelect={selectWing} />
      {floor?.name ? <SectionHeader title={floor.name} /> : null}
      {visibleFeatures.length === 0 ? (
        <EmptyState icon="location-outline" {...mapStrings.noFeatures} />
      ) : (
        <ListGroup>
          {visibleFeatures.map((feature) => (
            <FeatureRow key={feature.id} feature={feature} onPress={() => onSelect(feature)} />
          ))}
        </ListGroup>
      )}
      <SyncStatus />
    </ScrollView>
  );
}

function FeatureRow({ feature, onPress }: { feature: MapFeature; onPress(): void }) {
  const { museum } = useCatalog();
  const { title, eyebrow } = summarizeFeature(feature, useMuseumDate());
  const details = joinDetails(
    !isFacility(feature) && eyebrow,
    getRoomName(feature),
    describeWing(feature.pin.wing, museum),
  );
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
