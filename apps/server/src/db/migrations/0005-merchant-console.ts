export const MERCHANT_CONSOLE_SQL = `
ALTER TABLE orders ADD COLUMN removed_items jsonb;

-- The merchant that uploaded the image. Only that merchant can attach it.
ALTER TABLE images ADD COLUMN merchant_id uuid REFERENCES merchants;
CREATE INDEX ON images (merchant_id, created_at);
CREATE INDEX ON items (image_id) WHERE image_id IS NOT NULL;
CREATE INDEX ON merchants (image_id) WHERE image_id IS NOT NULL;
`;
