import { router } from 'expo-router';
import { useMemo } from 'react';

import { ScanButton } from '@/components/artworks/scan-button';
import { ThumbnailRow } from '@/components/catalog/thumbnail-row';
import { describeEventStart } from '@/components/listings/listing-text';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { SectionHeader } from '@/components/ui/section-header';
import { useAvailableArtworks, useExclusiveWorks } from '@/hooks/use-artworks';
import { useCatalog } from '@/hooks/use-catalog';
import { useScheduledEvents } from '@/hooks/use-listings';
import { useTourActions } from '@/hooks/use-playback';
import { useToursOnShow } from '@/hooks/use-tours';
import { artworkStrings } from '@/i18n/artworks';
import { locationStrings } from '@/i18n/map';
import { playerStrings } from '@/i18n/player';
import { formatDuration, joinDetails } from '@/lib/format/format-quantities';
import { getRoomPinIds } from '@/lib/map/locations';
import type { MapPin } from '@/types/catalog';

// The screen is not virtualised, and a venue may have a year of events.
const MAX_ROW_COUNT = 20;

type SectionProps = { pinIds: Set<string> };

/** The events, tour stops and artworks in the room of `pin`. An empty section is omitted. */
export function RoomContents({ pin }: { pin: MapPin }) {
  const { mapPins } = useCatalog();
  const pinIds = useMemo(() => getRoomPinIds(pin, mapPins), [pin, mapPins]);
  return (
    <>
      <LockedWorkNotice pinIds={pinIds} />
      <RoomEvents pinIds={pinIds} />
      <RoomStops pinIds={pinIds} />
      <RoomArtworks pinIds={pinIds} />
    </>
  );
}

function LockedWorkNotice({ pinIds }: SectionProps) {
  const hasLockedWork = useExclusiveWorks()?.some(
    ({ artwork, isLocked }) => isLocked && pinIds.has(artwork.pinId ?? ''),
  );
  if (!hasLockedWork) return null;

  return (
    <Notice icon="sparkles-outline" message={locationStrings.lockedWork}>
      <ScanButton />
    </Notice>
  );
}

function RoomEvents({ pinIds }: SectionProps) {
  const { museum } = useCatalog();
  const events = useScheduledEvents().filter(({ locationPinId }) => pinIds.has(locationPinId));
  if (events.length === 0) return null;

  return (
    <>
      <SectionHeader title={locationStrings.eventsHeading} />
      {events.slice(0, MAX_ROW_COUNT).map((event) => (
        <ThumbnailRow
          key={event.id}
          image={event}
          title={event.title}
          details={describeEventStart(event, museum)}
          onPress={() => router.push(`/event/${event.id}`)}
        />
      ))}
    </>
  );
}

function RoomStops({ pinIds }: SectionProps) {
  const { openStop } = useTourActions();
  const tourStops = useToursOnShow().flatMap((content) =>
    content.stops.filter(({ pinId }) => pinIds.has(pinId ?? '')).map((stop) => ({ content, stop })),
  );
  if (tourStops.length === 0) return null;

  return (
    <>
      <SectionHeader title={locationStrings.stopsHeading} />
      {tourStops.map(({ content, stop }) => (
        <ThumbnailRow
          key={stop.id}
          image={stop}
          eyebrow={content.tour.title}
          title={stop.title}
          details={joinDetails(
            playerStrings.labelNumber(stop.labelNumber),
            formatDuration(stop.durationSec),
          )}
          trailing={<Icon name="play" size={20} tone="accent" />}
          onPress={() => openStop(content, stop.id)}
        />
      ))}
    </>
  );
}

function RoomArtworks({ pinIds }: SectionProps) {
  const availableArtworks = useAvailableArtworks();
  const artworks = useMemo(
    () => availableArtworks?.filter(({ pinId }) => pinIds.has(pinId ?? '')) ?? [],
    [availableArtworks, pinIds],
  );
  if (artworks.length === 0) return null;

  return (
    <>
      <SectionHeader title={locationStrings.artworksHeading} />
      {artworks.slice(0, MAX_ROW_COUNT).map((artwork) => (
        <ThumbnailRow
          key={artwork.id}
          image={artwork}
          title={artwork.title}
          details={artworkStrings.byline(artwork)}
          onPress={() => router.push(`/artwork/${artwork.id}`)}
        />
      ))}
    </>
  );
}
