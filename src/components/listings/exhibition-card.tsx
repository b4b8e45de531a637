import { router } from 'expo-router';

import { CoverCard } from '@/components/catalog/cover-card';
import { useMuseumDate } from '@/hooks/use-app-status';
import { commonStrings } from '@/i18n/common';
import { listingStrings } from '@/i18n/listings';
import { joinDetails } from '@/lib/format/format-quantities';
import type { Exhibition } from '@/types/catalog';

import { summarizeExhibitionDates } from './listing-text';

export function ExhibitionCard({ exhibition }: { exhibition: Exhibition }) {
  const today = useMuseumDate();
  return (
    <CoverCard
      image={exhibition}
      badge={listingStrings.exhibitionKinds[exhibition.kind]}
      title={exhibition.title}
      details={joinDetails(
        summarizeExhibitionDates(exhibition, today),
        commonStrings.floorAndWing(exhibition.floor, exhibition.wing),
      )}
      onPress={() => router.push(`/exhibition/${exhibition.id}`)}
    />
  );
}
