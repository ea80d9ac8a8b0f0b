import type { Reducer } from "@reduxjs/toolkit";
import {
  createMigrate,
  persistReducer,
  type MigrationManifest,
  type PersistState,
} from "redux-persist";
import { createGuardedStorage } from "./guarded-storage";

export interface StorageFormat {
  version: number;
  /** Keyed by slice name, then by target version. */
  migrations: Record<string, MigrationManifest>;
}

/** A release that changes a persisted shape increments `version` and adds a migration. */
export const STORAGE_FORMAT: StorageFormat = { version: 1, migrations: {} };

export interface PersistenceOptions {
  storageName: string;
  format: StorageFormat;
  onWriteFailure(): void;
}

/** Persists a slice under its own key, which keeps each value far below Android's 2 MB limit. */
export function persistSlice<State>(
  slice: { name: string; reducer: Reducer<State> },
  { storageName, format, onWriteFailure }: PersistenceOptions,
  readAllowed?: Promise<void>,
): Reducer<State> {
  const config = {
    key: slice.name,
    keyPrefix: `${storageName}:`,
    version: format.version,
    migrate: createMigrate(format.migrations[slice.name] ?? {}),
    storage: createGuardedStorage(format.version, readAllowed),
    // The default encodes each field as JSON inside JSON, which doubles the parse time at launch.
    serialize: false,
    deserialize: false,
    // The default timeout treats a read slower than 5 s as empty.
    timeout: 0,
    writeFailHandler: onWriteFailure,
  };
  return persistReducer(config, slice.reducer) as unknown as Reducer<State>;
}

export function isRehydrated(sliceState: object): boolean {
  return (sliceState as { _persist?: PersistState })._persist?.rehydrated === true;
}
