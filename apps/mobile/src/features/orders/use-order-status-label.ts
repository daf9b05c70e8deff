import type { OrderStatus, OrderType } from '@superapp/domain/enums.ts';
import { useOrderTexts, type OrderTextKey } from './texts.ts';

const STATUS_TEXT_OVERRIDES: Partial<Record<OrderType, Partial<Record<OrderStatus, OrderTextKey>>>> = {
  ride: {
    placed: 'findingDriver',
    courier_assigned: 'driverAssigned',
    picked_up: 'tripStarted',
    delivered: 'tripEnded',
  },
  errand: { placed: 'findingCourier', delivered: 'completed' },
  cash: { placed: 'findingCourier' },
};

/** Returns a function that names an order's status in the wording of its type, for any role. */
export function useOrderStatusLabel(): (order: { type: OrderType; status: OrderStatus }) => string {
  const translate = useOrderTexts();
  return ({ type, status }) => translate(STATUS_TEXT_OVERRIDES[type]?.[status] ?? `status.${status}`);
}
