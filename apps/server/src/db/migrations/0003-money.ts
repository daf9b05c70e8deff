export const MONEY_SQL = `
CREATE TYPE payment_status AS ENUM ('pending', 'authorised', 'declined', 'captured', 'capture_failed', 'voided');
CREATE TYPE payment_purpose AS ENUM ('order', 'topup', 'merchant_payment', 'tip', 'outstanding_balance');
CREATE TYPE refund_status AS ENUM ('pending', 'refunded_to_card', 'refunded_to_wallet');
CREATE TYPE wallet_transaction_type AS ENUM ('topup', 'payment', 'cashback', 'refund');
CREATE TYPE ledger_account AS ENUM
  ('gateway', 'clearing', 'wallet', 'wallet_hold', 'outstanding', 'merchant', 'courier', 'courier_cash', 'platform', 'bank');

CREATE TABLE cards (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  provider_token text NOT NULL,
  brand text NOT NULL,
  last4 text NOT NULL CHECK (last4 ~ '^[0-9]{4}$'),
  expiry text NOT NULL,
  is_default boolean NOT NULL,
  UNIQUE (user_id, brand, last4, expiry)
);
CREATE UNIQUE INDEX cards_one_default ON cards (user_id) WHERE is_default;

CREATE TABLE payment_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  code text NOT NULL UNIQUE,
  merchant_id uuid NOT NULL REFERENCES merchants,
  amount bigint NOT NULL CHECK (amount > 0),
  expires_at timestamptz NOT NULL
);

CREATE TABLE payments (
  id uuid PRIMARY KEY,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  purpose payment_purpose NOT NULL,
  method payment_method NOT NULL,
  status payment_status NOT NULL,
  order_id uuid REFERENCES orders CHECK ((order_id IS NOT NULL) = (purpose IN ('order', 'tip'))),
  merchant_id uuid REFERENCES merchants,
  payment_request_id uuid REFERENCES payment_requests,
  card jsonb,
  currency currency_code NOT NULL,
  amount bigint NOT NULL CHECK (amount >= 0),
  -- The amount to capture; 0 releases the hold. Null until it is decided.
  settlement_amount bigint CHECK (settlement_amount BETWEEN 0 AND amount),
  captured_amount bigint NOT NULL DEFAULT 0 CHECK (captured_amount BETWEEN 0 AND amount),
  refunded_amount bigint NOT NULL DEFAULT 0 CHECK (refunded_amount BETWEEN 0 AND captured_amount),
  -- Credited only when the status becomes 'captured'.
  cashback bigint NOT NULL DEFAULT 0 CHECK (cashback >= 0),
  cashback_reversed bigint NOT NULL DEFAULT 0 CHECK (cashback_reversed BETWEEN 0 AND cashback),
  decline_reason text,
  hold_expires_at timestamptz,
  created_at timestamptz NOT NULL,
  CHECK (status = 'captured' OR captured_amount = 0)
);
CREATE INDEX ON payments (user_id, purpose);
CREATE INDEX ON payments (merchant_id, sequence) WHERE purpose = 'merchant_payment';
CREATE UNIQUE INDEX payments_one_tip_per_order ON payments (order_id)
  WHERE purpose = 'tip' AND status IN ('pending', 'authorised', 'captured');
CREATE UNIQUE INDEX payments_one_per_request ON payments (payment_request_id)
  WHERE payment_request_id IS NOT NULL AND status IN ('pending', 'authorised', 'captured');

CREATE TABLE refunds (
  id uuid PRIMARY KEY,
  payment_id uuid NOT NULL REFERENCES payments,
  amount bigint NOT NULL CHECK (amount > 0),
  reason text NOT NULL,
  status refund_status NOT NULL,
  created_by uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON refunds (payment_id);

-- The entries that share (kind, reference_id) form one ledger transaction. A positive amount is a credit.
CREATE TABLE ledger_entries (
  reference_id uuid NOT NULL,
  kind text NOT NULL,
  entry_index smallint NOT NULL,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  account ledger_account NOT NULL,
  owner_id uuid CHECK ((owner_id IS NULL) = (account IN ('gateway', 'platform', 'bank'))),
  currency currency_code NOT NULL,
  amount bigint NOT NULL CHECK (amount <> 0),
  order_id uuid,
  payment_id uuid,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (reference_id, kind, entry_index)
);
CREATE INDEX ledger_entries_by_owner ON ledger_entries (owner_id, account, currency, created_at) INCLUDE (amount)
  WHERE owner_id IS NOT NULL;

CREATE FUNCTION assert_entries_sum_to_zero() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF EXISTS (
    SELECT FROM inserted_entries GROUP BY reference_id, kind HAVING sum(amount) <> 0 OR min(currency) <> max(currency)
  ) THEN
    RAISE EXCEPTION 'ledger transaction does not sum to zero in one currency' USING ERRCODE = 'check_violation';
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER entries_sum_to_zero AFTER INSERT ON ledger_entries
  REFERENCING NEW TABLE AS inserted_entries FOR EACH STATEMENT EXECUTE FUNCTION assert_entries_sum_to_zero();
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON ledger_entries
  FOR EACH STATEMENT EXECUTE FUNCTION reject_change();

CREATE TABLE wallets (
  user_id uuid NOT NULL REFERENCES users,
  currency currency_code NOT NULL,
  balance bigint NOT NULL DEFAULT 0 CHECK (balance >= 0),
  held bigint NOT NULL DEFAULT 0 CHECK (held >= 0),
  outstanding_balance bigint NOT NULL DEFAULT 0 CHECK (outstanding_balance >= 0),
  cashback_earned bigint NOT NULL DEFAULT 0 CHECK (cashback_earned >= 0),
  PRIMARY KEY (user_id, currency)
);

CREATE TABLE wallet_transactions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL,
  currency currency_code NOT NULL,
  type wallet_transaction_type NOT NULL,
  amount bigint NOT NULL CHECK (amount <> 0),
  payment_id uuid REFERENCES payments,
  created_at timestamptz NOT NULL,
  FOREIGN KEY (user_id, currency) REFERENCES wallets
);
CREATE INDEX ON wallet_transactions (user_id, currency, sequence);
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON wallet_transactions
  FOR EACH STATEMENT EXECUTE FUNCTION reject_change();
`;
