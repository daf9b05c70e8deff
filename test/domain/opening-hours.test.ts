import { convertWallClockToDate, getLocalDate } from '@superapp/domain/local-time.ts';
import { getOpeningState } from '@superapp/domain/opening-hours.ts';
import { expect, test } from 'vitest';
import { createDailyHours } from '../support/fixture-values.ts';

const parseLocalTime = (localTime) => localTime && convertWallClockToDate(`2027-01-${localTime}`, 'HN');
const FRIDAY_NIGHT = [{ day: 5, open: '18:00', close: '02:00' }];
const SPLIT_MONDAY = [
  { day: 1, open: '11:00', close: '14:00' },
  { day: 1, open: '18:00', close: '22:00' },
];
const ACROSS_WEEK_END = [
  { day: 6, open: '20:00', close: '00:00' },
  { day: 0, open: '00:00', close: '03:00' },
];

// 8 January 2027 is a Friday.
test.each([
  ['after midnight', FRIDAY_NIGHT, '09T01:30', true, '09T02:00'],
  ['at the closing minute', FRIDAY_NIGHT, '09T02:00', false, '15T18:00'],
  ['early on the opening day', FRIDAY_NIGHT, '08T01:30', false, '08T18:00'],
  ['always open', createDailyHours('00:00', '00:00'), '09T23:59:30', true, null],
  ['between two intervals', SPLIT_MONDAY, '11T15:00', false, '11T18:00'],
  ['in the second interval', SPLIT_MONDAY, '11T19:00', true, '11T22:00'],
  ['adjacent intervals across the week boundary', ACROSS_WEEK_END, '09T21:00', true, '10T03:00'],
  ['no hours', [], '08T12:00', false, null],
])('evaluates hours: %s', (_name, hours, localTime, isOpen, changeTime) => {
  expect(getOpeningState(hours, 'HN', parseLocalTime(localTime))).toEqual({
    isOpen,
    changesAt: parseLocalTime(changeTime),
  });
});

test.each([
  ['HN', true],
  ['JM', false],
  ['DO', false],
])('uses the time zone of %s', (country, isOpen) => {
  const now = new Date('2027-01-09T02:30Z');
  expect(getOpeningState([{ day: 5, open: '08:00', close: '21:00' }], country, now).isOpen).toBe(isOpen);
  expect(getLocalDate(now, country)).toBe('2027-01-08');
});
