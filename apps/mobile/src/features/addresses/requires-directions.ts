import type { Place } from '@superapp/domain/contract/primitives.ts';
import { getCountry, type CountryCode } from '@superapp/domain/countries.ts';
import { formatCoordinates } from '../../i18n/formatters.ts';
import { getGazetteer } from '../../platform/lazy-gazetteer.ts';

/** True if `place.text` holds only coordinates or a town: "Kingston" and "Kingston, Jamaica", but not "Kencot, Kingston". */
export function requiresDirections(place: Place, country: CountryCode): boolean {
  const townSuffix = `, ${getCountry(country).name}`;
  if (place.text === formatCoordinates(place) || place.text.endsWith(townSuffix)) return true;
  const townText = place.text + townSuffix;
  return getGazetteer()
    .getGazetteerEntries(country)
    .some((entry) => entry.place.text === townText);
}
