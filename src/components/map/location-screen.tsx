import type { ReactNode } from 'react';

import { SyncStatus } from '@/components/catalog/sync-status';
import { NotFoundScreen } from '@/components/navigation/not-found-screen';
import { ScrollScreen } from '@/components/navigation/screen';
import { ListGroup } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { useCatalog } from '@/hooks/use-catalog';
import { useMapContent } from '@/hooks/use-map-content';
import { locationStrings } from '@/i18n/map';
import { listAlternativeFacilities, listFloorNeighbors } from '@/lib/map/locations';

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
        <RowSection title={locationStrings.alternativesHeadings[feature.kind]}>
          {listAlternativeFacilities(feature, features).map((other) => (
            <FacilityRow
              key={other.id}
              feature={other}
              fromLevel={floor.level}
              onPress={() => showOnMap(other.pin.id)}
            />
          ))}
        </RowSection>
      )}
      <RowSection title={locationStrings.neighborsHeading}>
        {listFloorNeighbors(feature, features).map((other) => (
          <FeatureRow key={other.id} feature={other} onPress={() => showOnMap(other.pin.id)} />
        ))}
      </RowSection>
      <SyncStatus />
    </ScrollScreen>
  );
}

function RowSection({ title, children }: { title: string; children: ReactNode[] }) {
  if (children.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <ListGroup>{children}</ListGroup>
    </>
  );
}
