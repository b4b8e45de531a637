import { router } from 'expo-router';

import { CoverCarousel } from '@/components/catalog/cover-carousel';
import { KidsFinishScreen } from '@/components/kids/kids-finish-screen';
import { HeroScreen } from '@/components/navigation/hero-screen';
import { Button } from '@/components/ui/button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { useTourActions } from '@/hooks/use-playback';
import { useTourProgress, useToursOnShow } from '@/hooks/use-tours';
import { commonStrings } from '@/i18n/common';
import { finishStrings } from '@/i18n/tours';
import type { TourContent } from '@/types/catalog';

import { StopList } from './stop-list';
import { TourCard } from './tour-card';

export function TourFinishScreen({ content }: { content: TourContent }) {
  const { tour, stops } = content;
  const { heardStopIds } = useTourProgress(tour.id);
  const { replaceWithStop } = useTourActions();
  const missedStops = stops.filter((stop) => !heardStopIds.includes(stop.id));
  const heardCount = stops.length - missedStops.length;
  const otherTours = useToursOnShow().filter((other) => other.tour.id !== tour.id);
  if (tour.audience === 'child') return <KidsFinishScreen content={content} />;

  return (
    <HeroScreen
      image={tour}
      title={tour.title}
      caption={
        <>
          <Text variant="eyebrow" tone="accent">
            {missedStops.length === 0 ? finishStrings.eyebrow : finishStrings.partialEyebrow}
          </Text>
          <Text role="heading" variant="heading">
            {tour.title}
          </Text>
          <Text>{finishStrings.summary(heardCount, stops.length)}</Text>
          <ProgressBar fraction={heardCount / stops.length} />
        </>
      }
    >
      <Button label={commonStrings.done} onPress={() => router.dismissTo('/tours')} />
      {missedStops.length > 0 && <SectionHeader title={finishStrings.missedHeading} />}
      <StopList
        content={{ tour, stops: missedStops }}
        onSelect={(stopId) => replaceWithStop(content, stopId)}
      />
      {otherTours.length > 0 && <SectionHeader title={finishStrings.nextHeading} />}
      <CoverCarousel>
        {otherTours.map((other) => (
          <TourCard key={other.tour.id} content={other} />
        ))}
      </CoverCarousel>
    </HeroScreen>
  );
}
