import { SyncStatus } from '@/components/catalog/sync-status';
import { UnpublishedState } from '@/components/listings/unpublished-state';
import { NotFoundScreen } from '@/components/navigation/not-found-screen';
import { ScrollScreen } from '@/components/navigation/screen';
import { type MapTarget, useMapContent } from '@/hooks/use-map-content';
import { commonStrings } from '@/i18n/common';
import { mapStrings } from '@/i18n/map';
import type { MapContent } from '@/lib/map/map-features';

import { FloorScreen } from './floor-screen';
import { useMapSelection } from './use-map-selection';

/** Shows the whole museum, or opens on the pin or the tour that `target` names. */
export function MapScreen({ target = {} }: { target?: MapTarget }) {
  const content = useMapContent(target);
  if (!content) return <NotFoundScreen />;
  // A link may change the target of a mounted screen, which must then start again.
  return <MuseumMap key={[target.pinId, target.tourId, target.stopId].join()} content={content} />;
}

function MuseumMap({ content }: { content: MapContent }) {
  const selection = useMapSelection(content);
  if (selection.floor) {
    return (
      <FloorScreen floor={selection.floor} features={content.features} selection={selection} />
    );
  }
  return (
    <ScrollScreen isRefreshable title={commonStrings.tabs.map}>
      <UnpublishedState icon="map-outline" {...mapStrings.noFloors} />
      <SyncStatus />
    </ScrollScreen>
  );
}
