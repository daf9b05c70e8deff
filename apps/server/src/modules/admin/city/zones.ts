import { assertAmountInRange } from '@superapp/domain/amount-rules.ts';
import type { ZoneInput } from '@superapp/domain/contract/admin-city.ts';
import { getCountry, type CountryCode } from '@superapp/domain/countries.ts';
import { DomainError } from '@superapp/domain/errors.ts';
import { LIMITS } from '@superapp/domain/limits.ts';
import { formatMoney, formatRate } from '@superapp/domain/money.ts';
import { isSimplePolygon } from '@superapp/domain/zones.ts';
import { encodeJson, type Database, type Row } from '../../../db/database.ts';
import { isWithinCountryBounds } from '../../places/country-bounds.ts';
import { listChanges, type AdminActions } from '../admin-action.ts';

function assertValidZone({ area, cashLimits }: ZoneInput, country: CountryCode): void {
  if (!area.every((vertex) => isWithinCountryBounds(vertex, country)))
    throw new DomainError('area_outside_country', `area has a vertex outside country=${country}`, { field: 'area' });
  if (!isSimplePolygon(area))
    throw new DomainError('area_self_intersects', 'area intersects itself or encloses nothing', { field: 'area' });

  const { step } = cashLimits;
  let minimum = step;
  for (const limitName of ['minimum', 'maximum', 'dailyMaximum'] as const) {
    const range = { minimum, maximum: LIMITS.amount, step };
    assertAmountInRange(`cashLimits.${limitName}`, cashLimits[limitName], range, getCountry(country).currency);
    minimum = cashLimits[limitName];
  }
}

function lockZone(db: Database, zoneId: string): Promise<Row<'zones'>> {
  return db
    .selectFrom('zones')
    .selectAll()
    .where('id', '=', zoneId)
    .forUpdate()
    .executeTakeFirstOrThrow(() => new DomainError('not_found', `zoneId=${zoneId} does not exist`));
}

export const ZONE_ACTIONS = {
  async 'POST /admin/zones'({ db }, { body }) {
    assertValidZone(body, body.country);
    const { id, name } = await db
      .insertInto('zones')
      .values({ ...body, name: body.name.trim(), area: encodeJson(body.area) })
      .returning(['id', 'name'])
      .executeTakeFirstOrThrow();
    return { action: 'zone_created', country: body.country, recordId: id, label: name };
  },

  async 'PUT /admin/zones/{zoneId}'({ db }, { params: { zoneId }, body }) {
    const zone = await lockZone(db, zoneId);
    const input = { ...body, name: body.name.trim() };
    assertValidZone(input, zone.country);
    await db
      .updateTable('zones')
      .set({ ...input, area: encodeJson(input.area) })
      .where('id', '=', zoneId)
      .execute();
    const formatAmount = (amount: number): string => formatMoney(amount, getCountry(zone.country).currency);
    const changes = listChanges(zone, input, {
      name: String,
      roadFactor: String,
      courierShareBps: formatRate,
      roundingStep: formatAmount,
      maxErrandPurchase: formatAmount,
    });
    return { action: 'zone_updated', country: zone.country, recordId: zoneId, label: input.name, changes };
  },

  async 'DELETE /admin/zones/{zoneId}'({ db }, { params: { zoneId } }) {
    const { country, name } = await lockZone(db, zoneId);
    if (await db.selectFrom('orders').select('id').where('zoneId', '=', zoneId).limit(1).executeTakeFirst())
      throw new DomainError('zone_in_use', `zoneId=${zoneId} has orders`);
    await db.deleteFrom('zones').where('id', '=', zoneId).execute();
    return { action: 'zone_deleted', country, recordId: zoneId, label: name };
  },
} satisfies Partial<AdminActions>;
