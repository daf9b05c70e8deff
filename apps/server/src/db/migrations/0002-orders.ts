export const ORDERS_SQL = `
CREATE TYPE order_type AS ENUM ('delivery', 'shop', 'ride', 'errand', 'cash');
CREATE TYPE order_status AS ENUM
  ('payment_pending', 'placed', 'accepted', 'courier_assigned', 'picked_up', 'delivered', 'cancelled', 'rejected');
CREATE TYPE order_actor_role AS ENUM ('customer', 'merchant', 'courier', 'admin', 'system');
CREATE TYPE ride_class AS ENUM ('standard', 'luxury');
CREATE TYPE errand_kind AS ENUM ('send', 'receive', 'pay', 'buy');
CREATE TYPE payment_method AS ENUM ('cash', 'card', 'wallet');
CREATE TYPE promotion_kind AS ENUM ('percent', 'fixed', 'free_delivery');
CREATE TYPE offer_status AS ENUM ('open', 'skipped', 'expired');

CREATE TABLE promotions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  country country_code NOT NULL,
  code text NOT NULL CHECK (code = upper(code)),
  title jsonb NOT NULL,
  kind promotion_kind NOT NULL,
  -- Basis points for 'percent', minor units for 'fixed'.
  value bigint NOT NULL CHECK (value >= 0 AND (kind <> 'percent' OR value <= 10000)),
  min_subtotal bigint NOT NULL DEFAULT 0 CHECK (min_subtotal >= 0),
  max_discount bigint CHECK (max_discount > 0),
  order_types text[] NOT NULL CHECK (NOT 'cash' = ANY (order_types)),
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL CHECK (ends_at >= starts_at),
  max_uses_per_user integer NOT NULL CHECK (max_uses_per_user > 0),
  max_total_uses integer CHECK (max_total_uses > 0),
  -- If false, the code works but is not shown on Home.
  is_listed boolean NOT NULL DEFAULT true,
  UNIQUE (country, code)
);

CREATE TABLE orders (
  id uuid PRIMARY KEY,
  sequence bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
  number text NOT NULL,
  version integer NOT NULL DEFAULT 1,
  type order_type NOT NULL,
  status order_status NOT NULL,
  country country_code NOT NULL,
  zone_id uuid NOT NULL REFERENCES zones,
  customer_id uuid NOT NULL REFERENCES users,
  merchant_id uuid REFERENCES merchants,
  courier_id uuid REFERENCES users CHECK (courier_id <> customer_id),
  items jsonb NOT NULL,
  pickup jsonb,
  dropoff jsonb,
  dropoff_area text NOT NULL,
  distance_meters integer NOT NULL CHECK (distance_meters >= 0),
  road_factor double precision NOT NULL,
  note text,
  vehicle_class ride_class,
  errand_kind errand_kind,
  description text,
  max_purchase bigint,
  receipt_amount bigint CHECK (receipt_amount BETWEEN 0 AND max_purchase),
  cash_amount bigint,

  currency currency_code NOT NULL,
  subtotal bigint NOT NULL CHECK (subtotal >= 0),
  delivery_fee bigint NOT NULL CHECK (delivery_fee >= 0),
  service_fee bigint NOT NULL CHECK (service_fee >= 0),
  discount bigint NOT NULL CHECK (discount BETWEEN 0 AND subtotal + delivery_fee),
  total bigint NOT NULL CHECK (total = subtotal + delivery_fee + service_fee - discount),
  cancellation_fee bigint NOT NULL DEFAULT 0 CHECK (cancellation_fee BETWEEN 0 AND total),
  -- The part of the customer's outstanding balance that the courier collects with this order.
  outstanding_to_collect bigint NOT NULL DEFAULT 0 CHECK (outstanding_to_collect >= 0),
  commission_bps integer NOT NULL,
  cashback_bps integer NOT NULL,
  courier_share_bps integer NOT NULL,
  promotion_id uuid REFERENCES promotions,
  promotion_terms jsonb,
  payment_method payment_method NOT NULL,
  payment_id uuid NOT NULL,

  delivery_code text NOT NULL CHECK (delivery_code ~ '^[0-9]{4}$'),
  code_failure_count integer NOT NULL DEFAULT 0,
  code_verified_at timestamptz,
  photo_id uuid,
  receipt_photo_id uuid,
  proof_photo_id uuid,
  cancel_reason text CHECK ((cancel_reason IS NOT NULL) = (status IN ('cancelled', 'rejected'))),
  cancel_note text,
  attention_reason text,

  preparation_minutes integer NOT NULL,
  deadline_at timestamptz,
  dispatch_starts_at timestamptz,
  placed_at timestamptz,
  estimated_ready_at timestamptz,
  ready_at timestamptz,
  arrived_at_pickup_at timestamptz,
  picked_up_at timestamptz,
  arrived_at_dropoff_at timestamptz,
  ended_at timestamptz CHECK ((ended_at IS NOT NULL) = (status IN ('delivered', 'cancelled', 'rejected'))),
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  CHECK (courier_id IS NOT NULL OR status NOT IN ('courier_assigned', 'picked_up', 'delivered'))
);
CREATE INDEX ON orders (customer_id, sequence);
CREATE INDEX ON orders (merchant_id, sequence) WHERE merchant_id IS NOT NULL;
CREATE INDEX ON orders (merchant_id, ended_at) WHERE merchant_id IS NOT NULL;
CREATE INDEX ON orders (courier_id, sequence) WHERE courier_id IS NOT NULL;
CREATE INDEX ON orders (promotion_id, customer_id) WHERE promotion_id IS NOT NULL AND cancel_reason IS NULL;
CREATE INDEX ON orders (deadline_at) WHERE deadline_at IS NOT NULL;
CREATE INDEX ON orders (zone_id, dispatch_starts_at) WHERE dispatch_starts_at IS NOT NULL;
CREATE UNIQUE INDEX orders_one_job_per_courier ON orders (courier_id)
  WHERE courier_id IS NOT NULL AND ended_at IS NULL;

CREATE FUNCTION reject_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% on table % violates %', TG_OP, TG_TABLE_NAME, TG_NAME USING ERRCODE = 'check_violation';
END $$;

CREATE TRIGGER terminal_status_is_final BEFORE UPDATE OF status ON orders FOR EACH ROW
  WHEN (OLD.ended_at IS NOT NULL AND NEW.status <> OLD.status) EXECUTE FUNCTION reject_change();

CREATE TABLE order_events (
  order_id uuid NOT NULL REFERENCES orders,
  -- The order's version and status after the event.
  version integer NOT NULL,
  status order_status NOT NULL,
  type text NOT NULL,
  actor_role order_actor_role NOT NULL,
  actor_id uuid,
  device_time timestamptz,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (order_id, version)
);

CREATE TABLE offers (
  order_id uuid NOT NULL REFERENCES orders,
  courier_id uuid NOT NULL REFERENCES users,
  status offer_status NOT NULL,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (order_id, courier_id)
);
CREATE INDEX ON offers (courier_id) WHERE status = 'open';

CREATE TABLE ratings (
  order_id uuid PRIMARY KEY REFERENCES orders,
  from_user_id uuid NOT NULL REFERENCES users,
  stars integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
  comment text,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON ratings (from_user_id);

-- Private photos, encoded as WebP. order_id is set when the photo is attached.
CREATE TABLE photos (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  order_id uuid REFERENCES orders,
  content bytea NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON photos (user_id) WHERE order_id IS NULL;
CREATE INDEX ON photos (order_id);
`;
