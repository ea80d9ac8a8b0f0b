import { act, fireEvent, screen } from "expo-router/testing-library";
import { Linking } from "react-native";
import { createProductionServices } from "@/lib/production-services";
import { createDevServices } from "../../dev/app/dev-services";
import { storedValues } from "./support/async-storage";
import { startFakeServer } from "./support/fake-server";
import { advanceTime, pressButton, renderSignedInApp } from "./support/render-app";

const REFRESH_INTERVAL_MS = 15 * 60_000;
const MESSAGE = {
  id: "push-1",
  title: "Acme alert",
  body: "One new match",
  url: "/article/article-1",
};

let server;

beforeEach(() => {
  server = startFakeServer();
});

async function renderWithPush(url, initialPermission) {
  let permission = initialPermission;
  const push = {
    getPermission: async () => permission,
    requestPermission: jest.fn(async () => (permission = "granted")),
    registerToken: async () => ({ token: "token-1", platform: "ios" }),
    onReceive: jest.fn(() => () => {}),
  };
  const app = await renderSignedInApp(url, { ...createProductionServices(), push });
  async function deliverPush(fields) {
    const [handlePush] = push.onReceive.mock.lastCall;
    act(() => handlePush({ ...MESSAGE, ...fields }));
    await advanceTime(100);
  }
  return { app, push, deliverPush };
}

test("launch does not request permission", async () => {
  const { push } = await renderWithPush("/", "undetermined");

  expect(push.requestPermission).not.toHaveBeenCalled();
});

test("enabling a push requests permission and registers the token", async () => {
  await renderWithPush("/settings", "undetermined");

  fireEvent.press(screen.getByRole("switch", { name: /^Daily briefing/ }));
  await advanceTime(100);

  expect(server.getCalls("registerDevice")).toMatchObject([{ input: { token: "token-1" } }]);
});

test("a refresh does not register an unchanged token again", async () => {
  await renderWithPush("/saved", "granted");
  server.calls.length = 0;

  await advanceTime(REFRESH_INTERVAL_MS);

  expect(server.getCalls("getAccount")).toHaveLength(1);
  expect(server.getCalls("registerDevice")).toEqual([]);
});

test("a refresh registers a token that has changed", async () => {
  const { push } = await renderWithPush("/saved", "granted");
  push.registerToken = async () => ({ token: "token-2", platform: "ios" });

  await advanceTime(REFRESH_INTERVAL_MS);

  expect(server.getCalls("registerDevice").at(-1).input.token).toBe("token-2");
});

test("acceptance 8: with permission denied, the link opens the system settings", async () => {
  await renderWithPush("/settings", "denied");

  await pressButton("Enable in system settings");

  expect(Linking.openSettings).toHaveBeenCalled();
});

test("signing out unregisters the token", async () => {
  await renderWithPush("/settings", "granted");

  await pressButton("Sign out");

  expect(server.getCalls("unregisterDevice")).toMatchObject([{ input: { token: "token-1" } }]);
});

test("a tapped push opens its item", async () => {
  const { app, deliverPush } = await renderWithPush("/saved", "granted");

  await deliverPush({ tapped: true });

  expect(app.getPathname()).toBe(MESSAGE.url);
});

test("a tapped push with an external URL opens Today instead", async () => {
  const { app, deliverPush } = await renderWithPush("/saved", "granted");

  await deliverPush({ tapped: true, url: "https://other.example.test/login" });

  expect(app.getPathname()).toBe("/");
});

test("a redelivered push is not shown again", async () => {
  const { deliverPush } = await renderWithPush("/saved", "granted");
  await deliverPush({ tapped: false });
  expect(screen.getByText(MESSAGE.title)).toBeOnTheScreen();
  await advanceTime(10_000);

  await deliverPush({ tapped: false });

  expect(screen.queryByText(MESSAGE.title)).not.toBeOnTheScreen();
});

test("the dev Push delivers a message from the outbox on its timer", async () => {
  storedValues.set("local-push-permission", "granted");
  await renderSignedInApp("/saved", createDevServices());

  server.pushes.push(MESSAGE);
  await advanceTime(3000);

  expect(screen.getByText(MESSAGE.title)).toBeOnTheScreen();
});

test("without a Push service, Settings says that notifications are unavailable", async () => {
  await renderSignedInApp("/settings");

  expect(screen.getByText(/has no notifications/)).toBeOnTheScreen();
});
