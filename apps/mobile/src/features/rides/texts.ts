import { defineTexts } from '../../i18n/i18n.ts';

export const useRideTexts = defineTexts('rides', {
  en: {
    title: 'Where to?',
    map: 'Trip map. Tap it to set a stop.',
    pickup: 'Pickup',
    dropoff: 'Drop-off',
    carClass: 'Type of car',
    'class.standard': 'Standard',
    'class.luxury': 'Luxury',
    carEta: '{{minutes}} min away',
    noCars: 'No cars nearby',
    pickupRequired: 'Choose your pickup, or tap the map.',
    dropoffRequired: 'Choose your drop-off, or tap the map.',
    fixedFare: '{{distance}} · The fare is fixed when you book',
    request: 'Request ride',
  },
  es: {
    title: '¿A dónde vas?',
    map: 'Mapa del viaje. Tócalo para marcar una parada.',
    pickup: 'Origen',
    dropoff: 'Destino',
    carClass: 'Tipo de auto',
    'class.standard': 'Estándar',
    'class.luxury': 'De lujo',
    carEta: 'A {{minutes}} min',
    noCars: 'Sin autos cerca',
    pickupRequired: 'Elige tu origen o toca el mapa.',
    dropoffRequired: 'Elige tu destino o toca el mapa.',
    fixedFare: '{{distance}} · La tarifa queda fija al pedir',
    request: 'Pedir viaje',
  },
});
