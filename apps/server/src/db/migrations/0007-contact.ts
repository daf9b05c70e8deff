export const CONTACT_SQL = `
-- A conversation belongs to one order and one courier.
CREATE TABLE chat_messages (
  id uuid PRIMARY KEY,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  order_id uuid NOT NULL REFERENCES orders,
  courier_id uuid NOT NULL REFERENCES users,
  sender_id uuid NOT NULL REFERENCES users,
  text text NOT NULL,
  is_read boolean NOT NULL DEFAULT false,
  idempotency_key text,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON chat_messages (order_id, sequence);
CREATE INDEX ON chat_messages (courier_id);
CREATE INDEX ON chat_messages (created_at);

CREATE TABLE share_links (
  token_hash text PRIMARY KEY,
  order_id uuid NOT NULL REFERENCES orders,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON share_links (order_id);

CREATE TABLE push_tokens (
  push_token text PRIMARY KEY,
  session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE
);

-- Messages that the push provider accepted, whose receipts have not been checked.
CREATE TABLE push_tickets (
  ticket_id text PRIMARY KEY,
  push_token text NOT NULL,
  created_at timestamptz NOT NULL,
  check_at timestamptz NOT NULL
);
CREATE INDEX ON push_tickets (check_at);

CREATE INDEX ON payments (user_id, purpose, sequence) WHERE purpose IN ('topup', 'merchant_payment');
`;
