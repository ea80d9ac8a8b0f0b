import type { CallInput, CallName, CallOutput } from "@dawnwatch/shared/contract";
import type { Preferences } from "@dawnwatch/shared/models/account";

/** All that the app asks of Firebase. */
export interface Backend {
  call<Name extends CallName>(name: Name, input: CallInput<Name>): Promise<CallOutput<Name>>;
  signIn(customToken: string): Promise<void>;
  signOut(): Promise<void>;
  hasSession(): Promise<boolean>;
  /** Renewed when it has expired. Null when signed out. */
  idToken(): Promise<string | null>;
  savePreferences(userId: string, change: Partial<Preferences>): Promise<void>;
}
