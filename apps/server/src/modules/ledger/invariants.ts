import { COUNTRY_CODES } from '@superapp/domain/countries.ts';
import { ORDER_RELATIONS, ORDER_STATUSES, ORDER_TYPES } from '@superapp/domain/enums.ts';
import { getNextOrderStatus, isOrderActionAllowed, ORDER_ACTIONS } from '@superapp/domain/order-transitions.ts';
import { sql, type RawBuilder } from 'kysely';
import { selectLocalDate, type Database } from '../../db/database.ts';

const MAX_ROWS_PER_INVARIANT = 20;

/** `type:from:to:role` for every status change that the transition table allows. */
const ALLOWED_TRANSITIONS = ORDER_TYPES.flatMap((type) =>
  ORDER_STATUSES.flatMap((status) =>
    ORDER_ACTIONS.flatMap((action) =>
      [...ORDER_RELATIONS, 'system' as const]
        .filter((role) => isOrderActionAllowed({ type, status }, action, role))
        .map((role) => [type, status, getNextOrderStatus({ type, status }, action), role].join(':')),
    ),
  ),
);

/** Each query returns the rows that violate the invariant. Invariants that a constraint enforces are not repeated. */
const VIOLATION_QUERIES: Record<string, RawBuilder<unknown>> = {
  ledger_transactions_sum_to_zero: sql`
    SELECT reference_id, kind, sum(amount) FROM ledger_entries
    GROUP BY reference_id, kind HAVING sum(amount) <> 0 OR min(currency) <> max(currency)`,

  wallets_equal_their_entries: sql`
    SELECT * FROM wallets FULL JOIN (
      SELECT owner_id AS user_id, currency,
        sum(amount) FILTER (WHERE account = 'wallet') AS expected_balance,
        sum(amount) FILTER (WHERE account = 'wallet_hold') AS expected_held,
        -sum(amount) FILTER (WHERE account = 'outstanding') AS expected_outstanding_balance
      FROM ledger_entries WHERE account IN ('wallet', 'wallet_hold', 'outstanding') GROUP BY owner_id, currency
    ) AS sums USING (user_id, currency)
    WHERE (balance, held, outstanding_balance) IS DISTINCT FROM
      (coalesce(expected_balance, 0), coalesce(expected_held, 0), coalesce(expected_outstanding_balance, 0))`,

  wallets_equal_their_history: sql`
    SELECT user_id, currency, balance, sum(amount) AS expected_balance
    FROM wallets LEFT JOIN wallet_transactions USING (user_id, currency)
    GROUP BY user_id, currency, balance HAVING balance <> coalesce(sum(amount), 0)`,

  wallets_equal_their_payments: sql`
    SELECT * FROM wallets FULL JOIN (
      SELECT user_id, currency,
        sum(amount) FILTER (WHERE method = 'wallet' AND status = 'authorised') AS expected_held,
        sum(cashback - cashback_reversed) FILTER (WHERE status = 'captured') AS expected_cashback_earned
      FROM payments GROUP BY user_id, currency
    ) AS sums USING (user_id, currency)
    WHERE coalesce(held, 0) <> coalesce(expected_held, 0)
      OR coalesce(cashback_earned, 0) <> coalesce(expected_cashback_earned, 0)`,

  gateway_entries_equal_card_movements: sql`
    SELECT payment_id, sum(amount) AS difference FROM (
      SELECT payment_id, amount FROM ledger_entries WHERE account = 'gateway'
      UNION ALL SELECT id, captured_amount FROM payments WHERE method = 'card'
      UNION ALL SELECT payment_id, -amount FROM refunds WHERE status = 'refunded_to_card'
    ) AS movements GROUP BY payment_id HAVING sum(amount) <> 0`,

  settled_clearing_accounts_are_empty: sql`
    SELECT owner_id, sum(amount) FROM ledger_entries WHERE account = 'clearing' GROUP BY owner_id
    HAVING sum(amount) <> 0
      AND NOT EXISTS (SELECT FROM payments WHERE id = owner_id AND status = 'authorised')
      AND NOT EXISTS (SELECT FROM refunds WHERE id = owner_id AND status = 'pending')`,

  refunds_equal_refunded_amounts: sql`
    SELECT payments.id, refunded_amount, sum(refunds.amount) AS expected_refunded_amount
    FROM payments LEFT JOIN refunds ON payment_id = payments.id
    GROUP BY payments.id HAVING refunded_amount <> coalesce(sum(refunds.amount), 0)`,

  cashback_is_reversed_in_proportion: sql`
    SELECT id, cashback, cashback_reversed, captured_amount, refunded_amount FROM payments
    WHERE cashback_reversed <> coalesce(cashback * refunded_amount / nullif(captured_amount, 0), 0)`,

  orders_agree_with_their_payments: sql`
    SELECT orders.id, orders.status, total, cancellation_fee, payments.status AS payment_status, amount, settlement_amount
    FROM orders LEFT JOIN payments ON payments.id = orders.payment_id
    WHERE payments.id IS NULL OR amount < total OR CASE
      WHEN orders.status = 'payment_pending' THEN payments.status <> 'pending'
      WHEN ended_at IS NULL THEN payments.status <> 'authorised'
      WHEN orders.status = 'delivered' THEN settlement_amount IS DISTINCT FROM total
      WHEN cancel_reason = 'payment_declined' THEN payments.status <> 'declined'
      WHEN cancel_reason = 'capture_declined' THEN payments.status <> 'capture_failed'
      ELSE settlement_amount IS DISTINCT FROM cancellation_fee END`,

  unfinished_payments_have_a_job: sql`
    SELECT id::text, 'reconcile_payment' AS job_name FROM payments WHERE status = 'pending'
    UNION ALL SELECT id::text, 'settle_payment' FROM payments WHERE status = 'authorised' AND settlement_amount IS NOT NULL
    UNION ALL SELECT id::text, 'send_refund' FROM refunds WHERE status = 'pending'
    EXCEPT SELECT coalesce(data ->> 'paymentId', data ->> 'refundId'), name FROM pgboss.job WHERE state <= 'active'`,

  status_changes_follow_the_transition_table: sql`
    SELECT order_id, previous_status, event.status, actor_role, orders.status AS order_status FROM (
      SELECT *, lag(status, 1, 'payment_pending') OVER history AS previous_status, lead(version) OVER history AS next_version
      FROM order_events WINDOW history AS (PARTITION BY order_id ORDER BY version)
    ) AS event JOIN orders ON orders.id = order_id
    WHERE (next_version IS NULL AND event.status <> orders.status) OR (event.status <> previous_status
      AND concat_ws(':', orders.type, previous_status, event.status, actor_role) <> ALL (${ALLOWED_TRANSITIONS}::text[]))`,

  promotion_uses_are_within_limits: sql`
    SELECT promotions.id, code, max(use_count) AS max_user_use_count, sum(use_count) AS total_use_count FROM promotions JOIN (
      SELECT promotion_id, count(*) AS use_count FROM orders WHERE cancel_reason IS NULL GROUP BY promotion_id, customer_id
    ) AS uses ON promotion_id = promotions.id
    GROUP BY promotions.id HAVING max(use_count) > max_uses_per_user OR sum(use_count) > max_total_uses`,

  daily_cash_totals_are_within_limits: sql.join(
    COUNTRY_CODES.map(
      (country) => sql`
    SELECT * FROM (
      SELECT id, customer_id, daily_cash_limit,
        sum(cash_amount) OVER (PARTITION BY customer_id, ${selectLocalDate('createdAt', country)} ORDER BY sequence) AS daily_total
      FROM orders WHERE country = ${country} AND cash_amount IS NOT NULL AND cancel_reason IS NULL
    ) AS requests WHERE daily_total > daily_cash_limit`,
    ),
    sql` UNION ALL `,
  ),
};

export interface InvariantViolation {
  invariant: string;
  rows: unknown[];
}

/** Checks one consistent snapshot, so it is safe to run against a live database. */
export function findInvariantViolations(db: Database): Promise<InvariantViolation[]> {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(async (snapshot) => {
      const violations: InvariantViolation[] = [];
      for (const [invariant, query] of Object.entries(VIOLATION_QUERIES)) {
        const { rows } = await sql`SELECT * FROM (${query}) AS violation LIMIT ${MAX_ROWS_PER_INVARIANT}`.execute(
          snapshot,
        );
        if (rows.length > 0) violations.push({ invariant, rows });
      }
      return violations;
    });
}
