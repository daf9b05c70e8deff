import {
  ACTIVE_ORDER_STATUSES,
  COURIER_JOB_STATUSES,
  DELIVERY_FAILURE_REASONS,
  type CancelReason,
  type OrderActorRole,
  type OrderStatus,
  type OrderType,
} from './enums.ts';
import { ORDER_TYPE_TRAITS } from './order-types.ts';

/** Resolves to the status in which an order awaits a courier, which depends on its type. */
const DISPATCHABLE = 'dispatchable';

interface OrderTransition {
  /** The actor roles that may perform the action, by current status. */
  from: Partial<Record<OrderStatus | typeof DISPATCHABLE, readonly OrderActorRole[]>>;
  /** Omitted if the action leaves the status unchanged. */
  to?: OrderStatus | typeof DISPATCHABLE;
}

const CANCELLING_ROLES = ['customer', 'admin', 'system'] as const;

const ORDER_TRANSITIONS = {
  confirm_payment: { from: { payment_pending: ['system'] }, to: 'placed' },
  accept: { from: { placed: ['merchant'] }, to: 'accepted' },
  reject: { from: { placed: ['merchant', 'system'] }, to: 'rejected' },
  mark_ready: { from: { accepted: ['merchant'], courier_assigned: ['merchant'] } },
  remove_line: { from: { placed: ['merchant'], accepted: ['merchant'], courier_assigned: ['merchant'] } },
  assign_courier: { from: { [DISPATCHABLE]: ['courier', 'admin'] }, to: 'courier_assigned' },
  release_courier: { from: { courier_assigned: ['courier', 'admin', 'system'] }, to: DISPATCHABLE },
  arrive: { from: { courier_assigned: ['courier'], picked_up: ['courier'] } },
  pickup: { from: { courier_assigned: ['courier'] }, to: 'picked_up' },
  record_receipt: { from: { picked_up: ['courier'] } },
  deliver: { from: { picked_up: ['courier', 'system'] }, to: 'delivered' },
  fail_delivery: { from: { picked_up: ['courier'] }, to: 'cancelled' },
  reissue_code: { from: { [DISPATCHABLE]: ['admin'], courier_assigned: ['admin'], picked_up: ['admin'] } },
  cancel: {
    from: {
      payment_pending: CANCELLING_ROLES,
      placed: CANCELLING_ROLES,
      accepted: CANCELLING_ROLES,
      courier_assigned: ['customer', 'admin'],
      picked_up: ['admin', 'system'],
    },
    to: 'cancelled',
  },
  rate: { from: { delivered: ['customer'] } },
  tip: { from: { delivered: ['customer'] } },
} as const satisfies Record<string, OrderTransition>;

export type OrderAction = keyof typeof ORDER_TRANSITIONS;
export const ORDER_ACTIONS = Object.keys(ORDER_TRANSITIONS) as OrderAction[];

interface OrderState {
  type: OrderType;
  status: OrderStatus;
}

function getDispatchableStatus(type: OrderType): OrderStatus {
  return ORDER_TYPE_TRAITS[type].hasMerchantStep ? 'accepted' : 'placed';
}

export function isAwaitingCourier(order: OrderState): boolean {
  return order.status === getDispatchableStatus(order.type);
}

export function isOrderActionAllowed(order: OrderState, action: OrderAction, role: OrderActorRole): boolean {
  const { from }: OrderTransition = ORDER_TRANSITIONS[action];
  const roles = from[order.status] ?? (isAwaitingCourier(order) ? from[DISPATCHABLE] : undefined);
  return roles?.includes(role) ?? false;
}

export function getNextOrderStatus(order: OrderState, action: OrderAction): OrderStatus {
  const { to = order.status }: OrderTransition = ORDER_TRANSITIONS[action];
  return to === DISPATCHABLE ? getDispatchableStatus(order.type) : to;
}

export function isOrderActive(order: { status: OrderStatus }): boolean {
  return ACTIVE_ORDER_STATUSES.some((status) => status === order.status);
}

export function hasActiveCourier(order: { status: OrderStatus }): boolean {
  return COURIER_JOB_STATUSES.some((status) => status === order.status);
}

export function isOrderShareable(order: OrderState): boolean {
  return ORDER_TYPE_TRAITS[order.type].isShareable && isOrderActive(order) && order.status !== 'payment_pending';
}

export function hasDeliveryFailed({ cancelReason }: { cancelReason: CancelReason | null }): boolean {
  return DELIVERY_FAILURE_REASONS.some((reason) => reason === cancelReason);
}
