import { router } from 'expo-router';

import { ThumbnailRow } from '@/components/catalog/thumbnail-row';
import { useNowMs } from '@/hooks/use-app-status';
import { useCatalog } from '@/hooks/use-catalog';
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen';
import { commonStrings } from '@/i18n/common';
import { listingStrings } from '@/i18n/listings';
import { joinDetails } from '@/lib/format/format-quantities';
import { hasEventStarted } from '@/lib/listings/listings';
import type { MuseumEvent } from '@/types/catalog';

import { describeEventTimes } from './listing-text';

const IMAGE_SIDES = { regular: 84, narrow: 64 };

/** Shows the times alone, so it belongs under a heading that names the day. */
export function EventRow({ event }: { event: MuseumEvent }) {
  const { museum, pinsById } = useCatalog();
  const hasStarted = hasEventStarted(event, useNowMs());
  const pin = pinsById.get(event.locationPinId);
  return (
    <ThumbnailRow
      image={event}
      imageSide={useIsNarrowScreen() ? IMAGE_SIDES.narrow : IMAGE_SIDES.regular}
      trailing={false}
      eyebrow={joinDetails(hasStarted && listingStrings.onNow, describeEventTimes(event, museum))}
      title={event.title}
      details={pin ? joinDetails(pin.name, commonStrings.floor(pin.level)) : ''}
      onPress={() => router.push(`/event/${event.id}`)}
    />
  );
}
