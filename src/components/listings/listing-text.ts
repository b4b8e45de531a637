import { commonStrings } from '@/i18n/common';
import { listingStrings } from '@/i18n/listings';
import { joinDetails } from '@/lib/format/format-quantities';
import type { ClosedDateRange } from '@/lib/listings/date-filter';
import { getEventDates } from '@/lib/listings/listings';
import { addDaysToDate, formatDate, toWallClock } from '@/lib/museum-time/museum-clock';
import type { Exhibition, MapPin, Museum, MuseumEvent, Wing } from '@/types/catalog';

/** Returns "Today", "Tomorrow" or "Saturday 16 January". */
export function describeDay(date: string, today: string): string {
  if (date === today) return listingStrings.today;
  if (date === addDaysToDate(today, 1)) return listingStrings.tomorrow;
  return formatNearDate(date, today, 'EEEE d MMMM');
}

/** Returns "16 Jan" or "16 Jan – 20 Jan". A range that ends in another year shows both years. */
export function describeRange({ startDate, endDate }: ClosedDateRange, today: string): string {
  const pattern = isSameYear(endDate, today) ? 'd MMM' : 'd MMM yyyy';
  const start = formatDate(startDate, pattern);
  const end = formatDate(endDate, pattern);
  return startDate === endDate ? start : listingStrings.span(start, end);
}

/** Returns the date that matters to a visitor today, such as "Until 14 March". */
export function summarizeExhibitionDates(
  { startDate, endDate }: Exhibition,
  today: string,
): string {
  if (startDate > today) return listingStrings.opens(formatNearDate(startDate, today, 'd MMMM'));
  if (endDate === null) return listingStrings.ongoing;
  if (endDate === today) return listingStrings.lastDay;
  return listingStrings.until(formatNearDate(endDate, today, 'd MMMM'));
}

export function describeExhibitionDates({ startDate, endDate }: Exhibition, today: string): string {
  const start = formatDate(startDate, 'd MMMM yyyy');
  if (endDate !== null) return listingStrings.span(start, formatDate(endDate, 'd MMMM yyyy'));
  return startDate > today ? listingStrings.from(start) : listingStrings.ongoing;
}

/** Returns "14:00 – 15:30". An event of several days also gets its dates. */
export function describeEventTimes(event: MuseumEvent, museum: Museum): string {
  const isSingleDay = isSingleDayEvent(event, museum);
  function describeInstant(instant: string): string {
    const { date, time } = toWallClock(instant, museum);
    return isSingleDay ? time : `${formatDate(date, 'd MMM')}, ${time}`;
  }
  return listingStrings.span(describeInstant(event.startsAt), describeInstant(event.endsAt));
}

/** Returns the day with the times as a note, or one span for an event of several days. */
export function describeEventSchedule(
  event: MuseumEvent,
  museum: Museum,
  today: string,
): { text: string; note?: string } {
  const times = describeEventTimes(event, museum);
  if (!isSingleDayEvent(event, museum)) return { text: times };
  return { text: describeDay(getEventDates(event, museum).startDate, today), note: times };
}

/** Returns "Floor 2 · Wing A, Old Courthouse". */
export function describeFloorAndWing({ level, wing }: MapPin, museum: Museum): string {
  return joinDetails(commonStrings.floor(level), describeWing(wing, museum));
}

export function describeWing(wing: Wing, museum: Museum): string {
  const wingName = wing === 'A' ? museum.wingAName : museum.wingBName;
  return [commonStrings.wing(wing), wingName].filter(Boolean).join(', ');
}

function isSingleDayEvent(event: MuseumEvent, museum: Museum): boolean {
  const { startDate, endDate } = getEventDates(event, museum);
  return startDate === endDate;
}

/** Adds the year to `pattern` unless it is the current one. */
function formatNearDate(date: string, today: string, pattern: string): string {
  return formatDate(date, isSameYear(date, today) ? pattern : `${pattern} yyyy`);
}

function isSameYear(left: string, right: string): boolean {
  return left.slice(0, 4) === right.slice(0, 4);
}
