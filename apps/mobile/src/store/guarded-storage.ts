import AsyncStorage from "@react-native-async-storage/async-storage";
import type { PersistState, Storage } from "redux-persist";

interface StoredSlice {
  _persist?: PersistState;
}

/** Returns null if `json` is corrupt. */
function parseSlice(json: string): StoredSlice | null {
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
}

/**
 * Stores one slice in AsyncStorage as JSON. After a failed read, redux-persist would overwrite the
 * stored value with the initial state. This blocks writes until the value is read or backed up.
 */
export function createGuardedStorage(currentVersion: number, readAllowed?: Promise<void>): Storage {
  let isWritable = false;
  let rehydratedJson: string | null = null;

  async function readSlice(key: string): Promise<StoredSlice | null> {
    rehydratedJson = await AsyncStorage.getItem(key);
    if (rehydratedJson === null) return null;
    const slice = parseSlice(rehydratedJson);
    if (!slice?._persist) {
      await AsyncStorage.setItem(`${key}.corrupt`, rehydratedJson);
      return null;
    }
    const { version } = slice._persist;
    if (version > currentVersion)
      throw new Error(`${key} has version ${version}; expected at most ${currentVersion}`);
    return slice;
  }

  return {
    async getItem(key) {
      await readAllowed;
      try {
        const slice = await readSlice(key);
        isWritable = true;
        return slice;
      } catch {
        return null;
      }
    },
    async setItem(key, slice) {
      const json = JSON.stringify(slice);
      // redux-persist writes every slice back right after rehydration.
      if (!isWritable || json === rehydratedJson) return;
      rehydratedJson = null;
      await AsyncStorage.setItem(key, json);
    },
    removeItem: (key) => AsyncStorage.removeItem(key),
  };
}
