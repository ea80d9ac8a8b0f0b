/** Requests a passcode, and returns the `verifyPasscode` input that redeems it. */
export async function requestCode(backend, email, ipAddress) {
  const { challengeId } = await backend.call("requestPasscode", { email }, undefined, ipAddress);
  return { challengeId, code: /\d{6}/.exec(backend.mails.at(-1).text)[0] };
}

export function getAccountByCustomToken(backend, { token }) {
  const { uid } = JSON.parse(Buffer.from(token.split(".")[1], "base64url").toString());
  return backend.call("getAccount", {}, { id: uid });
}

/** Signs in by passcode, and returns the account. */
export async function signIn(backend, email, extraInput = {}) {
  const input = { ...(await requestCode(backend, email)), ...extraInput };
  return getAccountByCustomToken(backend, await backend.call("verifyPasscode", input));
}
