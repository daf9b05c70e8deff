import type { Place } from '@superapp/domain/contract/primitives.ts';
import { getGazetteerEntries } from '@superapp/domain/gazetteer.ts';
import type { DemoCity } from './cities.ts';

/**
 * Neighbourhood names for the fictional addresses of demo merchants and customers. The merchants do not lie in
 * the neighbourhoods that they name. The first name of each city is its demo customer's.
 */
const NEIGHBOURHOODS_BY_CITY: Record<string, string[]> = {
  'San Salvador': [
    'Barrio San Jacinto',
    'Colonia Layco',
    'Barrio San Miguelito',
    'Colonia Médica',
    'Colonia La Rábida',
  ],
  Tegucigalpa: ['Colonia Palmira', 'Barrio La Granja', 'Colonia Alameda', 'Barrio El Centro', 'Colonia Rubén Darío'],
  'San Pedro Sula': [
    'Barrio El Centro',
    'Barrio Guamilito',
    'Barrio Los Andes',
    'Barrio Barandillas',
    'Colonia Moderna',
  ],
  'Ciudad de Guatemala': ['Zona 1', 'Ciudad Nueva, zona 2', 'La Parroquia, zona 6', 'El Zapote, zona 2'],
  Managua: ['Colonia El Dorado', 'Bello Horizonte', 'Ciudad Jardín', 'Barrio Larreynaga', 'Barrio Costa Rica'],
  'Santo Domingo': ['Ciudad Nueva', 'Villa Francisca', 'San Carlos', 'Villa Consuelo', 'Villa Juana'],
  Kingston: ['Cross Roads', 'New Kingston', 'Half Way Tree', 'Kencot', 'Trafalgar Park'],
};

export function getDemoAddressText(cityName: string, index: number): string {
  const neighbourhoods = NEIGHBOURHOODS_BY_CITY[cityName];
  return neighbourhoods ? `${neighbourhoods[index % neighbourhoods.length]}, ${cityName}` : cityName;
}

/** In the customer's neighbourhood if the gazetteer has it, so that an offer names it; otherwise at the city's centre. */
export function getDemoCustomerPlace({ name, country, center }: DemoCity): Place {
  const text = getDemoAddressText(name, 0);
  const { lat, lng } = getGazetteerEntries(country).find(({ place }) => place.text === text)?.place ?? center;
  return { text, lat, lng };
}
