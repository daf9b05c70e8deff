export const OPERATIONS_SQL = `
CREATE TYPE place_kind AS ENUM ('city', 'town', 'village', 'neighbourhood', 'landmark');

CREATE TABLE places (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  country country_code NOT NULL,
  text text NOT NULL,
  kind place_kind NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  population integer NOT NULL,
  search_text text NOT NULL GENERATED ALWAYS AS (normalize_search_text(text)) STORED,
  UNIQUE (lat, lng, country, text)
);
CREATE INDEX ON places (country, sequence);
CREATE INDEX ON places USING gin (search_text gin_trgm_ops);
CREATE INDEX places_location ON places USING gist (point(lng * 0.96, lat));

-- People appear only as references, and note is erased with the account of user_id or of the order's customer.
CREATE TABLE audit_entries (
  id uuid PRIMARY KEY,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  admin_id uuid NOT NULL REFERENCES users,
  action text NOT NULL,
  country country_code NOT NULL,
  user_id uuid REFERENCES users,
  merchant_id uuid REFERENCES merchants,
  order_id uuid REFERENCES orders,
  record_id uuid,
  label text,
  amount bigint,
  row_count integer,
  changes jsonb NOT NULL,
  note text,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON audit_entries (country, sequence);
CREATE INDEX ON audit_entries (country, created_at);
CREATE INDEX ON audit_entries (user_id) WHERE user_id IS NOT NULL;
CREATE INDEX ON audit_entries (order_id) WHERE order_id IS NOT NULL;
CREATE TRIGGER append_only BEFORE DELETE OR TRUNCATE OR UPDATE OF
  id, admin_id, action, country, user_id, merchant_id, order_id, record_id, label, amount, row_count, changes, created_at
  ON audit_entries FOR EACH STATEMENT EXECUTE FUNCTION reject_change();

ALTER TABLE merchants ADD COLUMN sequence bigint GENERATED ALWAYS AS IDENTITY;
CREATE INDEX ON merchants (country, sequence);
CREATE INDEX users_couriers ON users (sequence) WHERE role = 'courier';

CREATE INDEX orders_by_number ON orders (number);
CREATE INDEX orders_active ON orders (country, sequence) WHERE ended_at IS NULL;
CREATE INDEX orders_past ON orders (country, sequence) WHERE ended_at IS NOT NULL;
CREATE INDEX orders_by_end ON orders (country, ended_at) WHERE ended_at IS NOT NULL;
CREATE INDEX orders_flagged ON orders (country) WHERE attention_reason IS NOT NULL;
`;
