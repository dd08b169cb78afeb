export function createFakeSecureStore() {
  const items = new Map();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => items.set(key, value),
    deleteItem: async (key) => items.delete(key),
  };
}
