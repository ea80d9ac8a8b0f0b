import * as SecureStore from "expo-secure-store";
import type { ReactNativeAsyncStorage } from "firebase/auth";

/** Some iOS releases refuse a value over 2 KB, and a character takes up to three bytes. */
const PIECE = /[^]{1,500}/gu;
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** SecureStore refuses the colons and brackets in Firebase's keys. */
const indexKey = (key: string): string => key.replace(/[^\w.-]/g, "_");

async function readPieceKeys(key: string): Promise<string[]> {
  return JSON.parse((await SecureStore.getItemAsync(indexKey(key), OPTIONS)) ?? "[]");
}

async function deleteKeys(keys: string[]): Promise<void> {
  for (const key of keys) await SecureStore.deleteItemAsync(key, OPTIONS);
}

/** Keeps each value in the keychain as pieces, behind an index that lists them. */
export const secureStorage: ReactNativeAsyncStorage = {
  async getItem(key) {
    const pieceKeys = await readPieceKeys(key);
    const pieces = await Promise.all(
      pieceKeys.map((pieceKey) => SecureStore.getItemAsync(pieceKey, OPTIONS)),
    );
    return pieces.join("") || null;
  },

  // New pieces go beside the old ones, so that a crash midway leaves the old session whole.
  async setItem(key, value) {
    const oldKeys = await readPieceKeys(key);
    const side = oldKeys[0]?.endsWith(".a") ? "b" : "a";
    const newKeys: string[] = [];
    for (const piece of value.match(PIECE) ?? []) {
      const pieceKey = `${indexKey(key)}.${newKeys.length}.${side}`;
      await SecureStore.setItemAsync(pieceKey, piece, OPTIONS);
      newKeys.push(pieceKey);
    }
    await SecureStore.setItemAsync(indexKey(key), JSON.stringify(newKeys), OPTIONS);
    await deleteKeys(oldKeys);
  },

  async removeItem(key) {
    await deleteKeys([indexKey(key), ...(await readPieceKeys(key))]);
  },
};
