import { router } from 'expo-router';

import { ThumbnailRow } from '@/components/catalog/thumbnail-row';
import { useNowMs } from '@/hooks/use-app-status';
import { useCatalog } from '@/hooks/use-catalog';
import { commonStrings } from '@/i18n/common';
import { listingStrings } from '@/i18n/listings';
import { joinDetails } from '@/lib/format/format-quantities';
import { hasEventStarted } from '@/lib/listings/listings';
import type { MuseumEvent } from '@/types/catalog';

import { describeEventTimes } from './listing-text';

const IMAGE_SIDE = 84;

/** Shows the times alone, so it belongs under a heading that names the day. */
export function EventRow({ event }: { event: MuseumEvent }) {
  const { museum, pinsById } = useCatalog();
  const hasStarted = hasEventStarted(event, useNowMs());
  const pin = pinsById.get(event.locationPinId);
  return (
    <ThumbnailRow
      image={event}
      imageSide={IMAGE_SIDE}
      eyebrow={joinDetails(hasStarted && listingStrings.onNow, describeEventTimes(event, museum))}
      title={event.title}
      details={pin ? joinDetails(pin.name, commonStrings.floor(pin.level)) : ''}
      onPress={() => router.push(`/event/${event.id}`)}
    />
  );
}
