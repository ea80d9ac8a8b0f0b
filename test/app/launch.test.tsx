import { act, screen, within } from "expo-router/testing-library";
import * as SplashScreen from "expo-splash-screen";
import { refreshInBackground } from "@/store/actions/refresh";
import { responseReceived } from "@/store/slices/responses";
import { startFakeServer } from "./support/fake-server";
import { createBriefing } from "./support/fixtures";
import { flushPendingWork, launchSignedInStore, launchStore } from "./support/launch-store";
import {
  pressButton,
  queryLaunchPreview,
  renderApp,
  renderLaunch,
  renderSignedInApp,
} from "./support/render-app";

beforeEach(() => {
  startFakeServer();
});

test("the cached briefing is drawn before the router mounts, without a request", async () => {
  await launchSignedInStore();
  globalThis.fetch = jest.fn();

  await renderLaunch("/");

  const preview = within(queryLaunchPreview());
  expect(preview.getByText("Headline 1", { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.queryByText("Headline 1")).not.toBeOnTheScreen();
  expect(globalThis.fetch).not.toHaveBeenCalled();
});

test("the splash screen stays until the preview is laid out", async () => {
  await launchSignedInStore();

  await renderLaunch("/");

  expect(SplashScreen.hide).not.toHaveBeenCalled();
});

test("the splash screen is hidden before the router renders", async () => {
  await launchSignedInStore();
  await renderLaunch("/");

  // `act` defers the render until its callback returns.
  await act(async () => {
    queryLaunchPreview().props.onLayout();
    expect(SplashScreen.hide).toHaveBeenCalled();
  });
});

test("Today replaces the preview, and its items open", async () => {
  const app = await renderSignedInApp("/");
  expect(queryLaunchPreview()).not.toBeOnTheScreen();

  await pressButton(/Headline 1/);

  expect(app.getPathname()).toBe("/article/article-1");
});

test("a launch from a link opens its screen without a preview", async () => {
  await launchSignedInStore();

  const app = await renderLaunch("/saved");

  expect(queryLaunchPreview()).not.toBeOnTheScreen();
  expect(app.getPathname()).toBe("/saved");
  expect(SplashScreen.hide).toHaveBeenCalled();
});

test("unfinished onboarding opens without a preview, although a briefing is cached", async () => {
  const store = await launchStore();
  await store.dispatch(refreshInBackground());
  await flushPendingWork();

  const app = await renderLaunch("/");

  expect(queryLaunchPreview()).not.toBeOnTheScreen();
  expect(app.getPathname()).toBe("/onboarding");
});

test("a cached briefing that crashes the preview does not stop the launch", async () => {
  const store = await launchSignedInStore();
  const request = { name: "getBriefing", input: {} };
  const data = { ...createBriefing(), freshness: null };
  store.dispatch(responseReceived({ request, data, fetchedAt: Date.now() }));
  await flushPendingWork();
  // React logs the errors that the boundaries catch.
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
  await renderApp("/");
  consoleError.mockRestore();

  await pressButton("Try again");

  expect(screen.getByText("Headline 1")).toBeOnTheScreen();
});
