import { getAllCitiesOfCountry } from '@countrystatecity/countries';
import { calculateDistanceKm, estimateTownRadiusKm, type Point } from '@superapp/domain/geo.ts';
import { normalizeText } from '@superapp/domain/text.ts';
import type { GeoNamesRecord } from './geonames.ts';
import { isWithinOutline, type Outline } from './outlines.ts';

const ADMINISTRATIVE_NAME_PATTERN = /^(municipio|departamento|provincia|distrito)\b|\(rural\)$/i;
const LOCAL_NAMES: Record<string, string> = { 'Guatemala City': 'Ciudad de Guatemala' };
const NEIGHBOURHOOD_FEATURE_CODE = 'PPLX';
/** Records of one name within this distance are one place. */
const DUPLICATE_RADIUS_KM = 25;
const MIN_CITY_POPULATION = 50_000;

interface Place extends Point {
  name: string;
  /** 0 for a neighbourhood, and where unknown. */
  population: number;
}

export function getLocalName(name: string): string {
  return LOCAL_NAMES[name] ?? name.replace(/\s*\/\s*/g, ' / ').trim();
}

function removeDuplicates(places: Place[]): Place[] {
  const placesByName = new Map<string, Place[]>();
  return places.filter((place) => {
    const key = normalizeText(place.name);
    const homonyms = placesByName.get(key) ?? [];
    if (homonyms.some((homonym) => calculateDistanceKm(homonym, place) < DUPLICATE_RADIUS_KM)) return false;
    placesByName.set(key, [...homonyms, place]);
    return true;
  });
}

function findEnclosingCity(place: Place, cities: Place[]): Place | undefined {
  const getRelativeDistance = (city: Place): number =>
    calculateDistanceKm(city, place) / estimateTownRadiusKm(city.population);
  return cities
    .filter((city) => getRelativeDistance(city) <= 1)
    .sort((first, second) => getRelativeDistance(first) - getRelativeDistance(second))[0];
}

/** Merges one country's records of both sources, most populous first. `city` is empty for a town. */
export async function collectPlaces(
  countryCode: string,
  geoNamesRecords: GeoNamesRecord[],
  outline: Outline,
): Promise<(Place & { city: string })[]> {
  const sourceRecords = [
    ...geoNamesRecords.map((record) =>
      record.featureCode === NEIGHBOURHOOD_FEATURE_CODE ? { ...record, population: 0 } : record,
    ),
    ...(await getAllCitiesOfCountry(countryCode)).map((record) => ({ ...record, population: 0 })),
  ];
  const places = removeDuplicates(
    sourceRecords
      .map(({ name, latitude, longitude, population }) => ({
        name: getLocalName(name),
        lat: Number(latitude),
        lng: Number(longitude),
        population,
      }))
      .filter((place) => !ADMINISTRATIVE_NAME_PATTERN.test(place.name) && isWithinOutline(place, outline))
      .sort((first, second) => second.population - first.population),
  );
  const cities = places.filter((place) => place.population >= MIN_CITY_POPULATION);
  return places.map((place) => ({
    ...place,
    city: place.population === 0 ? (findEnclosingCity(place, cities)?.name ?? '') : '',
  }));
}
