import { createInterface } from "node:readline";
import type { CallInput, CallName, CallOutput } from "@dawnwatch/shared/contract";
import { deleteApp, initializeApp } from "firebase/app";
import { connectAuthEmulator, getAuth, signInWithCustomToken } from "firebase/auth";
import { getFunctions, httpsCallableFromURL } from "firebase/functions";
import type { Target } from "./target";

/** Signs in by passcode, as the app does, asking at the terminal. Gives the ID token. */
export async function signIn(target: Target, email: string | undefined): Promise<string> {
  const app = initializeApp({ projectId: target.projectId, apiKey: target.apiKey });
  const auth = getAuth(app);
  if (target.authEmulatorUrl)
    connectAuthEmulator(auth, target.authEmulatorUrl, { disableWarnings: true });
  const call = async <Name extends CallName>(name: Name, input: CallInput<Name>) => {
    const callable = httpsCallableFromURL(getFunctions(app), `${target.functionsUrl}/${name}`);
    return (await callable(input)).data as CallOutput<Name>;
  };

  const terminal = createInterface({ input: process.stdin });
  const lines = terminal[Symbol.asyncIterator]();
  const ask = async (question: string): Promise<string> => {
    process.stderr.write(question);
    return (await lines.next()).value ?? "";
  };

  try {
    const { challengeId } = await call("requestPasscode", {
      email: email ?? (await ask("Operator's email: ")),
    });
    const code = await ask("The code that was mailed to you: ");
    const { token } = await call("verifyPasscode", { challengeId, code });
    return await (await signInWithCustomToken(auth, token)).user.getIdToken();
  } finally {
    terminal.close();
    await deleteApp(app);
  }
}
