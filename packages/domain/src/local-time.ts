import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import { getCountry, type CountryCode } from './countries.ts';

dayjs.extend(utc);

export type Instant = Date | number | string;

/**
 * Returns a UTC-mode Dayjs whose fields (hour, day, date) equal the country's wall clock at `instant`.
 * Its epoch value is shifted by the offset, so use it only for reading fields and formatting.
 */
export function getWallClock(instant: Instant, country: CountryCode): Dayjs {
  return dayjs.utc(instant).add(getCountry(country).utcOffsetMinutes, 'minute');
}

/** The inverse of `getWallClock`. A string is a local `YYYY-MM-DD` or `YYYY-MM-DDTHH:mm`. */
export function convertWallClockToDate(wallClock: Dayjs | string, country: CountryCode): Date {
  return dayjs.utc(wallClock).subtract(getCountry(country).utcOffsetMinutes, 'minute').toDate();
}

export function getStartOfLocalDay(instant: Instant, country: CountryCode): Date {
  return convertWallClockToDate(getWallClock(instant, country).startOf('day'), country);
}

/** Returns `YYYY-MM-DD`. */
export function getLocalDate(instant: Instant, country: CountryCode): string {
  return getWallClock(instant, country).format('YYYY-MM-DD');
}
