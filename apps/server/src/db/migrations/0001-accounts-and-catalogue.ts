export const ACCOUNTS_AND_CATALOGUE_SQL = String.raw`
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;

CREATE FUNCTION normalize_search_text(input text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN lower(unaccent('unaccent'::regdictionary, input));

CREATE TYPE country_code AS ENUM ('SV', 'HN', 'GT', 'NI', 'DO', 'JM');
CREATE TYPE currency_code AS ENUM ('USD', 'HNL', 'GTQ', 'NIO', 'DOP', 'JMD');
CREATE TYPE language_code AS ENUM ('es', 'en');
CREATE TYPE user_role AS ENUM ('customer', 'courier', 'merchant_staff', 'admin');
CREATE TYPE requested_role AS ENUM ('courier', 'merchant_staff');
CREATE TYPE role_request_status AS ENUM ('pending', 'approved', 'rejected');
CREATE TYPE merchant_category AS ENUM ('restaurant', 'supermarket', 'convenience', 'pharmacy', 'shop', 'other');
CREATE TYPE shop_category AS ENUM
  ('clothing', 'accessories', 'electronics', 'appliances', 'cosmetics', 'home', 'office');
CREATE TYPE merchant_status AS ENUM ('pending', 'active', 'suspended');

-- Public catalogue images, encoded as WebP.
CREATE TABLE images (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  content bytea NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE zones (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  country country_code NOT NULL,
  name text NOT NULL,
  area jsonb NOT NULL CHECK (jsonb_array_length(area) >= 3),
  services text[] NOT NULL,
  tariffs jsonb NOT NULL,
  cash_limits jsonb NOT NULL,
  max_errand_purchase bigint NOT NULL CHECK (max_errand_purchase >= 0),
  rounding_step integer NOT NULL CHECK (rounding_step > 0),
  road_factor double precision NOT NULL CHECK (road_factor >= 1),
  courier_share_bps integer NOT NULL CHECK (courier_share_bps BETWEEN 0 AND 10000)
);
CREATE INDEX ON zones (country);

CREATE TABLE merchants (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  description text NOT NULL DEFAULT '',
  country country_code NOT NULL,
  category merchant_category NOT NULL,
  shop_category shop_category CHECK ((shop_category IS NOT NULL) = (category = 'shop')),
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  address_text text NOT NULL,
  image_id uuid REFERENCES images,
  hours jsonb NOT NULL DEFAULT '[]',
  paused boolean NOT NULL DEFAULT false,
  status merchant_status NOT NULL,
  delivery_radius_km double precision NOT NULL DEFAULT 8 CHECK (delivery_radius_km > 0 AND delivery_radius_km <= 50),
  cashback_bps integer NOT NULL DEFAULT 0 CHECK (cashback_bps BETWEEN 0 AND 2000),
  commission_bps integer NOT NULL DEFAULT 1500 CHECK (commission_bps BETWEEN 0 AND 10000),
  preparation_minutes integer NOT NULL DEFAULT 15 CHECK (preparation_minutes >= 0),
  pay_code text NOT NULL UNIQUE,
  rating_sum integer NOT NULL DEFAULT 0,
  rating_count integer NOT NULL DEFAULT 0,
  search_text text NOT NULL GENERATED ALWAYS AS (normalize_search_text(name || ' ' || description)) STORED,
  created_at timestamptz NOT NULL DEFAULT now()
);
-- 0.96 is the cosine of latitude 16 degrees. It makes planar distances accurate to 2% across the six countries.
CREATE INDEX merchants_location ON merchants USING gist (point(lng * 0.96, lat)) WHERE status = 'active';
CREATE INDEX ON merchants USING gin (search_text gin_trgm_ops);

CREATE TABLE sections (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  merchant_id uuid NOT NULL REFERENCES merchants,
  name text NOT NULL,
  sort_index integer NOT NULL,
  UNIQUE (merchant_id, sort_index) DEFERRABLE,
  UNIQUE (id, merchant_id)
);

CREATE TABLE items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  merchant_id uuid NOT NULL,
  section_id uuid NOT NULL,
  sort_index bigint GENERATED ALWAYS AS IDENTITY,
  name text NOT NULL,
  description text NOT NULL DEFAULT '',
  price bigint NOT NULL CHECK (price >= 0),
  in_stock boolean NOT NULL DEFAULT true,
  age_restricted boolean NOT NULL DEFAULT false,
  image_id uuid REFERENCES images,
  option_groups jsonb NOT NULL DEFAULT '[]',
  options jsonb NOT NULL DEFAULT '[]',
  search_text text NOT NULL GENERATED ALWAYS AS (normalize_search_text(name)) STORED,
  FOREIGN KEY (section_id, merchant_id) REFERENCES sections (id, merchant_id) ON DELETE CASCADE
);
CREATE INDEX ON items (section_id, sort_index);
CREATE INDEX ON items (merchant_id, id);
CREATE INDEX ON items USING gin (search_text gin_trgm_ops);

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  role user_role NOT NULL DEFAULT 'customer',
  name text NOT NULL DEFAULT '',
  phone text UNIQUE CHECK (phone ~ '^\+\d{8,15}$'),
  email text UNIQUE,
  country country_code,
  language language_code NOT NULL DEFAULT 'es',
  merchant_id uuid REFERENCES merchants CHECK ((merchant_id IS NOT NULL) = (role = 'merchant_staff')),
  suspended boolean NOT NULL DEFAULT false,
  deleted boolean NOT NULL DEFAULT false CHECK (deleted = (phone IS NULL AND email IS NULL)),
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON users (merchant_id) WHERE merchant_id IS NOT NULL;

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

-- Destinations (phone numbers and e-mail addresses), IP addresses and codes are stored only as HMACs.
CREATE TABLE sign_in_challenges (
  destination_hash text PRIMARY KEY,
  code_hash text,
  expires_at timestamptz NOT NULL,
  failure_count integer NOT NULL DEFAULT 0,
  last_failure_at timestamptz
);

CREATE TABLE sign_in_sends (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  destination_hash text NOT NULL,
  ip_hash text NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON sign_in_sends (destination_hash, created_at);
CREATE INDEX ON sign_in_sends (ip_hash, created_at);
CREATE INDEX ON sign_in_sends (created_at);

CREATE TABLE deleted_destinations (
  destination_hash text PRIMARY KEY,
  expires_at timestamptz NOT NULL
);

CREATE TABLE role_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  country country_code NOT NULL,
  role requested_role NOT NULL,
  status role_request_status NOT NULL DEFAULT 'pending',
  vehicle jsonb CHECK ((vehicle IS NOT NULL) = (role = 'courier')),
  business jsonb CHECK ((business IS NOT NULL) = (role = 'merchant_staff')),
  rejection_reason text,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON role_requests (user_id, sequence);
CREATE INDEX ON role_requests (status, sequence);
CREATE UNIQUE INDEX role_requests_one_pending ON role_requests (user_id) WHERE status = 'pending';

CREATE TABLE addresses (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  label text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  text text NOT NULL,
  note text
);
CREATE INDEX ON addresses (user_id);

CREATE TABLE courier_states (
  courier_id uuid PRIMARY KEY REFERENCES users,
  country country_code NOT NULL,
  vehicle jsonb NOT NULL,
  online boolean NOT NULL DEFAULT false,
  lat double precision,
  lng double precision,
  heading double precision NOT NULL DEFAULT 0,
  updated_at timestamptz,
  rating_sum integer NOT NULL DEFAULT 0,
  rating_count integer NOT NULL DEFAULT 0,
  CHECK (num_nulls(lat, lng, updated_at) IN (0, 3))
) WITH (fillfactor = 50);
CREATE INDEX ON courier_states (country) WHERE online;

CREATE TABLE idempotency_keys (
  user_id uuid NOT NULL,
  key text NOT NULL,
  request_hash text NOT NULL,
  resource_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, key)
);
CREATE INDEX ON idempotency_keys USING brin (created_at);
`;
