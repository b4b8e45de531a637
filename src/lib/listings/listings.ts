import { getExhibitionPhase } from '@/lib/catalog/catalog-index';
import { toWallClock } from '@/lib/museum-time/museum-clock';
import type { CoreCatalog, Exhibition, Museum, MuseumEvent } from '@/types/catalog';

import { type ClosedDateRange, type DateRange, doRangesOverlap, getLaterDate } from './date-filter';

const OPEN_END_DATE = '9999-12-31';

export type EventDay = { date: string; events: MuseumEvent[] };

/** Those that close first come first, and ongoing displays last. */
export function listCurrentExhibitions({ exhibitions }: CoreCatalog, today: string): Exhibition[] {
  const getEndDate = (exhibition: Exhibition) => exhibition.endDate ?? OPEN_END_DATE;
  return exhibitions
    .filter((exhibition) => getExhibitionPhase(exhibition, today) === 'current')
    .sort((left, right) => getEndDate(left).localeCompare(getEndDate(right)));
}

export function listUpcomingExhibitions({ exhibitions }: CoreCatalog, today: string): Exhibition[] {
  return exhibitions
    .filter((exhibition) => getExhibitionPhase(exhibition, today) === 'upcoming')
    .sort((left, right) => left.startDate.localeCompare(right.startDate));
}

/** Those on show come before those that have yet to open. */
export function listFeaturedExhibitions(catalog: CoreCatalog, today: string): Exhibition[] {
  return [
    ...listCurrentExhibitions(catalog, today),
    ...listUpcomingExhibitions(catalog, today),
  ].filter((exhibition) => exhibition.featured);
}

/** Lists the events that have not ended, in the order in which they start. */
export function listScheduledEvents({ events }: CoreCatalog, nowMs: number): MuseumEvent[] {
  return events
    .filter((event) => !hasEventEnded(event, nowMs))
    .sort((left, right) => Date.parse(left.startsAt) - Date.parse(right.startsAt));
}

export function hasEventStarted(event: MuseumEvent, nowMs: number): boolean {
  return Date.parse(event.startsAt) <= nowMs;
}

export function hasEventEnded(event: MuseumEvent, nowMs: number): boolean {
  return Date.parse(event.endsAt) <= nowMs;
}

/** An event that ends at midnight does not reach into the next day. */
export function getEventDates({ startsAt, endsAt }: MuseumEvent, museum: Museum): ClosedDateRange {
  return {
    startDate: toWallClock(startsAt, museum).date,
    endDate: toWallClock(Date.parse(endsAt) - 1, museum).date,
  };
}

/** Puts each of the sorted `events` under its first day within `range`, and drops the others. */
export function groupEventsByDay(
  events: MuseumEvent[],
  range: DateRange,
  museum: Museum,
): EventDay[] {
  const days: EventDay[] = [];
  for (const event of events) {
    const eventDates = getEventDates(event, museum);
    if (!doRangesOverlap(eventDates, range)) continue;
    const date = getLaterDate(eventDates.startDate, range.startDate);
    const lastDay = days.at(-1);
    if (lastDay?.date === date) lastDay.events.push(event);
    else days.push({ date, events: [event] });
  }
  return days;
}
