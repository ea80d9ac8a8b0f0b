import { PAGE_SIZE } from "@dawnwatch/shared/limits";
import {
  expect,
  getArticleRows,
  getButton,
  getCveRows,
  getText,
  openTab,
  readRows,
  signInWithPlan,
  test,
} from "./support/app";
import { SAMPLE_CVES } from "./support/server";

test.beforeEach(({ page }) => signInWithPlan(page, "premium"));

test("acceptance 3: a CVE with EPSS 0.42 and no catalog flag reads 42% and Likely exploited", async ({
  page,
}) => {
  await openTab(page, "Vulnerabilities");
  await page.getByRole("checkbox", { name: "Likely exploited" }).click();

  await getCveRows(page).filter({ hasText: SAMPLE_CVES.likelyExploited }).click();

  await expect(page.getByRole("heading", { name: "Patch soon" })).toBeVisible();
  await expect(getText(page, "Likely exploited", { exact: true })).toBeVisible();
  await expect(page.getByRole("button", { name: /^EPSS/ })).toContainText("42%");
});

test("acceptance 4: a KEV CVE shows its date added and no Likely exploited tag", async ({
  page,
}) => {
  await page.goto(`/cve/${SAMPLE_CVES.exploited}`);

  await expect(page.getByRole("main")).toContainText(/Added to CISA KEV\d{1,2} \w+ \d{4}/);
  await expect(getText(page, "Likely exploited")).toBeHidden();
});

test("an unscored CVE reads Not scored yet for both scores", async ({ page }) => {
  await page.goto(`/cve/${SAMPLE_CVES.unscored}`);

  await expect(getText(page, "Not scored yet")).toHaveCount(2);
});

test("a rejected CVE says so", async ({ page }) => {
  await page.goto(`/cve/${SAMPLE_CVES.rejected}`);

  await expect(page.getByRole("heading", { name: "Rejected" })).toBeVisible();
});

test("the KEV filter combines with the CVSS sort", async ({ page }) => {
  await openTab(page, "Vulnerabilities");

  await page.getByRole("checkbox", { name: "KEV" }).click();
  await page.getByRole("radio", { name: "CVSS" }).click();

  await expect(async () => {
    const rows = await readRows(getCveRows(page));
    const scores = rows.map(parseFloat).filter((score) => !Number.isNaN(score));
    expect(scores.length).toBeGreaterThan(2);
    expect(scores).toEqual(scores.toSorted((left, right) => right - left));
    expect(rows.filter((row) => !row.includes("KEV"))).toEqual([]);
  }).toPass();
});

test("the list stays virtualized while a CVE is open above it", async ({ page }) => {
  await openTab(page, "Vulnerabilities");

  await getCveRows(page).first().click();

  await expect(getButton(page, "Save")).toBeVisible();
  expect(await page.locator('a[href^="/cve/"]').count()).toBeLessThan(PAGE_SIZE);
});

test("Newly exploited lists an old CVE that entered a catalog this week", async ({ page }) => {
  await openTab(page, "Vulnerabilities");

  await expect(page.getByRole("link", { name: /CVE-2021-90118 ·/ })).toBeAttached();
});

test("Follow vendor creates a company alert", async ({ page }) => {
  await page.goto(`/cve/${SAMPLE_CVES.exploited}`);

  await getButton(page, "Follow Norvane").click();
  await getButton(page, "Following Norvane").click();

  await expect(page.getByRole("heading", { name: "Norvane" })).toBeVisible();
  await expect(getText(page, /^Company · \d+ matches in 7 days/)).toBeVisible();
});

test("a sector's bar opens a Feed with as many rows as the bar counts", async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 3000 });
  await openTab(page, "Vulnerabilities");
  await getButton(page, "Indicators").click();
  const bar = page.getByRole("button", { name: /^Healthcare: \d+ incident/ });
  const [expectedCount] = (await bar.getAttribute("aria-label")).match(/\d+/);

  await bar.click();

  await expect(getButton(page, "Remove filter: Healthcare")).toBeVisible();
  await expect(getArticleRows(page)).toHaveCount(Number(expectedCount));
});
