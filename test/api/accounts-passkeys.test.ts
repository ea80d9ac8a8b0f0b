import { MINUTE_MS } from "@dawnwatch/shared/time";
import { describe, expect, test } from "vitest";
import { addPasskey, createAuthenticator } from "../support/authenticator";
import { NOW, startBackend } from "../support/backend";
import { getAccountByCustomToken } from "../support/sign-in";

const INVALID_ARGUMENT = { code: "invalid-argument" };

async function setUpPasskey() {
  const backend = startBackend();
  const user = await backend.addUser("free");
  const authenticator = createAuthenticator();
  const passkey = await addPasskey(backend, user, authenticator);

  /** Begins a sign-in, and returns the `finishPasskeySignIn` input that `signer` produces. */
  async function createAssertion(overrides = {}, signer = authenticator) {
    const { challengeId, options } = await backend.call("beginPasskeySignIn", {});
    return { challengeId, response: signer.get({ ...options, ...overrides }) };
  }
  const finishSignIn = (input) => backend.call("finishPasskeySignIn", input);
  return { backend, user, authenticator, passkey, createAssertion, finishSignIn };
}

describe("passkey sign-in", () => {
  test("returns a token for the passkey's owner", async () => {
    const { backend, user, passkey, createAssertion, finishSignIn } = await setUpPasskey();
    const result = await finishSignIn(await createAssertion());
    expect(await getAccountByCustomToken(backend, result)).toMatchObject({
      id: user.id,
      passkeys: [{ id: passkey.id, name: "Phone", createdAt: NOW, lastUsedAt: NOW }],
    });
  });

  test("rejects a deleted passkey", async () => {
    const { backend, user, passkey, createAssertion, finishSignIn } = await setUpPasskey();
    await backend.call("deletePasskey", { id: passkey.id }, user);
    await expect(finishSignIn(await createAssertion())).rejects.toThrow("not registered");
  });

  test.each([
    ["another origin", { origin: "https://lookalike.example.test" }],
    ["another relying party id", { rpId: "lookalike.example.test" }],
    ["another challenge", { challenge: "bm90LW91cnM" }],
    ["no user verification", { verified: false }],
  ])("rejects an assertion with %s", async (_, overrides) => {
    const { createAssertion, finishSignIn } = await setUpPasskey();
    const assertion = await createAssertion(overrides);
    await expect(finishSignIn(assertion)).rejects.toMatchObject(INVALID_ARGUMENT);
  });

  test("rejects a signature by another key", async () => {
    const { authenticator, createAssertion, finishSignIn } = await setUpPasskey();
    const assertion = await createAssertion({}, createAuthenticator(authenticator.id));
    await expect(finishSignIn(assertion)).rejects.toMatchObject(INVALID_ARGUMENT);
  });

  test("rejects a signature counter that decreased", async () => {
    const { createAssertion, finishSignIn } = await setUpPasskey();
    await finishSignIn(await createAssertion({ counter: 5 }));
    const assertion = await createAssertion({ counter: 4 });
    await expect(finishSignIn(assertion)).rejects.toMatchObject(INVALID_ARGUMENT);
  });

  test("rejects a malformed response", async () => {
    const { authenticator, createAssertion, finishSignIn } = await setUpPasskey();
    for (const response of [{}, { id: ["a"] }, { id: authenticator.id }]) {
      const assertion = { ...(await createAssertion()), response };
      await expect(finishSignIn(assertion)).rejects.toMatchObject(INVALID_ARGUMENT);
    }
  });

  test("accepts only one of 3 concurrent uses of a challenge", async () => {
    const { createAssertion, finishSignIn } = await setUpPasskey();
    // Synced passkeys always report a counter of 0, so only the challenge prevents a replay.
    const assertion = await createAssertion({ counter: 0 });
    const results = await Promise.allSettled([assertion, assertion, assertion].map(finishSignIn));
    expect(results.filter(({ status }) => status === "fulfilled")).toHaveLength(1);
  });

  test("rejects a challenge after 10 minutes", async () => {
    const { backend, createAssertion, finishSignIn } = await setUpPasskey();
    const assertion = await createAssertion();
    backend.advance(10 * MINUTE_MS);
    await expect(finishSignIn(assertion)).rejects.toThrow("expired");
  });
});

describe("passkey registration", () => {
  test("excludes the account's existing credentials", async () => {
    const { backend, user, authenticator } = await setUpPasskey();
    const { options } = await backend.call("beginPasskeyRegistration", {}, user);
    expect(options.excludeCredentials).toEqual([{ id: authenticator.id, type: "public-key" }]);
  });

  test("rejects an eleventh passkey", async () => {
    const { backend, user } = await setUpPasskey();
    for (let count = 1; count < 10; count++) await addPasskey(backend, user);
    await expect(addPasskey(backend, user)).rejects.toThrow("Remove one first");
  });

  test("rejects a credential id that another account has registered", async () => {
    const { backend, authenticator } = await setUpPasskey();
    const otherUser = await backend.addUser("free");
    const registration = addPasskey(backend, otherUser, createAuthenticator(authenticator.id));
    await expect(registration).rejects.toMatchObject({ code: "already-exists" });
  });

  test("rejects another account's challenge", async () => {
    const { backend, user } = await setUpPasskey();
    const otherUser = await backend.addUser("free");
    const { challengeId, options } = await backend.call("beginPasskeyRegistration", {}, user);
    const input = { challengeId, response: createAuthenticator().create(options), name: "Laptop" };
    const registration = backend.call("finishPasskeyRegistration", input, otherUser);
    await expect(registration).rejects.toMatchObject(INVALID_ARGUMENT);
  });

  test("rejects an attestation format that has a certificate chain to verify", async () => {
    const { backend, user } = await setUpPasskey();
    const { challengeId, options } = await backend.call("beginPasskeyRegistration", {}, user);
    const response = createAuthenticator().create({ ...options, attestationFormat: "android-key" });
    const input = { challengeId, response, name: "Laptop" };
    const registration = backend.call("finishPasskeyRegistration", input, user);
    await expect(registration).rejects.toThrow("This kind of passkey is not supported");
  });
});

test("deletePasskey does not find another account's passkey", async () => {
  const { backend, passkey } = await setUpPasskey();
  const deletion = backend.call("deletePasskey", { id: passkey.id }, await backend.addUser("free"));
  await expect(deletion).rejects.toMatchObject({ code: "not-found" });
});
