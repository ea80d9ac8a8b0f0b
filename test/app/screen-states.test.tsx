import { act, screen } from "expo-router/testing-library";
import { AppState, RefreshControl } from "react-native";
import { saveItem } from "@/store/actions/saved-items";
import { asyncStorage } from "./support/async-storage";
import { CallableError, startFakeServer } from "./support/fake-server";
import { createBriefing, createCve } from "./support/fixtures";
import { flushPendingWork, launchSignedInStore } from "./support/launch-store";
import {
  advanceTime,
  pressButton,
  renderApp,
  renderSignedInApp,
  setConnected,
} from "./support/render-app";

const NEW_TITLE = "A newer edition";

let server;

beforeEach(() => {
  server = startFakeServer();
});

test("Today renders the cached briefing while every request hangs", async () => {
  await launchSignedInStore();
  globalThis.fetch = () => new Promise(() => {});

  await renderApp("/");

  expect(screen.getByText("Headline 5")).toBeOnTheScreen();
});

test("Today renders the cached briefing before the offline set has been read", async () => {
  await launchSignedInStore();
  const { getItem } = asyncStorage;
  const getItemSpy = jest
    .spyOn(asyncStorage, "getItem")
    .mockImplementation((key) => (key.endsWith(":offline") ? new Promise(() => {}) : getItem(key)));

  await renderApp("/");
  getItemSpy.mockRestore();

  expect(screen.getByText("Headline 5")).toBeOnTheScreen();
});

test("a synced CVE opens while every request hangs", async () => {
  await launchSignedInStore();
  globalThis.fetch = () => new Promise(() => {});

  await renderApp("/cve/CVE-2027-90001");

  expect(screen.getByText(createCve().description)).toBeOnTheScreen();
});

test("Today shows the last edition while today's is being prepared", async () => {
  server.briefing = { ...createBriefing(), preparing: true };

  await renderSignedInApp("/");

  expect(screen.getByText(/^Today's briefing is being prepared/)).toBeOnTheScreen();
  expect(screen.getByText("Headline 1")).toBeOnTheScreen();
});

test("Today names a provider that has stopped updating", async () => {
  server.briefing.freshness.staleProviders = ["CISA KEV"];

  await renderSignedInApp("/");

  expect(screen.getByText(/^Not updating: CISA KEV/)).toBeOnTheScreen();
});

test("pull-to-refresh refetches the screen", async () => {
  await renderSignedInApp("/briefing/2027-01-07");
  server.briefing.title = NEW_TITLE;

  act(() => void screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByText(NEW_TITLE)).toBeOnTheScreen();
});

test("returning to the foreground refetches the screen", async () => {
  await renderSignedInApp("/briefing/2027-01-07");
  server.briefing.title = NEW_TITLE;

  act(() => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener("active");
  });

  expect(await screen.findByText(NEW_TITLE)).toBeOnTheScreen();
});

test("a successful call clears the offline banner although NetInfo reports no connection", async () => {
  await renderSignedInApp("/briefing/2027-01-07");
  await setConnected(false);
  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();

  act(() => void screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await advanceTime(100);

  expect(screen.queryByText(/^Offline/)).not.toBeOnTheScreen();
});

test("an uncached screen shows a skeleton while it loads", async () => {
  server.handlers.getIndicators = () => new Promise(() => {});

  await renderSignedInApp("/indicators");

  expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
});

test("a failed screen loads on Try again", async () => {
  await launchSignedInStore();
  server.reachable = false;
  await renderApp("/indicators");
  server.reachable = true;

  await pressButton("Try again");

  expect(screen.getByRole("button", { name: "Healthcare: 14 incidents" })).toBeOnTheScreen();
});

test("Settings shows a banner while the account cannot be checked, until Retry succeeds", async () => {
  await launchSignedInStore();
  server.reachable = false;
  await renderApp("/settings");
  expect(screen.getByText(/^Can’t reach Dawnwatch/)).toBeOnTheScreen();
  server.reachable = true;

  await pressButton("Retry");

  expect(screen.queryByText(/^Can’t reach Dawnwatch/)).not.toBeOnTheScreen();
});

test("a signed-out reader who follows a link to a paid CVE can sign in", async () => {
  server.handlers.getCve = () => {
    throw new CallableError("PERMISSION_DENIED", { message: "Premium only", leastPlan: "premium" });
  };
  const app = await renderApp("/cve/CVE-2027-90001");

  await pressButton("Subscribed already? Sign in");

  expect(app.getPathname()).toBe("/sign-in");
});

test("a 409 from Follow vendor shows the server's message", async () => {
  server.cves = [createCve({ vendor: "Globex" })];
  server.handlers.createAlert = () => {
    throw new CallableError("ALREADY_EXISTS", { message: "Limit reached" });
  };
  await renderSignedInApp("/cve/CVE-2027-90001");

  await pressButton("Follow Globex");

  expect(screen.getByText("Limit reached")).toBeOnTheScreen();
});

test("a screen that crashes offers a way back", async () => {
  const store = await launchSignedInStore();
  await store.dispatch(saveItem(createCve({ cvssScore: "not a number" })));
  await flushPendingWork();
  // React logs the error that the boundary catches.
  jest.spyOn(console, "error").mockImplementationOnce(() => {});
  const app = await renderApp("/saved");

  await pressButton("Go back");
  await advanceTime(100);

  expect(app.getPathname()).toBe("/");
});
