export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const SIGN_IN_CODE_TTL_MS = 10 * MINUTE_MS;
export const SIGN_IN_FAILURE_WINDOW_MS = HOUR_MS;
export const SESSION_TTL_MS = 30 * DAY_MS;
export const DELETED_ACCOUNT_BLOCK_MS = 30 * DAY_MS;

export const PAYMENT_PENDING_TIMEOUT_MS = 10 * MINUTE_MS;
export const PAYMENT_REQUEST_TTL_MS = 5 * MINUTE_MS;
export const MERCHANT_RESPONSE_TIMEOUT_MS = 5 * MINUTE_MS;

/** Dispatch starts this long before a later ready time. */
export const DISPATCH_LEAD_TIME_MS = 15 * MINUTE_MS;
export const DISPATCH_TIMEOUT_MS = 10 * MINUTE_MS;
/** The longest that dispatch holds an order back for a better match. */
export const MAX_DISPATCH_HOLD_MS = 5 * MINUTE_MS;
export const OFFER_TTL_MS = 30 * SECOND_MS;
/** Time after its first offer at which an order is offered to every eligible courier nearby. */
export const OFFER_BROADCAST_DELAY_MS = 2 * MINUTE_MS;

export const ACTIVE_POSITION_INTERVAL_MS = 5 * SECOND_MS;
export const IDLE_POSITION_INTERVAL_MS = 30 * SECOND_MS;
/** Position age above which Tracking shows "Location delayed". */
export const POSITION_DELAYED_AGE_MS = 60 * SECOND_MS;
/** Position age above which a courier receives no offers. */
export const POSITION_DISPATCH_MAX_AGE_MS = 3 * IDLE_POSITION_INTERVAL_MS;
/** Position age above which a courier who has not picked up loses the job. */
export const COURIER_INACTIVITY_TIMEOUT_MS = 10 * MINUTE_MS;
/** Minimum time at the drop-off before a courier can report the customer as unreachable. */
export const UNREACHABLE_WAIT_MS = 10 * MINUTE_MS;

export const SHARE_LINK_TTL_MS = 6 * HOUR_MS;
/** How long after an order ends its share links still show the outcome. */
export const SHARE_LINK_GRACE_MS = HOUR_MS;

export function addMilliseconds(date: Date, durationMs: number): Date {
  return new Date(date.getTime() + durationMs);
}
