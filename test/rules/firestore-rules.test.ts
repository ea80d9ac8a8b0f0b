import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { Preferences, User } from "@dawnwatch/shared/models/account";
import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from "@firebase/rules-unit-testing";
import { difference } from "es-toolkit";
import { deleteField, setLogLevel } from "firebase/firestore";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { SERVER_COLLECTIONS } from "../support/server-collections";

const PREFERENCES = {
  displayName: "Zoë Łęcka",
  organisation: "Société Exemple",
  newsletterOptIn: true,
  briefingHour: 23,
  timezone: "America/Argentina/Buenos_Aires",
  briefingPush: true,
  alertPush: false,
  criticalCvePush: true,
};
const SERVER_FIELDS = {
  id: "other",
  email: "other@example.com",
  createdAt: "2020-01-01T00:00:00.000Z",
  plan: "professional",
  planExpiresAt: null,
  role: "operator",
};
const RECORD = User.parse({
  id: "owner",
  email: "owner@example.com",
  createdAt: "2027-01-07T12:00:00.000Z",
  plan: "premium",
  planExpiresAt: "2027-02-07T12:00:00.000Z",
  role: "reader",
  displayName: "",
  organisation: "",
  newsletterOptIn: false,
  briefingHour: 7,
  timezone: "UTC",
  briefingPush: false,
  alertPush: true,
  criticalCvePush: false,
});

let environment;
let clients;

beforeAll(async () => {
  setLogLevel("silent");
  environment = await initializeTestEnvironment({
    projectId: `demo-${randomUUID().slice(0, 13)}`,
    firestore: { rules: readFileSync("firestore.rules", "utf8") },
  });
  await environment.withSecurityRulesDisabled(async (server) => {
    const db = server.firestore();
    await Promise.all(
      SERVER_COLLECTIONS.map((name) => db.doc(`${name}/owner`).set({ userId: "owner" })),
    );
    await db.doc("users/owner").set(RECORD);
  });
  clients = {
    "the owner": environment.authenticatedContext("owner").firestore(),
    "another user": environment.authenticatedContext("other").firestore(),
    "a signed-out caller": environment.unauthenticatedContext().firestore(),
  };
});

afterAll(async () => {
  await environment.clearFirestore();
  await environment.cleanup();
});

async function assertAccessDenied(db, name) {
  const doc = db.doc(`${name}/owner`);
  await assertFails(doc.get());
  await assertFails(db.collection(name).where("userId", "==", "owner").get());
  await assertFails(db.collection(name).add({ userId: "owner" }));
  await assertFails(doc.update({ briefingHour: 8 }));
  await assertFails(doc.delete());
}

test("the server's collections are all found", () => {
  expect(SERVER_COLLECTIONS).toEqual(
    expect.arrayContaining(["users", "articles", "passkeyChallenges"]),
  );
});

test.each(difference(SERVER_COLLECTIONS, ["users"]))(
  "%s is closed to the owner, another user and a signed-out caller",
  (name) => Promise.all(Object.values(clients).map((db) => assertAccessDenied(db, name))),
);

test.each(["another user", "a signed-out caller"])("a user's record is closed to %s", (caller) =>
  assertAccessDenied(clients[caller], "users"),
);

test("someone with no record cannot make one", () =>
  assertFails(clients["another user"].doc("users/other").set(PREFERENCES)));

describe("the owner of a record", () => {
  const getRecordRef = () => clients["the owner"].doc("users/owner");

  test("reads it and writes every preference", async () => {
    expect(Object.keys(PREFERENCES)).toEqual(Object.keys(Preferences.shape));
    for (const [field, value] of Object.entries(PREFERENCES))
      await assertSucceeds(getRecordRef().update({ [field]: value }));
    expect((await getRecordRef().get()).data()).toEqual({ ...RECORD, ...PREFERENCES });
  });

  test.each([
    { timezone: "UTC" },
    { timezone: "Etc/GMT+5" },
    { timezone: "America/Port-au-Prince" },
    { briefingHour: 0 },
    { displayName: "é".repeat(80) },
  ])("may write %o", (change) => assertSucceeds(getRecordRef().update(change)));

  test("cannot delete it, list users or store anything under it", async () => {
    await assertFails(getRecordRef().delete());
    await assertFails(getRecordRef().parent.get());
    await assertFails(getRecordRef().collection("notes").add({ text: "mine" }));
  });

  test.each(difference(Object.keys(User.shape), Object.keys(Preferences.shape)))(
    "cannot change or remove %s, even beside a valid preference",
    async (field) => {
      await assertFails(getRecordRef().update({ briefingHour: 8, [field]: SERVER_FIELDS[field] }));
      await assertFails(getRecordRef().update({ briefingHour: 8, [field]: deleteField() }));
      await assertFails(getRecordRef().set({ ...RECORD, [field]: SERVER_FIELDS[field] }));
    },
  );

  test.each(Object.keys(Preferences.shape))(
    "cannot remove %s or give it another type",
    async (field) => {
      for (const value of [deleteField(), null, [PREFERENCES[field]]])
        await assertFails(getRecordRef().update({ [field]: value }));
    },
  );

  test.each([
    { briefingHour: 24 },
    { briefingHour: -1 },
    { briefingHour: 7.5 },
    { briefingHour: "7" },
    { displayName: "x".repeat(81) },
    { organisation: "x".repeat(81) },
    { timezone: "" },
    { timezone: "<b>Paris</b>" },
    { timezone: "x".repeat(65) },
    { isAdmin: true },
  ])("cannot write %o", (change) => assertFails(getRecordRef().update(change)));
});
