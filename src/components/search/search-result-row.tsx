import { type Href, router } from 'expo-router';

import { ThumbnailRow } from '@/components/catalog/thumbnail-row';
import { describeEventStart, describeOpening } from '@/components/listings/listing-text';
import { useMuseumDate } from '@/hooks/use-app-status';
import { useCatalog } from '@/hooks/use-catalog';
import { artworkStrings } from '@/i18n/artworks';
import { commonStrings } from '@/i18n/common';
import { tourStrings } from '@/i18n/tours';
import type { CatalogIndex } from '@/lib/catalog/catalog-index';
import { joinDetails } from '@/lib/format/format-quantities';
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
          describeOpening(record, today),
          commonStrings.floorAndWing(record.floor, record.wing),
        ),
        href: `/exhibition/${record.id}`,
      };
    case 'event':
      return {
        title: record.title,
        details: joinDetails(
          describeEventStart(record, museum),
          pinsById.get(record.locationPinId)?.name,
        ),
        href: `/event/${record.id}`,
      };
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
