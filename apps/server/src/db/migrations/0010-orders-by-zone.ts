export const ORDERS_BY_ZONE_SQL = `
-- Deleting a zone checks that no order references it.
CREATE INDEX orders_by_zone ON orders (zone_id);
`;
