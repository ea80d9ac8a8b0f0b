import * as SecureStore from "expo-secure-store";
import type { ReactNativeAsyncStorage } from "firebase/auth";

/** Some iOS releases reject values over 2 KB; 500 code points are at most 2,000 UTF-8 bytes. */
const CHUNK_PATTERN = /[^]{1,500}/gu;
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** SecureStore rejects the colons and brackets in Firebase's keys. */
const toIndexKey = (key: string): string => key.replace(/[^\w.-]/g, "_");

async function readChunkKeys(key: string): Promise<string[]> {
  return JSON.parse((await SecureStore.getItemAsync(toIndexKey(key), OPTIONS)) ?? "[]");
}

async function deleteKeys(keys: string[]): Promise<void> {
  for (const key of keys) await SecureStore.deleteItemAsync(key, OPTIONS);
}

/** Stores each value in the keychain as chunks, plus an index entry that lists the chunk keys. */
export const secureStorage: ReactNativeAsyncStorage = {
  async getItem(key) {
    const chunkKeys = await readChunkKeys(key);
    const chunks = await Promise.all(
      chunkKeys.map((chunkKey) => SecureStore.getItemAsync(chunkKey, OPTIONS)),
    );
    return chunks.length === 0 || chunks.includes(null) ? null : chunks.join("");
  },

  // Writes alternate between slots "a" and "b", so a crash mid-write leaves the old value intact.
  async setItem(key, value) {
    const oldKeys = await readChunkKeys(key);
    const slot = oldKeys[0]?.endsWith(".a") ? "b" : "a";
    const newKeys: string[] = [];
    for (const chunk of value.match(CHUNK_PATTERN) ?? []) {
      const chunkKey = `${toIndexKey(key)}.${newKeys.length}.${slot}`;
      await SecureStore.setItemAsync(chunkKey, chunk, OPTIONS);
      newKeys.push(chunkKey);
    }
    await SecureStore.setItemAsync(toIndexKey(key), JSON.stringify(newKeys), OPTIONS);
    await deleteKeys(oldKeys);
  },

  async removeItem(key) {
    await deleteKeys([toIndexKey(key), ...(await readChunkKeys(key))]);
  },
};
