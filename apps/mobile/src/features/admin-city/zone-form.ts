import type { ZoneInput } from '@superapp/domain/contract/admin-city.ts';
import type { Currency } from '@superapp/domain/countries.ts';
import { createDecimalRule, createMoneyRule, createPercentRule, createTextRule } from '@superapp/domain/field-rules.ts';
import { calculatePolygonAreaKm2, type Point } from '@superapp/domain/geo.ts';
import { LIMITS } from '@superapp/domain/limits.ts';
import { BASIS_POINTS_PER_UNIT, convertBpsToPercent, formatDecimalAmount } from '@superapp/domain/money.ts';
import { TARIFF_NAMES, type CashLimits, type Tariff, type TariffName } from '@superapp/domain/pricing.ts';
import { isSimplePolygon } from '@superapp/domain/zones.ts';
import Joi from 'joi';
import type { Control } from 'react-hook-form';

export const TARIFF_PARTS = ['base', 'perKm', 'serviceFee'] as const;
const CASH_LIMIT_NAMES = ['step', 'minimum', 'maximum', 'dailyMaximum'] as const;
const TARIFF_FIELDS = TARIFF_NAMES.flatMap((name) => TARIFF_PARTS.map((part) => `${name}_${part}` as const));

type SettingName = 'maxErrandPurchase' | 'roundingStep' | 'roadFactor' | 'courierShareBps';
/** A zone as a flat form. `Value` is `string` as typed, and `number` once validated. */
type ZoneFields<Value> = Pick<ZoneInput, 'name' | 'area' | 'services'> &
  Record<(typeof TARIFF_FIELDS)[number] | keyof CashLimits | SettingName, Value>;
export type ZoneControl = Control<ZoneFields<string>, unknown, ZoneFields<number>>;

function createRecord<Key extends string, Value>(
  keys: readonly Key[],
  getValue: (key: Key) => Value,
): Record<Key, Value> {
  return Object.fromEntries(keys.map((key) => [key, getValue(key)])) as Record<Key, Value>;
}

export function createZoneSchema(currency: Currency): Joi.ObjectSchema<ZoneFields<number>> {
  const createAmountRule = (minimum: number): Joi.Schema =>
    createMoneyRule(currency, { minimum, maximum: LIMITS.amount });
  return Joi.object<ZoneFields<number>>({
    name: createTextRule(LIMITS.nameLength),
    area: Joi.array()
      .min(3)
      .custom((area: Point[], helpers) => (isSimplePolygon(area) ? area : helpers.error('polygon.simple'))),
    services: Joi.array(),
    ...createRecord([...TARIFF_FIELDS, 'maxErrandPurchase'], () => createAmountRule(0)),
    ...createRecord([...CASH_LIMIT_NAMES, 'roundingStep'], () => createAmountRule(1)),
    roadFactor: createDecimalRule(1, LIMITS.roadFactor),
    courierShareBps: createPercentRule(0, BASIS_POINTS_PER_UNIT),
  });
}

export function convertZoneToFields(zone: ZoneInput): ZoneFields<string> {
  return {
    name: zone.name,
    area: zone.area,
    services: zone.services,
    ...createRecord(TARIFF_FIELDS, (field) => {
      const [name, part] = field.split('_') as [TariffName, keyof Tariff];
      return formatDecimalAmount(zone.tariffs[name][part]);
    }),
    ...createRecord(CASH_LIMIT_NAMES, (name) => formatDecimalAmount(zone.cashLimits[name])),
    maxErrandPurchase: formatDecimalAmount(zone.maxErrandPurchase),
    roundingStep: formatDecimalAmount(zone.roundingStep),
    roadFactor: String(zone.roadFactor),
    courierShareBps: String(convertBpsToPercent(zone.courierShareBps)),
  };
}

export function convertFieldsToZone(fields: ZoneFields<number>): ZoneInput {
  const { name, area, services, maxErrandPurchase, roundingStep, roadFactor, courierShareBps } = fields;
  const tariffs = createRecord(TARIFF_NAMES, (tariff) =>
    createRecord(TARIFF_PARTS, (part) => fields[`${tariff}_${part}`]),
  );
  const cashLimits = createRecord(CASH_LIMIT_NAMES, (limit) => fields[limit]);
  return { name, area, services, tariffs, cashLimits, maxErrandPurchase, roundingStep, roadFactor, courierShareBps };
}

export function formatArea(vertices: readonly Point[]): string {
  return `${calculatePolygonAreaKm2(vertices).toLocaleString('en-US', { maximumSignificantDigits: 3 })}\u00a0km²`;
}
