import type { OrderType } from '@superapp/domain/enums.ts';
import { CASH_POLICY } from './cash-policy.ts';
import { ERRAND_POLICY } from './errand-policy.ts';
import { MERCHANT_ORDER_POLICY } from './merchant-order-policy.ts';
import type { OrderTypePolicy } from './order-type-policy.ts';
import { RIDE_POLICY } from './ride-policy.ts';

export const ORDER_TYPE_POLICIES: Record<OrderType, OrderTypePolicy> = {
  delivery: MERCHANT_ORDER_POLICY,
  shop: MERCHANT_ORDER_POLICY,
  ride: RIDE_POLICY,
  errand: ERRAND_POLICY,
  cash: CASH_POLICY,
};
