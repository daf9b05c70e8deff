import type { Place } from '@superapp/domain/contract/primitives.ts';
import { calculateDistanceKm } from '@superapp/domain/geo.ts';
import { normalizeText } from '@superapp/domain/text.ts';
import { useApiQuery } from '../../api/queries.ts';
import { getGazetteer } from '../../platform/lazy-gazetteer.ts';
import { useDebouncedValue } from '../../ui/use-debounced-value.ts';
import { getPlaceName } from './place-name.ts';
import type { MapPin } from './use-map-pin.ts';

const MAX_BUNDLED_RESULTS = 6;
const MAX_RESULTS = 10;
/** Two places with the same name within this distance are the same place. */
const DUPLICATE_RADIUS_KM = 2;

function isSamePlace(first: Place, second: Place): boolean {
  return (
    normalizeText(getPlaceName(first)) === normalizeText(getPlaceName(second)) &&
    calculateDistanceKm(first, second) < DUPLICATE_RADIUS_KM
  );
}

/** Bundled places appear at once. Imported ones are appended when the server answers, so no row moves under a finger. */
export function usePlaceResults(
  { country, place }: MapPin,
  searchText: string,
): { results: Place[]; isLoading: boolean } {
  const search = useDebouncedValue(searchText);
  const isDebouncing = search !== searchText;
  const query = useApiQuery(
    'GET /places',
    search && !isDebouncing ? { query: { country, search, lat: place.lat, lng: place.lng } } : null,
  );
  const results: Place[] = getGazetteer().searchPlaces(country, searchText, place).slice(0, MAX_BUNDLED_RESULTS);
  for (const importedPlace of query.data?.items ?? []) {
    if (!results.some((result) => isSamePlace(result, importedPlace))) results.push(importedPlace);
  }
  return { results: results.slice(0, MAX_RESULTS), isLoading: isDebouncing || query.isLoading };
}
