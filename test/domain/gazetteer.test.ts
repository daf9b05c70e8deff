import { COUNTRIES, getCountry } from '@superapp/domain/countries.ts';
import { findNearestPlace, getGazetteerEntries, searchPlaces } from '@superapp/domain/gazetteer.ts';
import { calculateDistanceKm, offsetPoint } from '@superapp/domain/geo.ts';
import { describe, expect, test } from 'vitest';

describe('searchPlaces', () => {
  test.each([
    ['HN', 'san pedro sula', 'San Pedro Sula, Honduras'],
    ['HN', '  TEGU', 'Tegucigalpa, Honduras'],
    ['GT', 'coban', 'Cobán, Guatemala'],
    ['NI', 'LEÓN', 'León, Nicaragua'],
    ['DO', 'luperon santo domingo', 'Ensanche Luperón, Santo Domingo'],
    ['JM', 'liguanea', 'Liguanea, Kingston'],
  ])('in %s, "%s" ranks "%s" first', (country, searchText, expectedText) => {
    expect(searchPlaces(country, searchText)[0].text).toBe(expectedText);
  });

  test.each(['', ' ,. ', '.*', 'Kingston', 'zzzz'])('finds nothing in Honduras for "%s"', (searchText) => {
    expect(searchPlaces('HN', searchText)).toEqual([]);
  });

  test('returns at most 12 places, the most populous first', () => {
    const places = searchPlaces('HN', 'san');
    expect(places).toHaveLength(12);
    expect(places[0].text).toBe('San Pedro Sula, Honduras');
  });

  test('ranks a nearby town above a larger, distant one', () => {
    const [santaAna] = searchPlaces('SV', 'santa ana');
    expect(searchPlaces('SV', 'san')[0].text).toBe('San Salvador, El Salvador');
    expect(searchPlaces('SV', 'san', santaAna)[0]).toBe(santaAna);
  });
});

describe.each(COUNTRIES)('the gazetteer of $name', ({ code, name, capital }) => {
  const places = getGazetteerEntries(code).map(({ place }) => place);

  test('finds each place by its own text, and has no administrative units', () => {
    expect(places.filter((place) => !searchPlaces(code, place.text, place).includes(place))).toEqual([]);
    expect(places.filter(({ text }) => /^(Municipio|Departamento|Distrito) /.test(text))).toEqual([]);
  });

  test('resolves the capital, and agrees with an exhaustive search around it', () => {
    expect(findNearestPlace(capital, code).text).toBe(`${capital.text}, ${name}`);
    for (const offsetKm of [-5, -2, 1, 3, 5]) {
      const point = offsetPoint(capital, offsetKm, offsetKm);
      const expectedDistanceKm = Math.min(...places.map((place) => calculateDistanceKm(point, place)));
      expect(calculateDistanceKm(point, findNearestPlace(point, code))).toBe(expectedDistanceKm);
    }
  });
});

test('findNearestPlace finds nothing at sea or in another country', () => {
  expect(findNearestPlace({ lat: 17, lng: -82 }, 'HN')).toBeUndefined();
  expect(findNearestPlace(getCountry('NI').capital, 'HN')).toBeUndefined();
});
