import type { ComponentProps, ComponentType } from 'react';

import { SyncStatus } from '@/components/catalog/sync-status';
import { NotFoundScreen } from '@/components/navigation/not-found-screen';
import { ScrollScreen } from '@/components/navigation/screen';
import { ListGroup } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { useCatalog } from '@/hooks/use-catalog';
import { useMapContent } from '@/hooks/use-map-content';
import { locationStrings } from '@/i18n/map';
import { listAlternativeFacilities, listFloorNeighbors } from '@/lib/map/locations';
import type { MapFeature } from '@/lib/map/map-features';

import { FacilityRow, FeatureRow } from './feature-row';
import { LocationCard } from './location-card';
import { RoomContents } from './room-contents';
import { showOnMap } from './show-on-map';

/** What "Open" shows for a pin without a record of its own: a room, a venue, a toilet or a lift. */
export function LocationScreen({ pinId }: { pinId: string }) {
  const { mapFloors } = useCatalog();
  const features = useMapContent({ pinId })?.features ?? [];
  const feature = features.find(({ id }) => id === pinId);
  const floor = mapFloors.find(({ level }) => level === feature?.pin.level);
  if (!feature || !floor) return <NotFoundScreen />;

  return (
    <ScrollScreen isRefreshable title={feature.pin.name}>
      <LocationCard feature={feature} floor={floor} />
      <RoomContents pin={feature.pin} />
      {(feature.kind === 'toilet' || feature.kind === 'lift') && (
        <FeatureSection
          title={locationStrings.alternativesHeadings[feature.kind]}
          features={listAlternativeFacilities(feature, features)}
          Row={FacilityRow}
        />
      )}
      <FeatureSection
        title={locationStrings.neighborsHeading}
        features={listFloorNeighbors(feature, features)}
        Row={FeatureRow}
      />
      <SyncStatus />
    </ScrollScreen>
  );
}

type SectionProps = {
  title: string;
  features: MapFeature[];
  Row: ComponentType<ComponentProps<typeof FeatureRow>>;
};

function FeatureSection({ title, features, Row }: SectionProps) {
  if (features.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <ListGroup>
        {features.map((feature) => (
          <Row key={feature.id} feature={feature} onPress={() => showOnMap(feature.pin.id)} />
        ))}
      </ListGroup>
    </>
  );
}
