import type { Place } from '@superapp/domain/contract/primitives.ts';
import type { CountryCode } from '@superapp/domain/countries.ts';
import type { Point } from '@superapp/domain/geo.ts';
import { useMemo } from 'react';
import { useApiQuery } from '../../api/queries.ts';
import { formatCoordinates } from '../../i18n/formatters.ts';
import { getGazetteer } from '../../platform/lazy-gazetteer.ts';
import { convertToPlace } from '../../state/selected-address.ts';

/** Names a point that has no `text` after the nearest gazetteer entry, or else by its coordinates. */
function resolvePlace(target: Point | Place, country: CountryCode): Place {
  if ('text' in target) return convertToPlace(target);
  const text = getGazetteer().findNearestPlace(target, country)?.text;
  return { lat: target.lat, lng: target.lng, text: text ?? formatCoordinates(target) };
}

/** Like `resolvePlace`, until the server names a nearer imported place. */
export function useResolvedPlace(target: Point | Place, country: CountryCode): Place;
export function useResolvedPlace(target: Point | Place | null, country: CountryCode): Place | null;
export function useResolvedPlace(target: Point | Place | null, country: CountryCode): Place | null {
  const input = !target || 'text' in target ? null : { query: { country, lat: target.lat, lng: target.lng } };
  const text = useApiQuery('GET /places/nearest', input).data?.place?.text;
  return useMemo(() => target && resolvePlace(text ? { ...target, text } : target, country), [target, text, country]);
}
