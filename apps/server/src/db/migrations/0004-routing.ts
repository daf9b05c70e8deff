export const ROUTING_SQL = `
-- The road geometry from pickup to drop-off, if a routing provider supplied one.
ALTER TABLE orders ADD COLUMN route jsonb;

-- Unlike created_at, it is kept when an expired offer is renewed.
ALTER TABLE offers ADD COLUMN first_created_at timestamptz;
`;
