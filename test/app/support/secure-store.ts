// An in-memory expo-secure-store that enforces its key syntax and iOS's size limit.

const MAX_VALUE_BYTES = 2048;

export const keychain = new Map();

function validateKey(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid SecureStore key: ${key}`);
}

export async function getItemAsync(key) {
  validateKey(key);
  return keychain.get(key) ?? null;
}

export async function setItemAsync(key, value) {
  validateKey(key);
  if (Buffer.byteLength(value) > MAX_VALUE_BYTES)
    throw new Error(`The value of ${key} exceeds ${MAX_VALUE_BYTES} bytes`);
  keychain.set(key, value);
}

export async function deleteItemAsync(key) {
  validateKey(key);
  keychain.delete(key);
}
