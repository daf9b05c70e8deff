import type { CountryCode } from './countries.ts';
import { getWallClock } from './local-time.ts';
import { MINUTE_MS } from './timeouts.ts';

/** `day` 0 is Sunday. Times are `HH:mm`. A `close` at or before `open` is on the next day. */
export interface OpeningInterval {
  day: number;
  open: string;
  close: string;
}

export interface OpeningState {
  isOpen: boolean;
  /** The next closing time if open, otherwise the next opening time. Null if the state never changes. */
  changesAt: Date | null;
}

const MINUTES_PER_DAY = 1440;
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

function parseMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Returns [start, end) minute ranges for the previous, current and next week, relative to this Sunday, by start. */
function listMinuteRanges(hours: readonly OpeningInterval[]): { start: number; end: number }[] {
  return hours
    .flatMap(({ day, open, close }) => {
      const openMinute = parseMinuteOfDay(open);
      const duration = (parseMinuteOfDay(close) - openMinute + MINUTES_PER_DAY) % MINUTES_PER_DAY || MINUTES_PER_DAY;
      return [-MINUTES_PER_WEEK, 0, MINUTES_PER_WEEK].map((weekOffset) => {
        const start = weekOffset + day * MINUTES_PER_DAY + openMinute;
        return { start, end: start + duration };
      });
    })
    .sort((first, second) => first.start - second.start);
}

export function getOpeningState(hours: readonly OpeningInterval[], country: CountryCode, now: Date): OpeningState {
  const wallClock = getWallClock(now, country);
  const currentMinute = wallClock.day() * MINUTES_PER_DAY + wallClock.hour() * 60 + wallClock.minute();
  const convertMinuteToDate = (minute: number): Date =>
    new Date((Math.floor(now.getTime() / MINUTE_MS) + minute - currentMinute) * MINUTE_MS);
  const ranges = listMinuteRanges(hours);

  // Adjacent and overlapping ranges extend the closing time.
  let closingMinute = currentMinute;
  for (const { start, end } of ranges) {
    if (start <= closingMinute && end > closingMinute) closingMinute = end;
  }
  if (closingMinute > currentMinute) {
    const isAlwaysOpen = closingMinute - currentMinute > MINUTES_PER_WEEK;
    return { isOpen: true, changesAt: isAlwaysOpen ? null : convertMinuteToDate(closingMinute) };
  }
  const nextRange = ranges.find(({ start }) => start > currentMinute);
  return { isOpen: false, changesAt: nextRange ? convertMinuteToDate(nextRange.start) : null };
}

export const DAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0] as const;
export type Weekday = (typeof DAYS_FROM_MONDAY)[number];
export type TimeInterval = Omit<OpeningInterval, 'day'>;

export const ALL_DAY: TimeInterval = { open: '00:00', close: '00:00' };

export function isAllDay({ open, close }: TimeInterval): boolean {
  return open === ALL_DAY.open && close === ALL_DAY.close;
}

export function listDayIntervals(hours: readonly OpeningInterval[], day: number): OpeningInterval[] {
  return hours
    .filter((interval) => interval.day === day)
    .sort((first, second) => first.open.localeCompare(second.open));
}

/** Gives each of `days` exactly `intervals`. */
export function replaceIntervals(
  hours: readonly OpeningInterval[],
  days: readonly number[],
  intervals: readonly TimeInterval[],
): OpeningInterval[] {
  return [
    ...hours.filter(({ day }) => !days.includes(day)),
    ...days.flatMap((day) => intervals.map(({ open, close }) => ({ day, open, close }))),
  ];
}
