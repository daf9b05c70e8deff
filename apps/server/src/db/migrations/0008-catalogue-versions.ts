const TRIGGER_SQL = ['items', 'sections']
  .flatMap((table) =>
    ['INSERT', 'UPDATE', 'DELETE'].map(
      (operation) => `
CREATE TRIGGER increment_version_after_${operation} AFTER ${operation} ON ${table}
  REFERENCING ${operation === 'DELETE' ? 'OLD' : 'NEW'} TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION increment_catalogue_versions();`,
    ),
  )
  .join('');

export const CATALOGUE_VERSIONS_SQL = `
-- The key of cached catalogue pages. It changes in the transaction of any write to a merchant's items or sections.
CREATE TABLE catalogue_versions (
  merchant_id uuid PRIMARY KEY REFERENCES merchants,
  version bigint NOT NULL
);

CREATE FUNCTION increment_catalogue_versions() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO catalogue_versions SELECT DISTINCT merchant_id, 1 FROM changed_rows
  ON CONFLICT (merchant_id) DO UPDATE SET version = catalogue_versions.version + 1;
  RETURN NULL;
END $$;
${TRIGGER_SQL}
`;
