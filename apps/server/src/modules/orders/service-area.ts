import type { ServiceArea } from '@superapp/domain/contract/catalogue.ts';
import type { OrderType, PaymentMethod } from '@superapp/domain/enums.ts';
import type { Point } from '@superapp/domain/geo.ts';
import { ORDER_TYPE_TRAITS } from '@superapp/domain/order-types.ts';
import { getActorCountry } from '../../actor.ts';
import type { Actor, ServerContext } from '../../context.ts';
import { PAYMENT_METHOD_POLICIES } from '../payments/payment-methods.ts';
import { findZone, listZones } from '../zones/zone-queries.ts';
import { getRemainingCashAllowance } from './policies/cash-policy.ts';

/** The methods that the type allows and this deployment supports. */
export function listPaymentMethods({ paymentGateway }: ServerContext, type: OrderType): PaymentMethod[] {
  return ORDER_TYPE_TRAITS[type].paymentMethods.filter(
    (method) => paymentGateway || !PAYMENT_METHOD_POLICIES[method].usesGateway,
  );
}

export async function getServiceArea(context: ServerContext, actor: Actor, point: Point): Promise<ServiceArea> {
  const { db, clock } = context;
  const { code, currency } = getActorCountry(actor);
  const zone = findZone(await listZones(db, code), point);
  if (!zone) return { isCovered: false, services: [], currency, maxErrandPurchase: 0, cashLimits: null };

  const services = zone.services.filter((type) => listPaymentMethods(context, type).length > 0);
  const cashLimits = services.includes('cash')
    ? { ...zone.cashLimits, remainingToday: await getRemainingCashAllowance(db, actor.userId, zone, clock.getNow()) }
    : null;
  return { isCovered: true, services, currency, maxErrandPurchase: zone.maxErrandPurchase, cashLimits };
}
