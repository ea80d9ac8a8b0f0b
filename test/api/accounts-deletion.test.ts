import { users } from "@dawnwatch/functions/platform/callers";
import { expect, test, vi } from "vitest";
import { addArticle } from "../support/articles";
import { addPasskey } from "../support/authenticator";
import { startBackend } from "../support/backend";
import { addEdition } from "../support/editions";
import { requestCode, signIn } from "../support/sign-in";
import { createStore } from "../support/store";
import { documentsHolding } from "../support/stored-text";

const EMAIL = "deleted@example.com";

/** Creates a user for each of `emails`, who has used every feature that stores personal data. */
async function setUpUsers(...emails) {
  const store = createStore();
  const backend = startBackend({ purchaseCheck: store });
  const operator = await backend.addUser("free", { role: "operator" });
  const accounts = [];
  for (const [index, email] of emails.entries()) {
    const user = await signIn(backend, email);
    const preferences = { newsletterOptIn: true, briefingPush: true, briefingHour: 12 };
    await users(backend.ctx).doc(user.id).update(preferences);
    const grant = { email, plan: "professional" };
    await backend.request("admin", "/plans", { method: "PUT", json: grant, user: operator });
    await backend.call("syncPurchase", { receipt: store.sell(`order-${index}`).id }, user);
    await backend.call("createAlert", { type: "company", value: "Acme", push: true }, user);
    await backend.call("registerDevice", { token: `device-${index}`, platform: "ios" }, user);
    await backend.call("subscribeNewsletter", { email });
    await addPasskey(backend, user);
    await requestCode(backend, email);
    accounts.push(user);
  }
  await addArticle(backend, { title: "Acme discloses a data breach" });
  await addEdition(backend, { date: "2027-01-07" });
  for (const job of ["sweep", "dailyPushes", "newsletter"]) await backend.runJob(job);
  await backend.runTasks();
  return [backend, ...accounts];
}

/** The paths of the documents that name the user, and "auth" if the Auth user exists. */
async function findUserData(backend, { id, email }) {
  const { users: authUsers } = await backend.ctx.auth.getUsers([{ uid: id }]);
  return [
    ...authUsers.map(() => "auth"),
    ...(await documentsHolding(backend, id)),
    ...(await documentsHolding(backend, email)),
  ];
}

/** Runs `action` once, right after the deletion has removed the Auth user. */
function runAfterAuthDeletion({ ctx: { auth } }, action) {
  vi.spyOn(auth, "deleteUser").mockImplementationOnce(async (id) => {
    await auth.deleteUser(id);
    await action();
  });
}

test("deletion removes the Auth user and every document about the user", async () => {
  const [backend, user] = await setUpUsers(EMAIL);
  const collections = (await findUserData(backend, user)).map((path) => path.split("/")[0]);
  expect(collections).toEqual(
    expect.arrayContaining([
      "auth",
      "users",
      "grants",
      "purchases",
      "alertMatches",
      "deviceTokens",
    ]),
  );

  await backend.call("deleteAccount", {}, user);

  expect(await findUserData(backend, user)).toEqual([]);
});

test("deletion removes nothing of another user", async () => {
  const [backend, user, otherUser] = await setUpUsers(EMAIL, "other@example.com");
  const expectedData = await findUserData(backend, otherUser);

  await backend.call("deleteAccount", {}, user);

  expect(await findUserData(backend, otherUser)).toEqual(expectedData);
});

test("deletion removes what the user stores while it runs", async () => {
  const backend = startBackend();
  const user = await backend.addUser("premium");
  runAfterAuthDeletion(backend, () =>
    backend.call("registerDevice", { token: "device", platform: "ios" }, user),
  );

  await backend.call("deleteAccount", {}, user);

  expect(await findUserData(backend, user)).toEqual([]);
});

test.each([
  ["the user's retry", (backend, user) => backend.call("deleteAccount", {}, user)],
  ["the deletions job", (backend) => backend.runJob("deletions")],
])("a deletion that crashed is completed by %s", async (_, completeDeletion) => {
  const [backend, user] = await setUpUsers(EMAIL);
  runAfterAuthDeletion(backend, () => Promise.reject(new Error("Simulated crash")));
  await expect(backend.call("deleteAccount", {}, user)).rejects.toThrow("Simulated crash");

  await completeDeletion(backend, user);

  expect(await findUserData(backend, user)).toEqual([]);
});

test("a deleted account's purchase can be restored on a new account", async () => {
  const store = createStore();
  const backend = startBackend({ purchaseCheck: store });
  const receipt = store.sell("order").id;
  const oldUser = await signIn(backend, EMAIL);
  await backend.call("syncPurchase", { receipt }, oldUser);
  await backend.call("deleteAccount", {}, oldUser);

  const newUser = await signIn(backend, EMAIL);

  expect(newUser.plan).toBe("free");
  expect((await backend.call("syncPurchase", { receipt }, newUser)).plan).toBe("premium");
});
