import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import type { CountryCode } from './countries.ts';
import { DomainError } from './errors.ts';
import { LIMITS } from './limits.ts';
import { convertWallClockToDate } from './local-time.ts';

dayjs.extend(utc);

/** Local `YYYY-MM-DD` dates, both inclusive. */
export interface DateRange {
  from: string;
  to: string;
}

export function parseDate(date: string): Dayjs {
  return dayjs.utc(date);
}

export function addToDate(date: string, count: number, unit: 'day' | 'month' = 'day'): string {
  return parseDate(date).add(count, unit).format('YYYY-MM-DD');
}

/** The instants between which the range lies in the country's time zone. `endsAt` is exclusive. */
export function getRangeBounds({ from, to }: DateRange, country: CountryCode): { startsAt: Date; endsAt: Date } {
  return { startsAt: convertWallClockToDate(from, country), endsAt: convertWallClockToDate(addToDate(to, 1), country) };
}

/** Throws `invalid_input` if the range is reversed or longer than a report may be. */
export function listDates({ from, to }: DateRange): string[] {
  const dayCount = parseDate(to).diff(parseDate(from), 'day') + 1;
  if (!(dayCount >= 1 && dayCount <= LIMITS.reportDays)) {
    throw new DomainError('invalid_input', `from=${from} and to=${to} must span 1 to ${LIMITS.reportDays} days`, {
      field: 'to',
    });
  }
  return Array.from({ length: dayCount }, (_, index) => addToDate(from, index));
}
