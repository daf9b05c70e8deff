import type { CountryCode } from '@superapp/domain/countries.ts';
import type { Point } from '@superapp/domain/geo.ts';
import { getWallClock, type Instant } from '@superapp/domain/local-time.ts';
import 'dayjs/locale/es.js';
import { useMemo } from 'react';
import { useApiClient } from '../api/connection.ts';
import { useCommonTexts } from './common-texts.ts';
import { useLanguage } from './i18n.ts';

const MERIDIEMS = { en: ['AM', 'PM'], es: ['a.\u00a0m.', 'p.\u00a0m.'] } as const;
const DATE_FORMATS = { en: 'ddd, MMM D', es: 'ddd D MMM' };
const RELATIVE_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

export interface TimeFormatters {
  /** `10:05 p. m.` */
  formatTime(instant: Instant): string;
  /** `Today`, `Yesterday`, `Tomorrow` or `Fri, Jan 8`, with the year if it is not the current one. */
  formatDay(instant: Instant): string;
  formatDayAndTime(instant: Instant): string;
  /** `tomorrow, 8:00 AM`: `formatDayAndTime` for the middle of a sentence. */
  formatUpcomingTime(instant: Instant): string;
}

/** Formats instants in the time zone of `country` and the user's language. */
export function useTimeFormatters(country: CountryCode): TimeFormatters {
  const language = useLanguage();
  const translate = useCommonTexts();
  const apiClient = useApiClient();
  return useMemo(() => {
    function formatTime(instant: Instant): string {
      const wallClock = getWallClock(instant, country);
      return `${wallClock.format('h:mm')}\u00a0${MERIDIEMS[language][wallClock.hour() < 12 ? 0 : 1]}`;
    }
    function formatDay(instant: Instant): string {
      const day = getWallClock(instant, country).startOf('day');
      const today = getWallClock(apiClient.getServerTimeMs(), country).startOf('day');
      const relativeDay = RELATIVE_DAYS[day.diff(today, 'day') + 1];
      if (relativeDay) return translate(relativeDay);
      return day.locale(language).format(DATE_FORMATS[language] + (day.year() === today.year() ? '' : ' YYYY'));
    }
    const formatDayAndTime = (instant: Instant): string => `${formatDay(instant)}, ${formatTime(instant)}`;
    const formatUpcomingTime = (instant: Instant): string =>
      RELATIVE_DAYS.reduce(
        (text, day) => text.replace(translate(day), translate(day).toLowerCase()),
        formatDayAndTime(instant),
      );
    return { formatTime, formatDay, formatDayAndTime, formatUpcomingTime };
  }, [apiClient, country, language, translate]);
}

export function formatDistance(distanceKm: number): string {
  return `${distanceKm.toFixed(distanceKm < 10 ? 1 : 0)}\u00a0km`;
}

/** `★ 4.8`. Returns undefined if there is no rating yet. */
export function formatRating({ average }: { average: number | null }): string | undefined {
  return average === null ? undefined : `★\u00a0${average.toFixed(1)}`;
}

/** `4:07`. A negative duration is `0:00`. */
export function formatCountdown(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.round(durationMs / 1000));
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

/** Joins the non-empty parts of a caption: `25 min · L 35.00`. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatCoordinates({ lat, lng }: Point): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
