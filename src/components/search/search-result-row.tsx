import { type Href, router } from 'expo-router';

import { ThumbnailRow } from '@/components/catalog/thumbnail-row';
import { useMuseumDate } from '@/hooks/use-app-status';
import { useCatalog } from '@/hooks/use-catalog';
import { artworkStrings } from '@/i18n/artworks';
import { commonStrings } from '@/i18n/common';
import { searchStrings } from '@/i18n/search';
import { tourStrings } from '@/i18n/tours';
import { type CatalogIndex, getExhibitionPhase } from '@/lib/catalog/catalog-index';
import { joinDetails } from '@/lib/format/format-quantities';
import { formatDate, toWallClock } from '@/lib/museum-time/museum-clock';
import type { SearchRecord } from '@/lib/search/catalog-search';

export function SearchResultRow({ result, onOpen }: { result: SearchRecord; onOpen(): void }) {
  const { title, details, href } = describeResult(result, useCatalog(), useMuseumDate());
  return (
    <ThumbnailRow
      image={result.record}
      title={title}
      details={details}
      onPress={() => {
        onOpen();
        router.push(href);
      }}
    />
  );
}

function describeResult(
  { kind, record }: SearchRecord,
  { museum, pinsById }: CatalogIndex,
  today: string,
): { title: string; details: string; href: Href } {
  switch (kind) {
    case 'artwork':
      return {
        title: record.title,
        details: joinDetails(artworkStrings.byline(record), record.accessionNumber),
        href: `/artwork/${record.id}`,
      };
    case 'exhibition':
      return {
        title: record.title,
        details: joinDetails(
          getExhibitionPhase(record, today) === 'upcoming' &&
            searchStrings.opens(formatDate(record.startDate, 'd MMM yyyy')),
          commonStrings.floorAndWing(record.floor, record.wing),
        ),
        href: `/exhibition/${record.id}`,
      };
    case 'event': {
      const { date, time } = toWallClock(record.startsAt, museum);
      return {
        title: record.title,
        details: joinDetails(
          `${formatDate(date, 'EEE d MMM')}, ${time}`,
          pinsById.get(record.locationPinId)?.name,
        ),
        href: `/event/${record.id}`,
      };
    }
    case 'outlet': {
      const pin = pinsById.get(record.pinId);
      return {
        title: record.name,
        details: joinDetails(pin && commonStrings.floor(pin.level), record.hours),
        href: { pathname: '/dine-and-shop', params: { outletId: record.id } },
      };
    }
    case 'tour':
      return {
        title: record.title,
        details: joinDetails(
          tourStrings.duration(record.durationMin),
          tourStrings.stopCount(record.stopIds.length),
        ),
        href: `/tour/${record.id}`,
      };
  }
}
