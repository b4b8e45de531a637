import type { Href } from 'expo-router';

import type { IconName } from '@/components/ui/icon';
import { useMuseumDate, useNowMs } from '@/hooks/use-app-status';
import { useArtworkIndex, useCatalog } from '@/hooks/use-catalog';
import { assistantStrings } from '@/i18n/assistant';
import { commonStrings } from '@/i18n/common';
import { tourStrings } from '@/i18n/tours';
import type { ScreenLink } from '@/lib/assistant/chat-state';
import { getExhibitionPhase, isTourOnShow } from '@/lib/catalog/catalog-index';
import { joinDetails } from '@/lib/format/format-quantities';
import { hasEventEnded } from '@/lib/listings/listings';
import { formatDate, toWallClock } from '@/lib/museum-time/museum-clock';
import type { ImageFields } from '@/types/catalog';

export type LinkTarget = { title: string; details: string; href: Href } & (
  { image: ImageFields } | { icon: IconName }
);

const { links } = assistantStrings;
const LIST_TARGETS = {
  whatsOn: { ...links.whatsOn, href: '/whats-on', icon: 'calendar-outline' },
  tours: { ...links.tours, href: '/tours', icon: 'headset-outline' },
  dineAndShop: { ...links.dineAndShop, href: '/dine-and-shop', icon: 'restaurant-outline' },
  map: { ...links.map, href: '/map', icon: 'map-outline' },
  search: { ...links.search, href: '/search', icon: 'search-outline' },
} satisfies Record<string, LinkTarget>;

/** Undefined if the link's record is absent, has ended or is app-only: history outlives content. */
export function useLinkTarget(link: ScreenLink): LinkTarget | undefined {
  const catalog = useCatalog();
  const artworkIndex = useArtworkIndex();
  const today = useMuseumDate();
  const nowMs = useNowMs();
  const id = link.id ?? '';

  switch (link.screen) {
    case 'exhibition': {
      const exhibition = catalog.exhibitionsById.get(id);
      if (!exhibition || getExhibitionPhase(exhibition, today) === 'ended') return undefined;
      const details = joinDetails(links.exhibition, commonStrings.floor(exhibition.floor));
      return { title: exhibition.title, details, image: exhibition, href: `/exhibition/${id}` };
    }
    case 'event': {
      const event = catalog.eventsById.get(id);
      if (!event || hasEventEnded(event, nowMs)) return undefined;
      const { date, time } = toWallClock(event.startsAt, catalog.museum);
      const details = joinDetails(formatDate(date, 'EEE d MMM'), time);
      return { title: event.title, details, image: event, href: `/event/${id}` };
    }
    case 'artwork': {
      const artwork = artworkIndex?.artworksById.get(id);
      if (!artwork || artwork.exclusive) return undefined;
      const details = artwork.artist || links.artwork;
      return { title: artwork.title, details, image: artwork, href: `/artwork/${id}` };
    }
    case 'tour': {
      const tour = catalog.toursById.get(id);
      if (!tour || !isTourOnShow(catalog, tour, today)) return undefined;
      const stopCount = tourStrings.stopCount(tour.stopIds.length);
      const details = joinDetails(tourStrings.categories[tour.category], stopCount);
      return { title: tour.title, details, image: tour, href: `/tour/${id}` };
    }
    case 'pin': {
      const pin = catalog.pinsById.get(id);
      if (!pin) return undefined;
      const outlet = catalog.outletsById.get(pin.refId ?? '');
      return {
        title: outlet?.name ?? pin.name,
        details: commonStrings.floorAndWing(pin.level, pin.wing),
        href: { pathname: '/locate', params: { pinId: id } },
        ...(outlet ? { image: outlet } : { icon: 'location-outline' }),
      };
    }
    default:
      return LIST_TARGETS[link.screen];
  }
}
