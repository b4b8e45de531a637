import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

import type { Museum, OpeningPeriod } from '@/types/catalog';

import { addDaysToDate, type WallClock } from './museum-clock';

const CLOSING_SOON_MIN = 60;
const LOOKAHEAD_DAY_COUNT = 366;
const MINUTES_PER_DAY = 24 * 60;

type MuseumHours = Pick<Museum, 'weeklyHours' | 'hoursExceptions'>;

export type OpeningStatus = { note: string | null } & (
  | { state: 'open' | 'closingSoon'; period: OpeningPeriod }
  | { state: 'closed'; nextOpening: { date: string; dayOffset: number; period: OpeningPeriod } }
  | { state: 'unlisted' }
);

export function getOpeningStatus(museum: MuseumHours, now: WallClock): OpeningStatus {
  const note = getHoursNote(museum, now.date);
  const nowMin = toMinutes(now.time);

  // Yesterday comes first, because its period may run past midnight.
  for (let dayOffset = -1; dayOffset <= LOOKAHEAD_DAY_COUNT; dayOffset += 1) {
    const date = addDaysToDate(now.date, dayOffset);
    const period = getOpeningPeriod(museum, date);
    if (!period) continue;

    const closingDayOffset = period.closesAt <= period.opensAt ? dayOffset + 1 : dayOffset;
    const opensMin = dayOffset * MINUTES_PER_DAY + toMinutes(period.opensAt);
    const closesMin = closingDayOffset * MINUTES_PER_DAY + toMinutes(period.closesAt);
    if (nowMin < opensMin) {
      return { state: 'closed', nextOpening: { date, dayOffset, period }, note };
    }
    if (nowMin < closesMin) {
      const state = closesMin - nowMin <= CLOSING_SOON_MIN ? 'closingSoon' : 'open';
      return { state, period, note };
    }
  }
  return { state: 'unlisted', note };
}

/** Returns null if the museum is closed on `date`. */
export function getOpeningPeriod(museum: MuseumHours, date: string): OpeningPeriod | null {
  const exception = findException(museum, date);
  if (exception) return exception.period;
  const weekday = getISODay(parseISO(date));
  return museum.weeklyHours.find((hours) => hours.weekday === weekday) ?? null;
}

/** Returns why `date` has its own hours, such as "Christmas Eve". */
export function getHoursNote(museum: MuseumHours, date: string): string | null {
  return findException(museum, date)?.note || null;
}

function findException(museum: MuseumHours, date: string) {
  return museum.hoursExceptions.find((exception) => exception.date === date);
}

function toMinutes(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}
