import { assertAmountInRange } from '@superapp/domain/amount-rules.ts';
import { isPurchaseErrand } from '@superapp/domain/order-types.ts';
import { getActorCountry } from '../../../actor.ts';
import { requireField } from '../../../require-field.ts';
import { calculateTariffCharges, GOODS_POLICY_DEFAULTS, type OrderTypePolicy } from './order-type-policy.ts';

export const ERRAND_POLICY: OrderTypePolicy = {
  ...GOODS_POLICY_DEFAULTS,
  specifyOrder(_db, actor, request) {
    const errandKind = requireField(request, 'errandKind');
    const maxPurchase = isPurchaseErrand(errandKind) ? requireField(request, 'maxPurchase') : null;
    return {
      pickup: requireField(request, 'pickup'),
      columns: { type: 'errand', errandKind, description: requireField(request, 'description').trim(), maxPurchase },
      calculateCharges(zone, distanceMeters) {
        if (maxPurchase !== null) {
          assertAmountInRange(
            'maxPurchase',
            maxPurchase,
            { minimum: 1, maximum: zone.maxErrandPurchase },
            getActorCountry(actor).currency,
          );
        }
        return calculateTariffCharges(zone, 'errand', distanceMeters, maxPurchase ?? 0);
      },
    };
  },
  // A recorded purchase has left the courier's cash even if the delivery then fails.
  getCourierCashOutlay: (order) => order.receiptAmount ?? (order.endedAt ? 0 : order.subtotal),
};
