import { setLogLevel } from "firebase/firestore/lite";
import { checkAccount, savePreferences } from "@/store/actions/account";
import { readStoredDetail } from "@/store/actions/detail-cache";
import { refreshInBackground } from "@/store/actions/refresh";
import { callServer, endSession, fetchAndCache } from "@/store/actions/requests";
import { selectCachedBriefing } from "@/store/slices/responses";
import { selectAccount, selectPlan } from "@/store/slices/session";
import { storedValues } from "./support/async-storage";
import { CallableError, decodeIdToken, startFakeServer } from "./support/fake-server";
import { createBriefing, EMAIL } from "./support/fixtures";
import { flushPendingWork, launchSignedInStore, launchStore } from "./support/launch-store";
import { keychain } from "./support/secure-store";

const HOUR_MS = 3_600_000;

let server;
let store;

beforeEach(async () => {
  server = startFakeServer();
  store = await launchSignedInStore();
});

async function relaunchOfflineAfter(hourCount) {
  jest.setSystemTime(Date.now() + hourCount * HOUR_MS);
  server.reachable = false;
  store = await launchStore();
  await store.dispatch(refreshInBackground());
}

async function reconnect() {
  server.reachable = true;
  await store.dispatch(refreshInBackground());
}

test("the refresh token is stored in the keychain only", () => {
  expect([...keychain.values()].join("")).toContain("refreshToken");
  expect([...storedValues.values()].join("")).not.toContain("refreshToken");
});

test("the session and the cache survive an offline restart 2 hours later", async () => {
  await relaunchOfflineAfter(2);

  expect(selectAccount(store.getState()).email).toBe(EMAIL);
  expect(selectCachedBriefing(store.getState()).items).toHaveLength(5);
});

test("an expired ID token is refreshed on reconnect, without a sign-out", async () => {
  await relaunchOfflineAfter(2);

  await reconnect();

  const { idToken } = server.getCalls("getAccount").at(-1);
  expect(decodeIdToken(idToken).exp * 1000).toBeGreaterThan(Date.now());
  expect(selectAccount(store.getState()).email).toBe(EMAIL);
});

test.each([
  [71, "premium"],
  [73, "free"],
])(
  "after %i hours of failed entitlement checks the plan is %s",
  async (hourCount, expectedPlan) => {
    await relaunchOfflineAfter(hourCount);

    expect(selectPlan(store.getState())).toBe(expectedPlan);
  },
);

test("a successful check restores the plan after the fallback to free", async () => {
  await relaunchOfflineAfter(73);

  await reconnect();

  expect(selectPlan(store.getState())).toBe("premium");
});

test("a 401 signs the user out", async () => {
  server.handlers.getAccount = () => {
    throw new CallableError("UNAUTHENTICATED");
  };

  await expect(store.dispatch(checkAccount())).rejects.toMatchObject({ kind: "unauthenticated" });

  expect(selectAccount(store.getState())).toBeNull();
  expect(keychain.size).toBe(0);
});

test("a 403 keeps the user signed in", async () => {
  server.handlers.listReports = () => {
    throw new CallableError("PERMISSION_DENIED", { message: "No", leastPlan: "professional" });
  };

  await expect(store.dispatch(callServer("listReports", {}))).rejects.toMatchObject({
    kind: "forbidden",
  });

  expect(selectAccount(store.getState()).email).toBe(EMAIL);
});

test("signing out removes paid content from the device", async () => {
  server.reachable = false;

  await store.dispatch(endSession());
  await flushPendingWork();

  expect([...storedValues.values()].join("")).not.toMatch(/Headline 3|Acme confirms|CVE-2027/);
  expect(await store.dispatch(readStoredDetail("article-1"))).toBeNull();
});

test("a response that arrives after sign-out is discarded", async () => {
  server.handlers.getBriefing = () =>
    new Promise((resolve) => setTimeout(resolve, 1000, createBriefing()));
  const request = store.dispatch(fetchAndCache("getBriefing", {})).catch(() => {});
  await flushPendingWork();
  server.reachable = false;

  await store.dispatch(endSession());
  await jest.advanceTimersByTimeAsync(1000);
  await request;

  expect(selectCachedBriefing(store.getState()).items).toHaveLength(2);
});

test("a preference change writes only that field of the user's document", async () => {
  await store.dispatch(savePreferences({ briefingHour: 9 }));

  expect(server.firestoreWrites).toMatchObject([
    {
      update: { name: expect.stringMatching(/\/users\/user-1$/) },
      updateMask: { fieldPaths: ["briefingHour"] },
    },
  ]);
});

test("a preference change is rolled back if the write fails", async () => {
  setLogLevel("silent");
  server.reachable = false;

  await store.dispatch(savePreferences({ briefingHour: 9 })).catch(() => {});

  expect(selectAccount(store.getState()).briefingHour).toBe(7);
});
