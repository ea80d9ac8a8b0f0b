import { fireEvent, screen } from "expo-router/testing-library";
import { startFakeServer } from "./support/fake-server";
import { EMAIL } from "./support/fixtures";
import { advanceTime, pressButton, renderApp } from "./support/render-app";

let server;
let app;

beforeEach(async () => {
  server = startFakeServer();
  app = await renderApp("/settings/contact");
  await pressButton("Sign in");
});

async function submitEmail(email) {
  fireEvent.changeText(screen.getByLabelText("Email"), email);
  await pressButton("Send code");
}

async function enterCode(code) {
  fireEvent.changeText(screen.getByLabelText("Code"), code);
  await advanceTime(500);
}

test("an invalid address gets an inline error and sends no request", async () => {
  await submitEmail("reader@");

  expect(screen.getByRole("alert")).toHaveTextContent("Enter a valid email address");
  expect(server.getCalls("requestPasscode")).toEqual([]);
});

test("a pasted code with a space is submitted automatically", async () => {
  await submitEmail(EMAIL);

  await enterCode("123 456");

  expect(server.getCalls("verifyPasscode")).toMatchObject([{ input: { code: "123456" } }]);
});

test("signing in returns to the screen where it started", async () => {
  await submitEmail(EMAIL);

  await enterCode("123456");

  expect(await screen.findByText(EMAIL)).toBeOnTheScreen();
  expect(app.getPathname()).toBe("/settings/contact");
});

test("a request that takes 15 seconds times out and offers a retry", async () => {
  server.handlers.requestPasscode = () => new Promise(() => {});
  await submitEmail(EMAIL);
  await advanceTime(14_000);
  expect(screen.getByRole("button", { name: "Send code" })).toBeBusy();

  await advanceTime(1000);

  expect(screen.getByRole("alert")).toHaveTextContent(/took too long/);
  expect(screen.getByRole("button", { name: "Try again" })).toBeOnTheScreen();
});
