import {
  enableAirplaneMode,
  expect,
  getArticleRows,
  getButton,
  getCveRows,
  getText,
  openBriefingItem,
  openTab,
  signInWithPlan,
  test,
  waitForSync,
} from "./support/app";
import { SAMPLE_CVES } from "./support/server";

const OFFLINE_BANNER = /^Offline\. Showing what was saved/;
const HOUR_MS = 3_600_000;

test.beforeEach(async ({ page }) => {
  await signInWithPlan(page, "premium");
  await waitForSync(page);
});

/** Unlike `setOffline`, this also works on a machine that has no network interface. */
function reportConnectivity(page, isOnline) {
  return page.evaluate((value) => {
    Object.defineProperty(navigator, "onLine", { value, configurable: true });
    navigator.connection.dispatchEvent(new Event("change"));
  }, isOnline);
}

async function restartInAirplaneMode(page) {
  await enableAirplaneMode(page);
  await page.goto("/");
}

test("acceptance 9: after a restart in airplane mode, the Feed and a saved article open with a banner", async ({
  page,
}) => {
  await openBriefingItem(page);
  await getButton(page, "Save").click();
  await expect(getButton(page, "Remove from saved")).toBeVisible();
  const articleBody = page.frameLocator("iframe").locator("body");
  await expect(articleBody).not.toBeEmpty();
  const expectedText = await articleBody.textContent();

  await restartInAirplaneMode(page);

  await openTab(page, "Feed");
  await expect(getText(page, OFFLINE_BANNER)).toBeVisible();
  await expect(getArticleRows(page).nth(3)).toBeVisible();
  await getButton(page, "Saved").click();
  await expect(getArticleRows(page)).toHaveCount(1);
  await getArticleRows(page).click();
  await expect(articleBody).toHaveText(expectedText);
  await expect(getText(page, OFFLINE_BANNER)).toBeVisible();
});

test("offline, CVEs can be filtered and opened without having been viewed", async ({ page }) => {
  await restartInAirplaneMode(page);
  await openTab(page, "Vulnerabilities");

  await page.getByRole("checkbox", { name: "Likely exploited" }).click();
  await getCveRows(page).filter({ hasText: SAMPLE_CVES.likelyExploited }).click();

  await expect(page.getByRole("heading", { name: "Affected products" })).toBeVisible();
});

test("offline, search says that it needs a connection", async ({ page }) => {
  await restartInAirplaneMode(page);

  await getButton(page, "Search").click();

  await expect(page.getByRole("heading", { name: "Search needs a connection" })).toBeVisible();
});

test("the plan holds after 71 hours without an entitlement check", async ({ page }) => {
  await page.clock.setSystemTime(Date.now() + 71 * HOUR_MS);

  await restartInAirplaneMode(page);

  await openTab(page, "Vulnerabilities");
  await expect(getText(page, OFFLINE_BANNER)).toBeVisible();
  await expect(getCveRows(page).first()).toBeVisible();
});

test("the plan falls back to free after 73 hours without an entitlement check", async ({
  page,
}) => {
  await page.clock.setSystemTime(Date.now() + 73 * HOUR_MS);

  await restartInAirplaneMode(page);

  await expect(page.getByRole("button", { name: /more stories/ })).toBeVisible();
  await expect(page.getByRole("article")).toHaveCount(2);
});

test("a slow call shows the cached briefing with a banner", async ({ page }) => {
  await page.route(/\/getBriefing$/, () => {});

  await page.reload();

  await expect(page.getByRole("article").nth(4)).toBeVisible();
  await expect(getText(page, "Slow connection.")).toBeVisible();
});

test("reconnecting refetches the open screen", async ({ page }) => {
  await reportConnectivity(page, false);
  await expect(getText(page, OFFLINE_BANNER)).toBeVisible();
  const briefingResponse = page.waitForResponse(/\/getBriefing$/);

  await reportConnectivity(page, true);

  expect((await briefingResponse).ok()).toBe(true);
  await expect(getText(page, OFFLINE_BANNER)).toBeHidden();
});
