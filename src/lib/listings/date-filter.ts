import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

import { addDaysToDate } from '@/lib/museum-time/museum-clock';

const ISO_SATURDAY = 6;
const ISO_SUNDAY = 7;

/** Museum dates, both inclusive. A null `endDate` leaves the range open. */
export type DateRange = { startDate: string; endDate: string | null };
export type ClosedDateRange = { startDate: string; endDate: string };

/** A preset holds no dates, so that it follows the museum's date past midnight. */
export type DateFilter = 'any' | 'today' | 'weekend' | ClosedDateRange;

/** The range never starts before `today`. It is empty if the filter lies in the past. */
export function resolveDateFilter(filter: DateFilter, today: string): DateRange {
  if (filter === 'any') return { startDate: today, endDate: null };
  if (filter === 'today') return { startDate: today, endDate: today };
  const { startDate, endDate } = filter === 'weekend' ? getWeekend(today) : filter;
  return { startDate: getLaterDate(startDate, today), endDate };
}

export function doRangesOverlap(left: DateRange, right: DateRange): boolean {
  const startDate = getLaterDate(left.startDate, right.startDate);
  return [left, right].every(({ endDate }) => endDate === null || startDate <= endDate);
}

export function getLaterDate(left: string, right: string): string {
  return left > right ? left : right;
}

function getWeekend(today: string): ClosedDateRange {
  const weekday = getISODay(parseISO(today));
  return {
    startDate: addDaysToDate(today, ISO_SATURDAY - weekday),
    endDate: addDaysToDate(today, ISO_SUNDAY - weekday),
  };
}
