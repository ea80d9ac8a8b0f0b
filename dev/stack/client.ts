import type { MailMessage } from "@dawnwatch/functions/platform/services";
import type { CallInput, CallName, CallOutput } from "@dawnwatch/shared/contract";
import { functionsUrl, originOf } from "../addresses";

// Talks to a running dev stack over HTTP, as an outside program would.

export function bearer(idToken?: string): Record<string, string> {
  return idToken ? { authorization: `Bearer ${idToken}` } : {};
}

function postJson(url: string, body: object, idToken?: string): Promise<Response> {
  const headers = { "content-type": "application/json", ...bearer(idToken) };
  return fetch(url, { method: "POST", headers, body: JSON.stringify(body) });
}

/** The HTTP reply of a callable, whether it answers or refuses. */
export function postCall(name: string, data: unknown, idToken?: string): Promise<Response> {
  return postJson(`${functionsUrl()}/${name}`, { data }, idToken);
}

export async function call<Name extends CallName>(
  name: Name,
  data: CallInput<Name>,
  idToken?: string,
): Promise<CallOutput<Name>> {
  const reply = await postCall(name, data, idToken);
  if (!reply.ok) throw new Error(`${name} answered ${reply.status}: ${await reply.text()}`);
  return ((await reply.json()) as { result: CallOutput<Name> }).result;
}

export async function latestPasscode(email: string): Promise<string> {
  const mails = (await (await fetch(`${originOf("inbox")}/mail`)).json()) as MailMessage[];
  const [code] = mails.flatMap(
    (mail) => (mail.to === email && mail.subject.match(/^\d{6}\b/)) || [],
  );
  if (!code) throw new Error(`The inbox holds no passcode for ${email}`);
  return code;
}

/** Signs in by passcode, and gives the ID token. */
export async function signIn(email: string): Promise<string> {
  const { challengeId } = await call("requestPasscode", { email });
  const { token } = await call("verifyPasscode", {
    challengeId,
    code: await latestPasscode(email),
  });
  const reply = await postJson(
    `${originOf("auth")}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=any`,
    { token, returnSecureToken: true },
  );
  return ((await reply.json()) as { idToken: string }).idToken;
}
