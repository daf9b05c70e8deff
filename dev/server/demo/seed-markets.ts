import type { CountryCode } from '@superapp/domain/countries.ts';
import { ORDER_TYPES } from '@superapp/domain/enums.ts';
import { createCircle } from '@superapp/domain/geo.ts';
import type { Tariff } from '@superapp/domain/pricing.ts';
import { DAY_MS } from '@superapp/domain/timeouts.ts';
import { encodeJson, type Database } from '@superapp/server/db/database.ts';
import { convertUsd, createDemoId, MARKETS, type DemoCity } from './cities.ts';

export const ZONE_RADIUS_KM = 25;
const ZONE_VERTEX_COUNT = 12;
const PROMOTION_DURATION_MS = 730 * DAY_MS;
/** Transport in Kingston costs more, in US dollars, than in the other cities. */
const TARIFF_MULTIPLIERS: Partial<Record<CountryCode, number>> = { JM: 1.8 };

export function getZoneId(city: DemoCity): string {
  return createDemoId('zone', city.name);
}

export async function seedZone(db: Database, city: DemoCity): Promise<void> {
  const { country } = city;
  const { feeStep: roundingStep, cashStep, roadFactor } = MARKETS[country];
  const convertFee = (usd: number): number =>
    convertUsd(usd * (TARIFF_MULTIPLIERS[country] ?? 1), country, roundingStep);
  const convertTariff = (usd: Tariff): Tariff => ({
    base: convertFee(usd.base),
    perKm: convertFee(usd.perKm),
    serviceFee: convertFee(usd.serviceFee),
  });
  const maxCashAmount = convertUsd(190, country, 10 * cashStep);

  await db
    .insertInto('zones')
    .values({
      id: getZoneId(city),
      country,
      name: city.name,
      area: encodeJson(createCircle(city.center, ZONE_RADIUS_KM, ZONE_VERTEX_COUNT)),
      services: [...ORDER_TYPES],
      tariffs: encodeJson({
        delivery: convertTariff({ base: 1, perKm: 0.3, serviceFee: 0.25 }),
        shop: convertTariff({ base: 1.5, perKm: 0.3, serviceFee: 0.4 }),
        errand: convertTariff({ base: 1.9, perKm: 0.4, serviceFee: 0.4 }),
        cash: convertTariff({ base: 1.5, perKm: 0, serviceFee: 1 }),
        standard: convertTariff({ base: 1.75, perKm: 0.55, serviceFee: 0.25 }),
        luxury: convertTariff({ base: 3.5, perKm: 1.1, serviceFee: 0.5 }),
      }),
      cashLimits: encodeJson({
        step: cashStep,
        minimum: 2 * cashStep,
        maximum: maxCashAmount,
        dailyMaximum: 2 * maxCashAmount,
      }),
      maxErrandPurchase: maxCashAmount / 2,
      roundingStep,
      roadFactor,
      courierShareBps: 8000,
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
