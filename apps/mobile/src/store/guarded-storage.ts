import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Storage } from "redux-persist";

/** Returns the format version of a serialized slice, or null if `serialized` is corrupt. */
function parseVersion(serialized: string): number | null {
  try {
    const fields: Record<string, string> = JSON.parse(serialized);
    const slice = Object.fromEntries(
      Object.entries(fields).map(([name, json]) => [name, JSON.parse(json)]),
    );
    return slice._persist.version;
  } catch {
    return null;
  }
}

/**
 * Wraps AsyncStorage for one slice. After a failed read, redux-persist would overwrite the stored
 * value with the initial state. This blocks writes until the value is read or backed up.
 */
export function createGuardedStorage(currentVersion: number): Storage {
  let isWritable = false;
  let rehydratedValue: string | null = null;

  async function readSlice(key: string): Promise<string | null> {
    const serialized = await AsyncStorage.getItem(key);
    if (serialized === null) return null;
    const version = parseVersion(serialized);
    if (version === null) {
      await AsyncStorage.setItem(`${key}.corrupt`, serialized);
      return null;
    }
    if (version > currentVersion)
      throw new Error(`${key} has version ${version}; expected at most ${currentVersion}`);
    return serialized;
  }

  return {
    async getItem(key) {
      try {
        rehydratedValue = await readSlice(key);
        isWritable = true;
        return rehydratedValue;
      } catch {
        return null;
      }
    },
    async setItem(key, serialized) {
      // redux-persist writes every slice back right after rehydration.
      if (!isWritable || serialized === rehydratedValue) return;
      rehydratedValue = null;
      await AsyncStorage.setItem(key, serialized);
    },
    removeItem: (key) => AsyncStorage.removeItem(key),
  };
}
