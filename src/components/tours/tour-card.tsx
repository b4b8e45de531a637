import { router } from 'expo-router';

import { CoverCard } from '@/components/catalog/cover-card';
import { DownloadButton } from '@/components/downloads/download-button';
import { useDownloadStatus } from '@/components/downloads/use-download-status';
import { tourStrings } from '@/i18n/tours';
import { joinDetails } from '@/lib/format/format-quantities';
import type { TourContent } from '@/types/catalog';

export function TourCard({ content }: { content: TourContent }) {
  const { tour, stops } = content;
  const { statusText } = useDownloadStatus(content);
  return (
    <CoverCard
      image={tour}
      badge={tourStrings.audiences[tour.audience]}
      title={tour.title}
      details={joinDetails(
        tourStrings.duration(tour.durationMin),
        tourStrings.stopCount(stops.length),
        statusText,
      )}
      accessory={<DownloadButton content={content} />}
      onPress={() => router.push(`/tour/${tour.id}`)}
    />
  );
}
