import { ScrollView } from 'react-native';

import { SyncStatus } from '@/components/catalog/sync-status';
import { useScreenContentStyle } from '@/components/navigation/screen';
import { EmptyState } from '@/components/ui/empty-state';
import { ListGroup } from '@/components/ui/list-row';
import { mapStrings } from '@/i18n/map';
import type { MapFeature } from '@/lib/map/map-features';

import { FeatureRow } from './feature-row';
import type { MapSelection } from './use-map-selection';
import { WingFilter } from './wing-filter';

type Props = { selection: MapSelection; onSelect(feature: MapFeature): void };

/** The floor's pins as rows. A screen reader cannot reach MapLibre's markers on Android. */
export function FeatureList({ selection, onSelect }: Props) {
  const { wing, visibleFeatures, selectWing } = selection;
  return (
    <ScrollView contentContainerStyle={useScreenContentStyle()}>
      <WingFilter wing={wing} onSelect={selectWing} />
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
