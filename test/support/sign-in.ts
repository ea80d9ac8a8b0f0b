/** Asks for a passcode, and reads it from the mail that was sent. */
export async function askForCode(backend, email, address) {
  const { challengeId } = await backend.call("requestPasscode", { email }, undefined, address);
  return { challengeId, code: /\d{6}/.exec(backend.mails.at(-1).text)[0] };
}

/** The account that a sign-in's custom token opens. */
export function accountBehind(backend, { token }) {
  const { uid } = JSON.parse(Buffer.from(token.split(".")[1], "base64url").toString());
  return backend.call("getAccount", {}, { id: uid });
}

export async function signIn(backend, email, more = {}) {
  const answer = { ...(await askForCode(backend, email)), ...more };
  return accountBehind(backend, await backend.call("verifyPasscode", answer));
}
