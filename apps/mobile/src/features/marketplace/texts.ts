import { defineTexts } from '../../i18n/i18n.ts';

export const useMarketplaceTexts = defineTexts('marketplace', {
  en: {
    title: 'Shop',
    search: 'Search all shops',
    shops: 'Shops near you',
    products: 'Products',
    emptyTitle: 'No products found',
    emptyMessage: 'No shop that delivers to you has this. Try another word or category.',
    clearFilters: 'Show everything',
  },
  es: {
    title: 'Tiendas',
    search: 'Busca en todas las tiendas',
    shops: 'Tiendas cerca de ti',
    products: 'Productos',
    emptyTitle: 'No encontramos productos',
    emptyMessage: 'Ninguna tienda de tu zona tiene esto. Prueba con otra palabra o categoría.',
    clearFilters: 'Ver todo',
  },
});
