import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { Museum } from '@/types/catalog';

const MS_PER_MINUTE = 60_000;

type MuseumOffsets = Pick<Museum, 'utcOffsetTransitions'>;

/** A date ("2027-01-31") and time ("09:05") in the museum's time zone. Both compare as strings. */
export type WallClock = { date: string; time: string };

/** Uses the server's UTC offsets, because Hermes has no dependable time zone support. */
export function toWallClock(instant: number | string, museum: MuseumOffsets): WallClock {
  const instantMs = new Date(instant).getTime();
  const isoText = new Date(instantMs + getUtcOffsetMs(instantMs, museum)).toISOString();
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
}

/** Returns an instant on the museum's `date`: noon, or within an hour of it if the clocks change. */
export function getMiddayInstant(date: string, museum: MuseumOffsets): Date {
  const utcNoonMs = Date.parse(`${date}T12:00:00Z`);
  return new Date(utcNoonMs - getUtcOffsetMs(utcNoonMs, museum));
}

/** Formats a date such as "2027-01-31" with a date-fns `pattern`. */
export function formatDate(date: string, pattern: string): string {
  return format(parseISO(date), pattern);
}

export function addDaysToDate(date: string, dayCount: number): string {
  return format(addDays(parseISO(date), dayCount), 'yyyy-MM-dd');
}

function getUtcOffsetMs(instantMs: number, { utcOffsetTransitions }: MuseumOffsets): number {
  const transition =
    utcOffsetTransitions.findLast(({ startsAt }) => Date.parse(startsAt) <= instantMs) ??
    utcOffsetTransitions[0];
  return (transition?.offsetMinutes ?? 0) * MS_PER_MINUTE;
}
