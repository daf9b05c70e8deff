/** A `KeyValueStorage` in memory. */
export function createMemoryStorage() {
  const valuesByKey = new Map();
  return {
    valuesByKey,
    getItem: async (key) => valuesByKey.get(key) ?? null,
    setItem: async (key, value) => void valuesByKey.set(key, value),
    removeItem: async (key) => void valuesByKey.delete(key),
  };
}
