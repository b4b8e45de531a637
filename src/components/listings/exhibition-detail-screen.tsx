import { router } from 'expo-router';
import { useMemo } from 'react';

import { ThumbnailRow } from '@/components/catalog/thumbnail-row';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { useMuseumDate } from '@/hooks/use-app-status';
import { useArtworkIndex } from '@/hooks/use-catalog';
import { useTourContent, useToursOnShow } from '@/hooks/use-tours';
import { listingStrings } from '@/i18n/listings';
import { tourStrings } from '@/i18n/tours';
import { joinDetails } from '@/lib/format/format-quantities';
import type { Exhibition } from '@/types/catalog';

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
      <ArtworksLink exhibitionId={exhibition.id} />
      <ExhibitionTours exhibitionId={exhibition.id} />
    </ListingDetail>
  );
}

function ArtworksLink({ exhibitionId }: { exhibitionId: string }) {
  const artworks = useArtworkIndex()?.artworks;
  const hasArtworks = useMemo(
    () => artworks?.some((artwork) => artwork.exhibitionId === exhibitionId && !artwork.exclusive),
    [artworks, exhibitionId],
  );
  if (!hasArtworks) return null;

  return (
    <ListGroup>
      <ListRow
        icon="images-outline"
        label={listingStrings.artworks}
        onPress={() => router.push({ pathname: '/search', params: { exhibitionId } })}
      />
    </ListGroup>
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
