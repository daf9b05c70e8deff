import type { OrderLine, QuoteRequest } from '@superapp/domain/contract/order-schemas.ts';
import { DomainError } from '@superapp/domain/errors.ts';
import { calculateDistanceKm, type Point } from '@superapp/domain/geo.ts';
import { calculateUnitPrice, isOptionSelectionValid, listSelectedOptions } from '@superapp/domain/item-options.ts';
import { getOpeningState } from '@superapp/domain/opening-hours.ts';
import { getCategoryOrderType } from '@superapp/domain/order-types.ts';
import { calculateSubtotal } from '@superapp/domain/pricing.ts';
import type { Row } from '../../../db/database.ts';
import { defineLookup } from '../../../db/statements.ts';
import { requireField } from '../../../require-field.ts';
import { getCashbackBps, getVisibleMerchant } from '../../merchants/merchant-queries.ts';
import { calculateTariffCharges, GOODS_POLICY_DEFAULTS, type OrderTypePolicy } from './order-type-policy.ts';

const findItem = defineLookup('id', (db, anyId) =>
  db
    .selectFrom('items')
    .select(['id', 'merchantId', 'name', 'price', 'inStock', 'ageRestricted', 'optionGroups', 'options'])
    .where('id', '=', anyId),
);

function assertMerchantCanDeliver(merchant: Row<'merchants'>, dropoff: Point, now: Date): void {
  const distanceKm = calculateDistanceKm(merchant, dropoff);
  if (distanceKm > merchant.deliveryRadiusKm) {
    throw new DomainError(
      'address_out_of_range',
      `distanceKm=${distanceKm.toFixed(2)} exceeds deliveryRadiusKm=${merchant.deliveryRadiusKm}`,
      { field: 'dropoff' },
    );
  }
  const { isOpen, changesAt } = getOpeningState(merchant.hours, merchant.country, now);
  if (!isOpen) {
    throw new DomainError('merchant_closed', `merchantId=${merchant.id} is outside its opening hours`, {
      field: 'merchantId',
      opensAt: changesAt?.toISOString(),
    });
  }
  if (merchant.paused)
    throw new DomainError('merchant_paused', `merchantId=${merchant.id} has paused orders`, { field: 'merchantId' });
}

function priceLines(
  merchantId: string,
  requestedLines: NonNullable<QuoteRequest['items']>,
  items: Awaited<ReturnType<typeof findItem>>[],
): OrderLine[] {
  return requestedLines.map(({ itemId, qty, options: optionIds = [] }, index) => {
    const item = items[index]?.merchantId === merchantId ? items[index] : undefined;
    const details = { itemId, itemName: item?.name };
    if (!item?.inStock) {
      throw new DomainError(
        'item_unavailable',
        `itemId=${itemId} is out of stock or not sold by merchantId=${merchantId}`,
        { field: `items.${index}.itemId`, ...details },
      );
    }
    if (!isOptionSelectionValid(item, optionIds)) {
      throw new DomainError(
        'invalid_item_options',
        `options of itemId=${itemId} are unknown, repeated or outside a group's limits`,
        { field: `items.${index}.options`, ...details },
      );
    }
    const options = listSelectedOptions(item, optionIds).map(({ id, name, priceDelta }) => ({ id, name, priceDelta }));
    return {
      itemId,
      name: item.name,
      qty,
      unitPrice: calculateUnitPrice(item, optionIds),
      ageRestricted: item.ageRestricted,
      options,
    };
  });
}

/** Delivery and shop orders. The merchant's category decides which of the two an order is. */
export const MERCHANT_ORDER_POLICY: OrderTypePolicy = {
  ...GOODS_POLICY_DEFAULTS,
  async specifyOrder(db, actor, request, now) {
    const requestedLines = requireField(request, 'items');
    const [merchant, ...catalogueItems] = await Promise.all([
      getVisibleMerchant(db, actor, requireField(request, 'merchantId')),
      ...requestedLines.map(({ itemId }) => findItem(db, itemId)),
    ]);
    assertMerchantCanDeliver(merchant, request.dropoff, now);
    const items = priceLines(merchant.id, requestedLines, catalogueItems);
    const type = getCategoryOrderType(merchant.category);
    const { lat, lng, addressText, preparationMinutes, commissionBps } = merchant;
    return {
      pickup: { lat, lng, text: addressText },
      columns: {
        type,
        merchantId: merchant.id,
        items,
        preparationMinutes,
        commissionBps,
        cashbackBps: getCashbackBps(merchant, actor),
      },
      calculateCharges: (zone, distanceMeters) =>
        calculateTariffCharges(zone, type, distanceMeters, calculateSubtotal(items)),
    };
  },
};
