import type { App } from "firebase-admin/app";
import { getAuth, type Auth } from "firebase-admin/auth";
import { getFirestore, type Firestore } from "firebase-admin/firestore";
import type { Services } from "./services";

/** What every call, job and task works with. */
export interface Context extends Services {
  db: Firestore;
  auth: Auth;
  /** The clock of tokens, passcodes, plans, leases and rate limits. */
  realNow(): Date;
}

export function createContext(app: App, services: (db: Firestore) => Services): Context {
  const db = getFirestore(app);
  const provided = services(db);
  db.settings({ ignoreUndefinedProperties: true });
  return { ...provided, db, auth: getAuth(app), realNow: () => new Date() };
}
