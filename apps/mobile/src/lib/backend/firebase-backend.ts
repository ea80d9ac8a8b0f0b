import type { CallInput, CallName, CallOutput } from "@dawnwatch/shared/contract";
import { FUNCTIONS_REGION } from "@dawnwatch/shared/region";
import { initializeApp, type FirebaseOptions } from "firebase/app";
import { initializeAuth, signInWithCustomToken, type Auth, type User } from "firebase/auth";
import { doc, getFirestore, setLogLevel, updateDoc, type Firestore } from "firebase/firestore/lite";
import { getFunctions, httpsCallable, type Functions } from "firebase/functions";
import type { Backend } from "./backend";
import { sessionPersistence } from "./session-persistence";

export interface FirebaseClients {
  auth: Auth;
  functions: Functions;
  db: Firestore;
}

/** `prepare` sees the clients before their first use, when their addresses can still be set. */
export function firebaseBackend(
  options: FirebaseOptions,
  prepare?: (clients: FirebaseClients) => void,
): Backend {
  const app = initializeApp(options);
  const auth = initializeAuth(app, { persistence: sessionPersistence });
  const functions = getFunctions(app, FUNCTIONS_REGION);
  const db = getFirestore(app);
  // A failed write rejects and is shown on screen. The SDK would also log it as a console error.
  setLogLevel("silent");
  prepare?.({ auth, functions, db });

  async function currentUser(): Promise<User | null> {
    await auth.authStateReady();
    return auth.currentUser;
  }

  async function idToken(): Promise<string | null> {
    return (await currentUser())?.getIdToken() ?? null;
  }

  return {
    async call<Name extends CallName>(name: Name, input: CallInput<Name>) {
      // The SDK would hide a failed token renewal and call as a signed-out reader.
      await idToken();
      return (await httpsCallable<unknown, CallOutput<Name>>(functions, name)(input)).data;
    },
    signIn: async (customToken) => void (await signInWithCustomToken(auth, customToken)),
    signOut: () => auth.signOut(),
    hasSession: async () => (await currentUser()) !== null,
    idToken,
    savePreferences: (userId, change) => updateDoc(doc(db, "users", userId), change),
  };
}
