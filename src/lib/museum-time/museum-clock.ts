import { addDays, format, parseISO } from 'date-fns';

import type { Museum } from '@/types/catalog';

const MS_PER_MINUTE = 60_000;

/** A date ("2027-01-31") and time ("09:05") on the museum's wall. Both compare as strings. */
export type WallClock = { date: string; time: string };

/** Uses the server's UTC offsets, because Hermes has no dependable time zone support. */
export function toWallClock(
  instant: number | string,
  { utcOffsetTransitions }: Pick<Museum, 'utcOffsetTransitions'>,
): WallClock {
  const instantMs = new Date(instant).getTime();
  const transition =
    utcOffsetTransitions.findLast(({ startsAt }) => Date.parse(startsAt) <= instantMs) ??
    utcOffsetTransitions[0];
  const offsetMs = (transition?.offsetMinutes ?? 0) * MS_PER_MINUTE;
  const isoText = new Date(instantMs + offsetMs).toISOString();
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
}

/** Formats a date such as "2027-01-31" with a date-fns `pattern`. */
export function formatDate(date: string, pattern: string): string {
  return format(parseISO(date), pattern);
}

export function addDaysToDate(date: string, dayCount: number): string {
  return format(addDays(parseISO(date), dayCount), 'yyyy-MM-dd');
}
