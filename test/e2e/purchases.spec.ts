import {
  continueFree,
  expect,
  getButton,
  getText,
  signInWithPlan,
  submitSignIn,
  test,
} from "./support/app";
import { createEmail } from "./support/server";

async function openPaywall(page) {
  await page.getByRole("button", { name: /more stories/ }).click();
}

test("subscribing signs the reader in, then unlocks the briefing without a restart", async ({
  page,
}) => {
  await continueFree(page);
  await openPaywall(page);

  await getButton(page, "Subscribe").click();
  await submitSignIn(page, createEmail());
  await getButton(page, "Confirm purchase").click();

  await expect(page.getByRole("alert")).toContainText("Purchase complete");
  await expect(page).toHaveURL("/");
  await expect(page.getByRole("article").nth(4)).toBeVisible();
});

test("buying Professional adds the Reports tab", async ({ page }) => {
  await signInWithPlan(page, "free");
  await openPaywall(page);

  await page.getByRole("radio", { name: "Professional" }).click();
  await getButton(page, "Subscribe").click();
  await getButton(page, "Confirm purchase").click();

  await expect(page.getByRole("navigation").getByRole("link", { name: "Reports" })).toBeVisible();
});

test("a purchase is listed in the purchase history", async ({ page }) => {
  await signInWithPlan(page, "free");
  await openPaywall(page);
  await page.getByRole("radio", { name: "Monthly" }).click();
  await getButton(page, "Subscribe").click();
  await getButton(page, "Confirm purchase").click();

  await getButton(page, "Settings").click();
  await page.getByRole("link", { name: "Purchase history" }).click();

  await expect(getText(page, "Premium · Monthly")).toBeVisible();
});

for (const [storeChoice, expectedToast] of [
  ["Cancel", "Purchase cancelled"],
  ["Decline the card", "Purchase failed"],
]) {
  test(`choosing "${storeChoice}" in the store shows "${expectedToast}"`, async ({ page }) => {
    await signInWithPlan(page, "free");
    await openPaywall(page);

    await getButton(page, "Subscribe").click();
    await getButton(page, storeChoice).click();

    await expect(page.getByRole("alert")).toContainText(expectedToast);
    await expect(page).toHaveURL("/paywall");
  });
}
