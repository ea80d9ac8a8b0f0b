import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Storage } from "redux-persist";

/** The version that a stored slice was written with. Throws if the text is damaged. */
function storedVersion(text: string): number {
  const fields: Record<string, string> = JSON.parse(text);
  const slice = Object.fromEntries(
    Object.entries(fields).map(([name, json]) => [name, JSON.parse(json)]),
  );
  return slice._persist.version;
}

/**
 * Async storage for one slice. When redux-persist cannot read a slice, it starts empty and writes
 * that over what was there; this writes nothing until the stored copy is read or safely set aside.
 */
export function guardedStorage(version: number, onUnreadable: () => void): Storage {
  let writable = false;

  async function read(key: string): Promise<string | null> {
    const text = await AsyncStorage.getItem(key);
    if (text === null) return null;
    try {
      if (storedVersion(text) <= version) return text;
    } catch {
      await AsyncStorage.setItem(`${key}.damaged`, text);
      return null;
    }
    throw new Error(`${key} was written by a later release`);
  }

  return {
    async getItem(key) {
      try {
        const text = await read(key);
        writable = true;
        return text;
      } catch {
        onUnreadable();
        return null;
      }
    },
    async setItem(key, text) {
      if (writable) await AsyncStorage.setItem(key, text);
    },
    removeItem: (key) => AsyncStorage.removeItem(key),
  };
}
