export const MAX_VALUE_BYTES = 2 * 1024 * 1024;
const MAX_TOTAL_BYTES = 6 * 1024 * 1024;

export const storedValues = new Map();

/** An in-memory AsyncStorage that enforces Android's size limits. */
export const asyncStorage = {
  async getItem(key) {
    const value = storedValues.get(key) ?? null;
    if (value && Buffer.byteLength(value) > MAX_VALUE_BYTES)
      throw new Error("Row too big to fit into CursorWindow");
    return value;
  },
  async setItem(key, value) {
    const values = [...new Map(storedValues).set(key, value).values()];
    if (Buffer.byteLength(values.join("")) > MAX_TOTAL_BYTES)
      throw new Error("database or disk is full");
    storedValues.set(key, value);
  },
  async removeItem(key) {
    storedValues.delete(key);
  },
};
