import { commonStrings } from '@/i18n/common';
import { listingStrings } from '@/i18n/listings';
import { getExhibitionPhase } from '@/lib/catalog/catalog-index';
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

/** Returns "Opens 1 February", or null unless `exhibition` is upcoming. */
export function describeOpening(exhibition: Exhibition, today: string): string | null {
  if (getExhibitionPhase(exhibition, today) !== 'upcoming') return null;
  return listingStrings.opens(formatNearDate(exhibition.startDate, today, 'd MMMM'));
}

/** Returns the date that matters to a visitor today, such as "Until 14 March". */
export function summarizeExhibitionDates(exhibition: Exhibition, today: string): string {
  return describeOpening(exhibition, today) ?? describeClosing(exhibition, today);
}

function describeClosing({ endDate }: Exhibition, today: string): string {
  if (endDate === null) return listingStrings.ongoing;
  if (endDate === today) return listingStrings.lastDay;
  return listingStrings.until(formatNearDate(endDate, today, 'd MMMM'));
}

export function describeExhibitionDates(exhibition: Exhibition, today: string): string {
  const { startDate, endDate } = exhibition;
  const start = formatDate(startDate, 'd MMMM yyyy');
  if (endDate !== null) return listingStrings.span(start, formatDate(endDate, 'd MMMM yyyy'));
  const isUpcoming = getExhibitionPhase(exhibition, today) === 'upcoming';
  return isUpcoming ? listingStrings.from(start) : listingStrings.ongoing;
}

/** Returns "Mon 11 Jan, 14:00". */
export function describeEventStart({ startsAt }: MuseumEvent, museum: Museum): string {
  const { date, time } = toWallClock(startsAt, museum);
  return `${formatDate(date, 'EEE d MMM')}, ${time}`;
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
