import { COUNTRIES, COUNTRY_CODES, CURRENCIES } from '@superapp/domain/countries.ts';
import { expect, test } from 'vitest';

test('countries.json has exactly the declared countries and currencies', () => {
  expect(COUNTRIES.map(({ code }) => code)).toEqual(COUNTRY_CODES);
  expect(new Set(COUNTRIES.map(({ currency }) => currency))).toEqual(new Set(CURRENCIES));
});
