import type { App } from "firebase-admin/app";
import { getAuth, type Auth } from "firebase-admin/auth";
import { getFirestore, type Firestore } from "firebase-admin/firestore";
import type { Services } from "./services";

/** The dependencies of every call, job and task. */
export interface Context extends Services {
  db: Firestore;
  auth: Auth;
  /** The clock for tokens, passcodes, plans, leases and rate limits. A replay does not offset it. */
  realNow(): Date;
}

export function createContext(app: App, services: Services): Context {
  const db = getFirestore(app);
  db.settings({ ignoreUndefinedProperties: true });
  return { ...services, db, auth: getAuth(app), realNow: () => new Date() };
}
