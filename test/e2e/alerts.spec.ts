import {
  expect,
  getArticleRows,
  getButton,
  getText,
  openTab,
  signInAs,
  signInWithPlan,
  test,
} from "./support/app";
import { createAccount, createAlerts, ingestArticle, requestAdmin } from "./support/server";

async function createAccountWithAlerts(plan, alertCount) {
  const email = await createAccount(plan);
  await createAlerts(
    email,
    Array.from({ length: alertCount }, (_, index) => `Supplier ${index + 1}`),
  );
  return email;
}

async function addCompanyAlert(page, company) {
  await getButton(page, "Add alert").click();
  await page.getByRole("textbox", { name: "Company name" }).fill(company);
  await getButton(page, "Save").click();
}

async function denyNotifications(page) {
  const session = await page.context().newCDPSession(page);
  const { targetInfo } = await session.send("Target.getTargetInfo");
  await session.send("Browser.setPermission", {
    permission: { name: "notifications" },
    setting: "denied",
    browserContextId: targetInfo.browserContextId,
  });
}

test("acceptance 5: Premium with 10 alerts sees Save disabled and the limit message", async ({
  page,
}) => {
  await signInAs(page, await createAccountWithAlerts("premium", 10));
  await openTab(page, "Alerts");

  await getButton(page, "Add alert").click();

  await expect(getText(page, "Limit reached")).toBeVisible();
  await expect(getButton(page, "Save")).toBeDisabled();
});

test("acceptance 5: Professional can add an 11th alert", async ({ page }) => {
  await signInAs(page, await createAccountWithAlerts("professional", 10));
  await openTab(page, "Alerts");

  await addCompanyAlert(page, "Eleventh");

  await expect(getText(page, "11 / 20")).toBeVisible();
});

test("acceptance 7: an ingested Acme article is pushed, and listed once in Alert Matches", async ({
  page,
  context,
}) => {
  await context.grantPermissions(["notifications"]);
  const deviceRegistration = page.waitForResponse(/\/registerDevice$/);
  await signInWithPlan(page, "premium");
  await deviceRegistration;
  await openTab(page, "Alerts");
  await addCompanyAlert(page, "Acme");
  await expect(getText(page, "1 / 10")).toBeVisible();

  const article = await ingestArticle({ title: `Acme warns of phishing campaign ${Date.now()}` });

  await page.getByRole("alert").getByRole("button", { name: article.title }).click();
  await expect(page).toHaveURL(`/article/${article.id}`);
  await getButton(page, "Back").click();
  await page.getByRole("link", { name: "Acme" }).click();
  await expect(getArticleRows(page).filter({ hasText: article.title })).toHaveCount(1);
});

test("acceptance 8: with notifications denied, Settings links to the system settings", async ({
  page,
}) => {
  await denyNotifications(page);
  await signInWithPlan(page, "premium");

  await getButton(page, "Settings").click();

  await expect(getButton(page, "Enable in system settings")).toBeVisible();
  await expect(page.getByRole("switch", { name: "Real-time alerts" })).toBeVisible();
});

test("acceptance 12: creating, renaming and deleting an alert update the list and the counter", async ({
  page,
}) => {
  await signInWithPlan(page, "premium");
  await openTab(page, "Alerts");
  await expect(getText(page, "0 / 10")).toBeVisible();

  await addCompanyAlert(page, "Globex");
  await expect(getText(page, "1 / 10")).toBeVisible();

  await page.getByRole("link", { name: "Globex" }).click();
  await getButton(page, "Edit alert").click();
  await page.getByRole("textbox", { name: "Company name" }).fill("Initech");
  await getButton(page, "Save").click();
  await getButton(page, "Back").click();
  await expect(page.getByRole("link", { name: "Globex" })).toBeHidden();

  await page.getByRole("link", { name: "Initech" }).click();
  await getButton(page, "Delete alert").click();
  await getButton(page, "Delete").click();
  await expect(getText(page, "0 / 10")).toBeVisible();
  await expect(page.getByRole("link", { name: "Initech" })).toBeHidden();
});

test("a duplicate alert is rejected with its own message", async ({ page }) => {
  await signInAs(page, await createAccountWithAlerts("premium", 1));
  await openTab(page, "Alerts");

  await addCompanyAlert(page, " supplier  1 ");

  await expect(page.getByRole("alert")).toContainText("already");
});

test("a downgrade pauses the alerts past the new limit", async ({ page }) => {
  const email = await createAccountWithAlerts("professional", 11);
  await requestAdmin("PUT", "/plans", { email, plan: "premium" });
  await signInAs(page, email);

  await openTab(page, "Alerts");

  await expect(page.getByRole("link", { name: "Paused" })).toHaveText(/^Supplier 11/);
});

test("For you lists the last day's matches on Today", async ({ page }) => {
  const email = await createAccount("premium");
  await createAlerts(email, ["Tollbooth"]);

  await signInAs(page, email);

  await expect(getArticleRows(page).filter({ hasText: "“Tollbooth”" })).toContainText(
    "Fake parcel texts",
  );
});

test("closing the editor with typed text asks before discarding it", async ({ page }) => {
  await signInWithPlan(page, "premium");
  await openTab(page, "Alerts");
  await getButton(page, "Add alert").click();
  await page.getByRole("textbox", { name: "Company name" }).fill("Globex");

  await getButton(page, "Close").click();

  await expect(page.getByRole("heading", { name: "Discard changes?" })).toBeVisible();
});
