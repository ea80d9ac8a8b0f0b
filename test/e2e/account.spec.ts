import { latestPasscode } from "../../dev/stack/client";
import {
  expect,
  getButton,
  getText,
  requestPasscode,
  signInWithPlan,
  submitSignIn,
  test,
} from "./support/app";
import { createEmail } from "./support/server";

async function addVirtualAuthenticator(page) {
  const session = await page.context().newCDPSession(page);
  await session.send("WebAuthn.enable");
  await session.send("WebAuthn.addVirtualAuthenticator", {
    options: {
      protocol: "ctap2",
      transport: "internal",
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

test("onboarding creates an account with the passcode from the inbox", async ({ page }) => {
  const email = createEmail();
  await page.goto("/");
  await getButton(page, "Next").click();
  await getButton(page, "Next").click();
  await getButton(page, "Sign in / Create account").click();

  await submitSignIn(page, email);

  await getButton(page, "Settings").click();
  await expect(getText(page, email)).toBeVisible();
});

test("a wrong passcode shows Invalid code", async ({ page }) => {
  const email = createEmail();
  await page.goto("/sign-in");
  await requestPasscode(page, email);
  const wrongCode = (await latestPasscode(email)) === "000000" ? "111111" : "000000";

  await page.getByRole("textbox", { name: "Code" }).fill(wrongCode);

  await expect(page.getByRole("alert")).toHaveText("Invalid code");
});

test("a passkey added in Settings signs the reader in", async ({ page }) => {
  await addVirtualAuthenticator(page);
  const email = await signInWithPlan(page, "free");
  await getButton(page, "Settings").click();
  await page.getByRole("link", { name: "Passkeys" }).click();
  await getButton(page, "Add a passkey").click();
  await expect(getText(page, "not used yet")).toBeVisible();
  await getButton(page, "Back").click();
  await getButton(page, "Sign out").click();

  await page.getByRole("link", { name: "Sign in / Create account" }).click();
  await getButton(page, "Sign in with a passkey").click();

  await expect(getText(page, email)).toBeVisible();
});

test("contact information is stored on the server", async ({ page }) => {
  await signInWithPlan(page, "free");
  await getButton(page, "Settings").click();
  await page.getByRole("link", { name: "Contact information" }).click();
  await page.getByRole("textbox", { name: "Organisation" }).fill(" Société Exemple ");
  await getButton(page, "Save").click();
  await expect(page).toHaveURL("/settings");

  const accountResponse = page.waitForResponse(/\/getAccount$/);
  await page.reload();

  expect((await (await accountResponse).json()).result.organisation).toBe("Société Exemple");
});

test("signing out locks the briefing again", async ({ page }) => {
  await signInWithPlan(page, "premium");
  await expect(page.getByRole("article").nth(4)).toBeVisible();

  await getButton(page, "Settings").click();
  await getButton(page, "Sign out").click();
  await getButton(page, "Back").click();

  await expect(page.getByRole("article")).toHaveCount(2);
});

test("deleting the account signs out, and says that the subscription must be cancelled", async ({
  page,
}) => {
  await signInWithPlan(page, "premium");
  await getButton(page, "Settings").click();

  await getButton(page, "Delete account").click();
  await getButton(page, "Delete my account").click();

  await expect(page.getByRole("alert")).toContainText("must be cancelled separately");
  await expect(page.getByRole("link", { name: "Sign in / Create account" })).toBeVisible();
});
