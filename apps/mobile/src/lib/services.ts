import type { Backend } from "./backend/backend";
import type { Billing } from "./billing";
import type { Push } from "./push";

/** All that an entry point hands to the app. */
export interface Services {
  /** Loaded after launch, so that the first screen never waits for it. */
  loadBackend(): Promise<Backend>;
  /** Where shared links lead, without a closing slash. */
  appUrl: string;
  /** Content from different servers is stored apart, by this name. */
  storageName: string;
  /** How far the content's clock is from the phone's. */
  contentClockOffsetMs?: number;
  /** Shown above each tab when the content is not live. */
  contentNotice?: string;
  billing?: Billing;
  push?: Push;
}
