import {
  continueFree,
  expect,
  getArticleRows,
  getButton,
  getCveRows,
  getText,
  signInWithPlan,
  test,
} from "./support/app";
import { SAMPLE_CVES } from "./support/server";

const LIMIT_HINT = "Results limited to last 3 months";
const SIX_MONTH_OLD_QUERY = "Quarrystone ransomware";

async function searchFor(page, query) {
  await getButton(page, "Search").click();
  await page.getByRole("searchbox").fill(query);
}

test("acceptance 6: Premium does not find a 6-month-old article, and sees the limit hint", async ({
  page,
}) => {
  await signInWithPlan(page, "premium");

  await searchFor(page, SIX_MONTH_OLD_QUERY);

  await expect(page.getByRole("heading", { name: "Nothing found" })).toBeVisible();
  await expect(getText(page, LIMIT_HINT)).toBeVisible();
});

test("acceptance 6: Professional finds a 6-month-old article", async ({ page }) => {
  await signInWithPlan(page, "professional");

  await searchFor(page, SIX_MONTH_OLD_QUERY);

  await expect(getArticleRows(page)).toContainText("Quarrystone ransomware gang");
  await expect(getText(page, LIMIT_HINT)).toBeHidden();
});

test("a one-character query shows a hint", async ({ page }) => {
  await continueFree(page);
  await searchFor(page, "backups");
  await expect(getArticleRows(page).first()).toBeVisible();

  await page.getByRole("searchbox").fill("b");

  await expect(getText(page, "Type at least 2 characters")).toBeVisible();
});

test("the search field stays mounted when results appear", async ({ page }) => {
  await page.goto("/search");
  const field = await page.getByRole("searchbox").elementHandle();

  await field.fill("backups");

  await expect(getArticleRows(page).first()).toBeVisible();
  expect(await field.evaluate((element) => element.isConnected)).toBe(true);
});

test("the CVE scope finds a vendor by prefix, in any case", async ({ page }) => {
  await signInWithPlan(page, "premium");

  await searchFor(page, "  NORVA");
  await page.getByRole("radio", { name: "CVEs" }).click();

  await expect(getCveRows(page).filter({ hasText: SAMPLE_CVES.exploited })).toBeVisible();
});

test("a pasted id of a CVE without a record opens its related article", async ({ page }) => {
  await signInWithPlan(page, "premium");

  await searchFor(page, SAMPLE_CVES.withoutRecord.toLowerCase().replaceAll("-", "\u2011"));
  await page.getByRole("link", { name: `Open ${SAMPLE_CVES.withoutRecord}` }).click();

  await expect(page.getByRole("heading", { name: "Record not published yet" })).toBeVisible();
  await expect(getArticleRows(page).first()).toBeVisible();
});

test("a submitted query is offered as a recent search", async ({ page }) => {
  await continueFree(page);
  await searchFor(page, "passkeys");
  await page.getByRole("searchbox").press("Enter");
  await page.getByRole("searchbox").clear();

  await getButton(page, "passkeys").click();

  await expect(page.getByRole("searchbox")).toHaveValue("passkeys");
});
