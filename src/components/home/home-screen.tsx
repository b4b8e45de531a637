import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';

import { CoverCarousel } from '@/components/catalog/cover-carousel';
import { SyncStatus } from '@/components/catalog/sync-status';
import { EventRow } from '@/components/listings/event-row';
import { ExhibitionCard } from '@/components/listings/exhibition-card';
import { HeroScreen } from '@/components/navigation/hero-screen';
import { OutletRow } from '@/components/outlets/outlet-row';
import { ContinueCard } from '@/components/tours/continue-card';
import { TourCard } from '@/components/tours/tour-card';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { SectionHeader } from '@/components/ui/section-header';
import { useMuseumDate } from '@/hooks/use-app-status';
import { useCatalog } from '@/hooks/use-catalog';
import { useScheduledEvents } from '@/hooks/use-listings';
import { useSyncAction } from '@/hooks/use-sync-action';
import { useToursOnShow } from '@/hooks/use-tours';
import { commonStrings } from '@/i18n/common';
import { homeStrings } from '@/i18n/home';
import { listingStrings, outletStrings } from '@/i18n/listings';
import { getEventDates, listFeaturedExhibitions } from '@/lib/listings/listings';

import { HomeCaption } from './home-caption';
import { HomeTiles } from './home-tiles';
import { SearchLink } from './search-link';
import { WeekHoursCard } from './week-hours-card';

const MAX_ROW_COUNT = 3;

export function HomeScreen() {
  const catalog = useCatalog();
  const { museum, outlets, mapFloors } = catalog;
  const today = useMuseumDate();
  const tours = useToursOnShow();
  const featuredExhibitions = listFeaturedExhibitions(catalog, today);
  const todayEvents = useScheduledEvents().filter(
    (event) => getEventDates(event, museum).startDate <= today,
  );
  const hasSections = [featuredExhibitions, todayEvents, tours, outlets].some(
    ({ length }) => length > 0,
  );

  return (
    <HeroScreen
      image={museum}
      leading={<Badge label={museum.name} variant="eyebrow" />}
      actions={
        <IconButton
          icon="chatbubble-ellipses-outline"
          variant="glass"
          label={homeStrings.assistant}
          onPress={() => router.push('/assistant')}
        />
      }
      caption={<HomeCaption />}
    >
      <SearchLink />
      <ContinueCard />
      <HomeTiles
        tourCount={tours.length}
        floorCount={mapFloors.length}
        todayEventCount={todayEvents.length}
      />
      {!hasSections && <UnpublishedNotice />}
      {featuredExhibitions.length > 0 && (
        <Section title={homeStrings.featuredHeading} href="/whats-on">
          <CoverCarousel>
            {featuredExhibitions.map((exhibition) => (
              <ExhibitionCard key={exhibition.id} exhibition={exhibition} />
            ))}
          </CoverCarousel>
        </Section>
      )}
      {todayEvents.length > 0 && (
        <Section title={homeStrings.eventsHeading} href="/whats-on?tab=events">
          {todayEvents.slice(0, MAX_ROW_COUNT).map((event) => (
            <EventRow key={event.id} event={event} />
          ))}
        </Section>
      )}
      {tours.length > 0 && (
        <Section title={homeStrings.toursHeading} href="/tours">
          <CoverCarousel>
            {tours.map((content) => (
              <TourCard key={content.tour.id} content={content} />
            ))}
          </CoverCarousel>
        </Section>
      )}
      {outlets.length > 0 && (
        <Section title={outletStrings.title} href="/dine-and-shop">
          {outlets.slice(0, MAX_ROW_COUNT).map((outlet) => (
            <OutletRow key={outlet.id} outlet={outlet} />
          ))}
        </Section>
      )}
      {museum.weeklyHours.length > 0 && (
        <>
          <SectionHeader title={homeStrings.hoursHeading} />
          <WeekHoursCard />
        </>
      )}
      <SyncStatus />
    </HeroScreen>
  );
}

function UnpublishedNotice() {
  return (
    <Notice icon="sparkles-outline" message={homeStrings.unpublished}>
      <Button variant="outline" {...useSyncAction(listingStrings.checkAgain)} />
    </Notice>
  );
}

function Section({ title, href, children }: { title: string; href: Href; children: ReactNode }) {
  return (
    <>
      <SectionHeader
        title={title}
        action={{ label: commonStrings.seeAll, onPress: () => router.navigate(href) }}
      />
      {children}
    </>
  );
}
