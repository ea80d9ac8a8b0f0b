import { MINUTE_MS } from "@dawnwatch/shared/time";
import { expect, test } from "vitest";
import { addPasskey, createAuthenticator } from "../support/authenticator";
import { NOW, startBackend } from "../support/backend";
import { accountBehind } from "../support/sign-in";

const REFUSED = { code: "invalid-argument" };

async function startWithPasskey() {
  const backend = startBackend();
  const user = await backend.addUser("free");
  const phone = createAuthenticator();
  const passkey = await addPasskey(backend, user, phone);
  const answer = async (changes = {}, authenticator = phone) => {
    const { challengeId, options } = await backend.call("beginPasskeySignIn", {});
    return { challengeId, response: authenticator.get({ ...options, ...changes }) };
  };
  const finish = (input) => backend.call("finishPasskeySignIn", input);
  return { backend, user, phone, passkey, answer, finish };
}

test("a passkey signs its owner in until it is removed", async () => {
  const { backend, user, passkey, answer, finish } = await startWithPasskey();
  expect(await accountBehind(backend, await finish(await answer()))).toMatchObject({
    id: user.id,
    passkeys: [{ id: passkey.id, name: "Phone", createdAt: NOW, lastUsedAt: NOW }],
  });
  await backend.call("deletePasskey", { id: passkey.id }, user);
  await expect(finish(await answer())).rejects.toThrow("not registered");
});

test.each([
  ["another site's origin", { origin: "https://lookalike.example.test" }],
  ["another site's domain", { rpId: "lookalike.example.test" }],
  ["another challenge", { challenge: "bm90LW91cnM" }],
  ["no check of the user", { verified: false }],
])("an answer with %s is refused", async (_, changes) => {
  const { answer, finish } = await startWithPasskey();
  await expect(finish(await answer(changes))).rejects.toMatchObject(REFUSED);
});

test("another key, a counter that went back and a malformed answer are refused", async () => {
  const { phone, answer, finish } = await startWithPasskey();
  await expect(finish(await answer({}, createAuthenticator(phone.id)))).rejects.toMatchObject(
    REFUSED,
  );
  await finish(await answer({ counter: 5 }));
  await expect(finish(await answer({ counter: 4 }))).rejects.toMatchObject(REFUSED);
  for (const response of [{}, { id: ["a"] }, { id: phone.id }])
    await expect(finish({ ...(await answer()), response })).rejects.toMatchObject(REFUSED);
});

test("a challenge works once, and for ten minutes", async () => {
  const { backend, answer, finish } = await startWithPasskey();
  // Synced passkeys always count 0, so only the challenge stops a replay.
  const [replayed, late] = [await answer({ counter: 0 }), await answer({ counter: 0 })];
  const results = await Promise.allSettled([replayed, replayed, replayed].map(finish));
  expect(results.filter(({ status }) => status === "fulfilled")).toHaveLength(1);
  backend.advance(10 * MINUTE_MS);
  await expect(finish(late)).rejects.toThrow("expired");
});

test("nobody takes or removes another account's passkey, or answers its challenge", async () => {
  const { backend, user, phone, passkey, answer, finish } = await startWithPasskey();
  const other = await backend.addUser("free");
  await expect(backend.call("deletePasskey", { id: passkey.id }, other)).rejects.toMatchObject({
    code: "not-found",
  });
  await expect(addPasskey(backend, other, createAuthenticator(phone.id))).rejects.toMatchObject({
    code: "already-exists",
  });
  const { challengeId, options } = await backend.call("beginPasskeyRegistration", {}, user);
  const stolen = { challengeId, response: createAuthenticator().create(options), name: "Laptop" };
  await expect(backend.call("finishPasskeyRegistration", stolen, other)).rejects.toMatchObject(
    REFUSED,
  );
  expect((await accountBehind(backend, await finish(await answer()))).id).toBe(user.id);
});

test("a device is told of the passkeys already held, of which there can be ten", async () => {
  const { backend, user, phone } = await startWithPasskey();
  const { options } = await backend.call("beginPasskeyRegistration", {}, user);
  expect(options.excludeCredentials).toEqual([{ id: phone.id, type: "public-key" }]);
  for (let held = 1; held < 10; held++) await addPasskey(backend, user);
  await expect(addPasskey(backend, user)).rejects.toThrow("Remove one first");
});
