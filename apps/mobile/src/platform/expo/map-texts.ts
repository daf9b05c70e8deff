import { defineTexts } from '../../i18n/i18n.ts';

export const useMapTexts = defineTexts('map', {
  en: { basicMap: 'Basic map, no streets', zoomIn: 'Zoom in', zoomOut: 'Zoom out' },
  es: { basicMap: 'Mapa básico, sin calles', zoomIn: 'Acercar', zoomOut: 'Alejar' },
});
