import 'dayjs/locale/es.js';
import { parseDate, type DateRange } from '@superapp/domain/date-range.ts';
import { useLanguage } from './i18n.ts';

const DATE_FORMATS = {
  en: { short: 'MMM D', withYear: 'MMM D, YYYY', long: 'MMMM D, YYYY', month: 'MMMM YYYY', weekday: 'dd' },
  es: { short: 'D MMM', withYear: 'D MMM YYYY', long: 'D [de] MMMM [de] YYYY', month: 'MMMM [de] YYYY', weekday: 'dd' },
};

/** Formats a `YYYY-MM-DD` date in the user's language, by default as `Jan 8`. */
export function useFormatDate(): (date: string, format?: keyof typeof DATE_FORMATS.en) => string {
  const language = useLanguage();
  return (date, format = 'short') => parseDate(date).locale(language).format(DATE_FORMATS[language][format]);
}

export function useFormatRange(format?: 'withYear'): (range: DateRange) => string {
  const formatDate = useFormatDate();
  return ({ from, to }) => [...new Set([from, to])].map((date) => formatDate(date, format)).join(' – ');
}
