import { router } from 'expo-router';

import { CoverCarousel } from '@/components/catalog/cover-carousel';
import { SyncStatus } from '@/components/catalog/sync-status';
import { HeroScreen } from '@/components/navigation/hero-screen';
import { ContinueCard } from '@/components/tours/continue-card';
import { TourCard } from '@/components/tours/tour-card';
import { Badge } from '@/components/ui/badge';
import { SectionHeader } from '@/components/ui/section-header';
import { useCatalog } from '@/hooks/use-catalog';
import { useToursOnShow } from '@/hooks/use-tours';
import { commonStrings } from '@/i18n/common';
import { homeStrings } from '@/i18n/home';

import { OpeningHours } from './opening-hours';

export function HomeScreen() {
  const { museum } = useCatalog();
  const tours = useToursOnShow();
  return (
    <HeroScreen
      image={museum}
      leading={<Badge label={museum.name} variant="eyebrow" />}
      caption={<OpeningHours />}
    >
      <ContinueCard />
      {tours.length > 0 && (
        <>
          <SectionHeader
            title={homeStrings.toursHeading}
            action={{ label: commonStrings.seeAll, onPress: () => router.navigate('/tours') }}
          />
          <CoverCarousel>
            {tours.map((content) => (
              <TourCard key={content.tour.id} content={content} />
            ))}
          </CoverCarousel>
        </>
      )}
      <SyncStatus />
    </HeroScreen>
  );
}
