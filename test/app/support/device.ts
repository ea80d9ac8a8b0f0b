import { Paths } from "expo-file-system";
import { storedValues } from "./async-storage";
import { keychain } from "./secure-store";

export function resetDevice() {
  storedValues.clear();
  keychain.clear();
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
}
