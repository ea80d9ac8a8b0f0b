import { users } from "@dawnwatch/functions/platform/callers";
import { expect, test, vi } from "vitest";
import { addArticle } from "../support/articles";
import { addPasskey } from "../support/authenticator";
import { startBackend } from "../support/backend";
import { addEdition } from "../support/editions";
import { askForCode, signIn } from "../support/sign-in";
import { createStore } from "../support/store";
import { documentsHolding } from "../support/stored-text";

/** Two readers who have used every feature that stores something about them. */
async function startWithReaders() {
  const store = createStore();
  const backend = startBackend({ purchaseCheck: store });
  const operator = await backend.addUser("free", { role: "operator" });
  const readers = [];
  for (const email of ["leaver@example.com", "stayer@example.com"]) {
    const user = await signIn(backend, email);
    await users(backend.ctx)
      .doc(user.id)
      .update({ newsletterOptIn: true, briefingPush: true, briefingHour: 12 });
    const json = { email, plan: "professional" };
    await backend.request("admin", "/plans", { method: "PUT", json, user: operator });
    await backend.call("syncPurchase", { receipt: store.sell(`order-${readers.length}`).id }, user);
    await backend.call("createAlert", { type: "company", value: "Acme", push: true }, user);
    await backend.call(
      "registerDevice",
      { token: `device-${readers.length}`, platform: "ios" },
      user,
    );
    await backend.call("subscribeNewsletter", { email });
    await addPasskey(backend, user);
    await askForCode(backend, email);
    readers.push(user);
  }
  await addArticle(backend, { title: "Acme discloses a data breach" });
  await addEdition(backend, { date: "2027-01-07" });
  for (const job of ["sweep", "newsletter"]) await backend.runJob(job);
  await backend.runTasks();
  return { backend, leaver: readers[0], stayer: readers[1] };
}

async function tracesOf(backend, { id, email }) {
  const { users: inAuth } = await backend.ctx.auth.getUsers([{ uid: id }]);
  return [
    ...inAuth.map(() => "auth"),
    ...(await documentsHolding(backend, id)),
    ...(await documentsHolding(backend, email)),
  ];
}

test("deletion removes all that is stored about the reader, and nothing of another's", async () => {
  const { backend, leaver, stayer } = await startWithReaders();
  const kept = await tracesOf(backend, stayer);
  expect(kept.map((path) => path.split("/")[0])).toEqual(
    expect.arrayContaining([
      "auth",
      "users",
      "grants",
      "purchases",
      "alertMatches",
      "deviceTokens",
    ]),
  );
  await backend.call("deleteAccount", {}, leaver);
  expect(await tracesOf(backend, leaver)).toEqual([]);
  expect(await tracesOf(backend, stayer)).toEqual(kept);

  const returner = await signIn(backend, leaver.email);
  expect(returner).toMatchObject({ plan: "free", purchases: [], passkeys: [] });
  await expect(backend.call("getAccount", {}, leaver)).rejects.toMatchObject({
    code: "unauthenticated",
  });
  const restored = await backend.call("syncPurchase", { receipt: "order-0" }, returner);
  expect(restored.plan).toBe("premium");
});

test.each([
  ["the reader's next try", (backend, user) => backend.call("deleteAccount", {}, user)],
  ["the job", (backend) => backend.runJob("deletions")],
])("a deletion that crashed is finished by %s", async (_, finish) => {
  const { backend, leaver } = await startWithReaders();
  const { auth } = backend.ctx;
  vi.spyOn(auth, "deleteUser").mockImplementationOnce(async (id) => {
    await auth.deleteUser(id);
    throw new Error("Killed");
  });
  await expect(backend.call("deleteAccount", {}, leaver)).rejects.toThrow("Killed");
  await finish(backend, leaver);
  expect(await tracesOf(backend, leaver)).toEqual([]);
});
