import { useMuseumDate, useNowMs } from '@/hooks/use-app-status';
import { useCatalog } from '@/hooks/use-catalog';
import { listingStrings } from '@/i18n/listings';
import { joinDetails } from '@/lib/format/format-quantities';
import { hasEventStarted } from '@/lib/listings/listings';
import type { MuseumEvent } from '@/types/catalog';

import { ListingDetail } from './listing-detail';
import { describeEventSchedule } from './listing-text';

export function EventDetailScreen({ event }: { event: MuseumEvent }) {
  const { museum } = useCatalog();
  const today = useMuseumDate();
  const hasStarted = hasEventStarted(event, useNowMs());
  return (
    <ListingDetail
      listing={event}
      eyebrow={joinDetails(listingStrings.event, hasStarted && listingStrings.onNow)}
      schedule={{
        label: listingStrings.facts.time,
        ...describeEventSchedule(event, museum, today),
      }}
      pinId={event.locationPinId}
      description={event.description}
    />
  );
}
