export const MONEY_CONTROLS_SQL = `
-- Cash requests only: the zone's daily maximum at placement.
ALTER TABLE orders ADD COLUMN daily_cash_limit bigint CHECK (daily_cash_limit >= cash_amount);

CREATE INDEX counter_payments_by_currency ON payments (currency, sequence) WHERE purpose = 'merchant_payment';
CREATE INDEX counter_payments_by_number ON payments (upper(right(id::text, 6))) WHERE purpose = 'merchant_payment';
`;
