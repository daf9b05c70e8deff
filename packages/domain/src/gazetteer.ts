import { getCountry, type CountryCode } from './countries.ts';
import placeRowsByCountry from './generated/places.json' with { type: 'json' };
import { calculateDistanceKm, KM_PER_DEGREE, type Point } from './geo.ts';
import { normalizeText } from './text.ts';

const MAX_SEARCH_RESULTS = 12;
export const MAX_NEAREST_DISTANCE_KM = 8;

export interface GazetteerPlace extends Point {
  /** "Liguanea, Kingston" for a neighbourhood, "San Pedro Sula, Honduras" for a town. */
  text: string;
  country: CountryCode;
}

export interface GazetteerEntry {
  place: GazetteerPlace;
  name: string;
  /** 0 for a neighbourhood, and where unknown. */
  population: number;
  nameWords: string[];
  cityWords: string[];
}

type PlaceRow = [name: string, city: string, lat: number, lng: number, population: number];

const entriesByCountry: Partial<Record<CountryCode, GazetteerEntry[]>> = {};

function splitWords(text: string): string[] {
  return normalizeText(text).match(/[a-z0-9]+/g) ?? [];
}

/** Most populous first. */
export function getGazetteerEntries(country: CountryCode): readonly GazetteerEntry[] {
  entriesByCountry[country] ??= (placeRowsByCountry[country] as PlaceRow[]).map(
    ([name, city, lat, lng, population]) => ({
      place: { text: `${name}, ${city || getCountry(country).name}`, lat, lng, country },
      name,
      population,
      nameWords: splitWords(name),
      cityWords: splitWords(city),
    }),
  );
  return entriesByCountry[country];
}

function hasPrefix(words: string[], prefix: string): boolean {
  return words.some((word) => word.startsWith(prefix));
}

/** 3: the whole name; 2: words of the name; 1: also needs the city or the country; 0: no match. */
function calculateMatchLevel(entry: GazetteerEntry, searchWords: string[], countryWords: string[]): number {
  const { nameWords, cityWords } = entry;
  if (searchWords.every((word) => hasPrefix(nameWords, word))) return nameWords.join() === searchWords.join() ? 3 : 2;
  // "halfway tree" matches "Half Way Tree".
  if (nameWords.join('').startsWith(searchWords.join(''))) return 2;
  const unmatchedWords = searchWords.filter((word) => !hasPrefix(nameWords, word) && !hasPrefix(cityWords, word));
  const isMatch =
    unmatchedWords.length < searchWords.length && unmatchedWords.every((word) => hasPrefix(countryWords, word));
  return isMatch ? 1 : 0;
}

/** Matches word prefixes, ignoring case and diacritics. Ranks by match level, then by population and proximity. */
export function searchPlaces(country: CountryCode, searchText: string, near?: Point): GazetteerPlace[] {
  const searchWords = splitWords(searchText);
  if (searchWords.length === 0) return [];
  const countryWords = splitWords(getCountry(country).name);
  return getGazetteerEntries(country)
    .flatMap((entry) => {
      const matchLevel = calculateMatchLevel(entry, searchWords, countryWords);
      if (matchLevel === 0) return [];
      const distanceKm = near ? calculateDistanceKm(near, entry.place) : 0;
      return { place: entry.place, matchLevel, weight: (entry.population + 1000) / (distanceKm + 5) };
    })
    .sort((first, second) => second.matchLevel - first.matchLevel || second.weight - first.weight)
    .slice(0, MAX_SEARCH_RESULTS)
    .map(({ place }) => place);
}

/** Returns undefined if no place of `country` is within `MAX_NEAREST_DISTANCE_KM` of `point`. */
export function findNearestPlace(point: Point, country: CountryCode): GazetteerPlace | undefined {
  let nearestPlace: GazetteerPlace | undefined;
  let nearestDistanceKm = MAX_NEAREST_DISTANCE_KM;
  for (const { place } of getGazetteerEntries(country)) {
    // The latitude difference is a lower bound of the distance, and excludes most places without trigonometry.
    if (Math.abs(place.lat - point.lat) * KM_PER_DEGREE >= nearestDistanceKm) continue;
    const distanceKm = calculateDistanceKm(point, place);
    if (distanceKm < nearestDistanceKm) {
      nearestPlace = place;
      nearestDistanceKm = distanceKm;
    }
  }
  return nearestPlace;
}
