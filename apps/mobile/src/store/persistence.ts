import type { Reducer } from "@reduxjs/toolkit";
import { createMigrate, persistReducer, type MigrationManifest } from "redux-persist";
import { guardedStorage } from "./guarded-storage";

export interface StorageFormat {
  version: number;
  /** By slice, then by the version that each step leads to. */
  migrations: Record<string, MigrationManifest>;
}

/** A release that changes a stored shape raises the version and adds the step that converts it. */
export const STORAGE_FORMAT: StorageFormat = { version: 1, migrations: {} };

export interface Persistence {
  storageName: string;
  format: StorageFormat;
  onUnreadable(sliceName: string): void;
  onWriteFailure(): void;
}

/** Stores a slice under a key of its own, so that no value nears Android's 2 MB. */
export function persisted<State>(
  slice: { name: string; reducer: Reducer<State> },
  { storageName, format, onUnreadable, onWriteFailure }: Persistence,
): Reducer<State> {
  const config = {
    key: slice.name,
    keyPrefix: `${storageName}:`,
    version: format.version,
    migrate: createMigrate(format.migrations[slice.name] ?? {}),
    storage: guardedStorage(format.version, () => onUnreadable(slice.name)),
    // By default a slow read counts as an empty one after five seconds.
    timeout: 0,
    writeFailHandler: onWriteFailure,
  };
  return persistReducer(config, slice.reducer) as unknown as Reducer<State>;
}
