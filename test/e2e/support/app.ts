import { expect as baseExpect, test as baseTest } from "@playwright/test";
import { PORTS } from "../../../dev/addresses";
import { latestPasscode } from "../../../dev/stack/client";
import { createAccount } from "./server";

export const expect = baseExpect.configure({ timeout: 30_000 });

export const test = baseTest.extend({
  /** Fails the test on any uncaught error or console warning. */
  page: async ({ page }, runTest) => {
    const problems = [];
    page.on("pageerror", (error) => problems.push(error.message));
    page.on("console", (message) => {
      const isHttpError = message.text().startsWith("Failed to load resource");
      if (["warning", "error"].includes(message.type()) && !isHttpError)
        problems.push(message.text());
    });
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

/** Inactive screens stay in the DOM, so text locators must filter by visibility. */
export function getText(page, text, options) {
  return page.getByText(text, options).filter({ visible: true });
}

export function getButton(page, name) {
  return page.getByRole("button", { name, exact: true });
}

export function getArticleRows(page) {
  return page.locator('a[href^="/article/"]').filter({ visible: true });
}

export function getCveRows(page) {
  return page.locator('a[href^="/cve/"]').filter({ visible: true, hasText: "CVSS" });
}

/** Returns the rows' text in visual order. FlashList recycles cells, so DOM order differs. */
export function readRows(rows) {
  return rows.evaluateAll((elements) =>
    elements
      .sort((left, right) => left.getBoundingClientRect().top - right.getBoundingClientRect().top)
      .map((element) => element.innerText),
  );
}

export async function openTab(page, name) {
  await page.getByRole("navigation").getByRole("link", { name }).click();
  await expect(page.getByRole("heading", { name, exact: true })).toBeVisible();
}

export function openBriefingItem(page, index = 0) {
  return page.getByRole("article").nth(index).getByRole("button").first().click();
}

export async function continueFree(page) {
  await page.goto("/");
  await getButton(page, "Continue free").click();
  await expect(page.getByRole("heading", { name: "Today" })).toBeVisible();
}

export async function requestPasscode(page, email) {
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await getButton(page, "Send code").click();
  await expect(page.getByRole("heading", { name: "Check your email" })).toBeVisible();
}

/** Completes the sign-in form that is on screen. */
export async function submitSignIn(page, email) {
  await requestPasscode(page, email);
  await page.getByRole("textbox", { name: "Code" }).fill(await latestPasscode(email));
  await expect(page.getByRole("textbox", { name: "Code" })).toBeHidden();
}

export async function signInAs(page, email) {
  await page.goto("/sign-in");
  await submitSignIn(page, email);
  await expect(page.getByRole("heading", { name: "Today" })).toBeVisible();
}

/** Signs in with a new account on `plan` and returns its email address. */
export async function signInWithPlan(page, plan) {
  const email = await createAccount(plan);
  await signInAs(page, email);
  return email;
}

export async function waitForSync(page) {
  await page.waitForFunction(() => {
    const key = Object.keys(localStorage).find((name) => name.endsWith(":offline"));
    const { since, cves } = JSON.parse(localStorage.getItem(key) ?? "{}");
    return since && cves.length > 0;
  });
}

/** Simulates airplane mode. The app's own files still load, as they do from a phone's storage. */
export async function enableAirplaneMode(page) {
  await page.context().route(
    (url) => url.port !== String(PORTS.app),
    (route) => route.abort("internetdisconnected"),
  );
  await page.addInitScript(() => Object.defineProperty(navigator, "onLine", { value: false }));
}
