import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { SyncStatus } from '@/components/catalog/sync-status';
import { useCatalogRefreshControl } from '@/components/catalog/use-catalog-refresh-control';
import { Screen, useScreenContentStyle } from '@/components/navigation/screen';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { SectionHeader } from '@/components/ui/section-header';
import { useMuseumDate } from '@/hooks/use-app-status';
import { useCatalog } from '@/hooks/use-catalog';
import { useScheduledEvents } from '@/hooks/use-listings';
import { listingStrings } from '@/i18n/listings';
import { type DateFilter, doRangesOverlap, resolveDateFilter } from '@/lib/listings/date-filter';
import {
  groupEventsByDay,
  listCurrentExhibitions,
  listUpcomingExhibitions,
} from '@/lib/listings/listings';
import { spacing } from '@/theme/metrics';
import type { Exhibition, MuseumEvent } from '@/types/catalog';

import { DateFilterChips } from './date-filter-chips';
import { DateRangeSheet } from './date-range-sheet';
import { EventRow } from './event-row';
import { ExhibitionCard } from './exhibition-card';
import { describeDay } from './listing-text';
import { SegmentedTabs } from './segmented-tabs';
import { UnpublishedState } from './unpublished-state';

const TABS = ['exhibitions', 'events', 'upcoming'] as const;

type Tab = (typeof TABS)[number];
type Row = { key: string } & (
  { heading: string } | { event: MuseumEvent } | { exhibition: Exhibition }
);

/** An unknown `initialTab` opens Exhibitions. */
export function WhatsOnScreen({ initialTab }: { initialTab?: string }) {
  const [tab, setTab] = useState<Tab>(TABS.find((name) => name === initialTab) ?? 'exhibitions');
  const [filter, setFilter] = useState<DateFilter>('any');
  const [isPickingDates, setIsPickingDates] = useState(false);
  const rows = useListingRows(tab, filter);

  return (
    <Screen
      title={listingStrings.title}
      actions={
        <IconButton
          icon="calendar-outline"
          variant="glass"
          label={listingStrings.pickDates}
          onPress={() => setIsPickingDates(true)}
        />
      }
    >
      <FlatList
        data={rows}
        renderItem={({ item }) => <ListingRow row={item} />}
        refreshControl={useCatalogRefreshControl()}
        contentContainerStyle={useScreenContentStyle()}
        ListHeaderComponent={
          <View style={styles.filters}>
            <SegmentedTabs<Tab>
              tabs={TABS}
              selectedTab={tab}
              getLabel={(name) => listingStrings.tabs[name]}
              onSelect={setTab}
            />
            <DateFilterChips
              filter={filter}
              onChange={setFilter}
              onEditRange={() => setIsPickingDates(true)}
            />
          </View>
        }
        ListEmptyComponent={
          <NothingScheduled onClearFilter={filter === 'any' ? null : () => setFilter('any')} />
        }
        ListFooterComponent={SyncStatus}
      />
      {isPickingDates && (
        <DateRangeSheet
          initialRange={typeof filter === 'object' ? filter : null}
          onApply={(range) => {
            setIsPickingDates(false);
            setFilter(range);
          }}
          onClose={() => setIsPickingDates(false)}
        />
      )}
    </Screen>
  );
}

function useListingRows(tab: Tab, filter: DateFilter): Row[] {
  const catalog = useCatalog();
  const today = useMuseumDate();
  const events = useScheduledEvents();
  const range = resolveDateFilter(filter, today);

  if (tab === 'events') {
    return groupEventsByDay(events, range, catalog.museum).flatMap((day) => [
      { key: day.date, heading: describeDay(day.date, today) },
      ...day.events.map((event) => ({ key: event.id, event })),
    ]);
  }
  const listExhibitions = tab === 'upcoming' ? listUpcomingExhibitions : listCurrentExhibitions;
  return listExhibitions(catalog, today)
    .filter((exhibition) => doRangesOverlap(exhibition, range))
    .map((exhibition) => ({ key: exhibition.id, exhibition }));
}

function ListingRow({ row }: { row: Row }) {
  if ('heading' in row) return <SectionHeader title={row.heading} />;
  if ('event' in row) return <EventRow event={row.event} />;
  return <ExhibitionCard exhibition={row.exhibition} />;
}

function NothingScheduled({ onClearFilter }: { onClearFilter: (() => void) | null }) {
  const { title, filteredMessage, unfilteredMessage, action } = listingStrings.empty;
  const icon = 'calendar-outline';
  if (!onClearFilter)
    return <UnpublishedState icon={icon} title={title} message={unfilteredMessage} />;
  return (
    <EmptyState
      icon={icon}
      title={title}
      message={filteredMessage}
      action={{ label: action, onPress: onClearFilter }}
    />
  );
}

const styles = StyleSheet.create({ filters: { gap: spacing.md } });
