import { router } from 'expo-router';

import { ThumbnailRow } from '@/components/catalog/thumbnail-row';
import { SectionHeader } from '@/components/ui/section-header';
import { useMuseumDate } from '@/hooks/use-app-status';
import { useTourContent, useToursOnShow } from '@/hooks/use-tours';
import { listingStrings } from '@/i18n/listings';
import { tourStrings } from '@/i18n/tours';
import { joinDetails } from '@/lib/format/format-quantities';
import type { Exhibition } from '@/types/catalog';

import { ExhibitionArtworks } from './exhibition-artworks';
import { ListingDetail } from './listing-detail';
import { describeExhibitionDates, describeOpening } from './listing-text';
import { StartTourButton } from './start-tour-button';

export function ExhibitionDetailScreen({ exhibition }: { exhibition: Exhibition }) {
  const today = useMuseumDate();
  const tourContent = useTourContent(exhibition.tourId);
  return (
    <ListingDetail
      listing={exhibition}
      eyebrow={joinDetails(
        listingStrings.exhibitionKinds[exhibition.kind],
        describeOpening(exhibition, today),
      )}
      schedule={{
        label: listingStrings.facts.dates,
        text: describeExhibitionDates(exhibition, today),
      }}
      pinId={exhibition.pinId}
      description={exhibition.summary}
      mainAction={tourContent && <StartTourButton content={tourContent} />}
    >
      <ExhibitionArtworks exhibitionId={exhibition.id} />
      <ExhibitionTours exhibitionId={exhibition.id} />
    </ListingDetail>
  );
}

function ExhibitionTours({ exhibitionId }: { exhibitionId: string }) {
  const contents = useToursOnShow().filter(({ tour }) => tour.exhibitionId === exhibitionId);
  if (contents.length === 0) return null;

  return (
    <>
      <SectionHeader title={listingStrings.toursHeading} />
      {contents.map(({ tour, stops }) => (
        <ThumbnailRow
          key={tour.id}
          image={tour}
          eyebrow={tourStrings.audiences[tour.audience]}
          title={tour.title}
          details={joinDetails(
            tourStrings.duration(tour.durationMin),
            tourStrings.stopCount(stops.length),
          )}
          onPress={() => router.push(`/tour/${tour.id}`)}
        />
      ))}
    </>
  );
}
