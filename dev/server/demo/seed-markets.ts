import type { CountryCode } from '@superapp/domain/countries.ts';
import { createCircle } from '@superapp/domain/geo.ts';
import { DAY_MS } from '@superapp/domain/timeouts.ts';
import { getDefaultZoneSettings } from '@superapp/domain/zones.ts';
import { encodeJson, type Database } from '@superapp/server/db/database.ts';
import { convertUsd, createDemoId, MARKETS, type DemoCity } from './cities.ts';

export const ZONE_RADIUS_KM = 25;
const ZONE_VERTEX_COUNT = 12;
const PROMOTION_DURATION_MS = 730 * DAY_MS;

export function getZoneId(city: DemoCity): string {
  return createDemoId('zone', city.name);
}

export async function seedZone(db: Database, city: DemoCity): Promise<void> {
  const { country } = city;
  await db
    .insertInto('zones')
    .values({
      id: getZoneId(city),
      country,
      name: city.name,
      area: encodeJson(createCircle(city.center, ZONE_RADIUS_KM, ZONE_VERTEX_COUNT)),
      ...getDefaultZoneSettings(country),
    })
    .execute();
}

export async function seedPromotions(db: Database, country: CountryCode): Promise<void> {
  const isEnglish = MARKETS[country].language === 'en';
  const commonTerms = {
    country,
    startsAt: new Date(Date.now() - DAY_MS),
    endsAt: new Date(Date.now() + PROMOTION_DURATION_MS),
    maxUsesPerUser: 3,
  };
  await db
    .insertInto('promotions')
    .values([
      {
        ...commonTerms,
        code: 'HOLA20',
        title: encodeJson({ es: '20% en tu pedido', en: '20% off your order' }),
        kind: 'percent',
        value: 2000,
        minSubtotal: convertUsd(3.85, country, 20 * MARKETS[country].priceStep),
        maxDiscount: convertUsd(10, country),
        orderTypes: ['delivery', 'shop'],
      },
      {
        ...commonTerms,
        code: isEnglish ? 'FREEDELIVERY' : 'ENVIOGRATIS',
        title: encodeJson({ es: 'Envío gratis', en: 'Free delivery' }),
        kind: 'free_delivery',
        value: 0,
        minSubtotal: convertUsd(8, country, 20 * MARKETS[country].priceStep),
        orderTypes: ['delivery', 'shop'],
      },
      {
        ...commonTerms,
        code: isEnglish ? 'RIDE' : 'VIAJE',
        title: encodeJson({ es: 'Ahorra en tu viaje', en: 'Save on your ride' }),
        kind: 'fixed',
        value: convertUsd(1, country),
        orderTypes: ['ride'],
      },
    ])
    .execute();
}
