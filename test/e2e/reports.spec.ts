import { readFile } from "node:fs/promises";
import { expect, getButton, getText, openTab, signInWithPlan, test } from "./support/app";

async function openLatestReport(page) {
  await signInWithPlan(page, "professional");
  await openTab(page, "Reports");
  await page.locator('a[href^="/report/"]').first().click();
  await expect(page.getByRole("heading", { name: "Highlights" })).toBeVisible();
}

async function downloadBy(page, buttonName) {
  const downloadPromise = page.waitForEvent("download");
  await getButton(page, buttonName).click();
  const download = await downloadPromise;
  return {
    fileName: download.suggestedFilename(),
    content: await readFile(await download.path(), "latin1"),
  };
}

// The browser saves the file. The phone's share sheet is covered in test/app/reports.test.tsx.
test("acceptance 10: Professional downloads a report as PDF", async ({ page }) => {
  await openLatestReport(page);

  const { fileName, content } = await downloadBy(page, "Download PDF");

  expect(fileName).toMatch(/^dawnwatch-report-\d{4}-\d{2}\.pdf$/);
  expect(content.slice(0, 5)).toBe("%PDF-");
});

test("acceptance 10: Premium has no Reports tab", async ({ page }) => {
  await signInWithPlan(page, "premium");

  await expect(page.getByRole("navigation").getByRole("link")).toHaveText([
    "Today",
    "Feed",
    "Vulnerabilities",
    "Alerts",
  ]);
});

test("a failed PPTX download can be retried", async ({ page }) => {
  await openLatestReport(page);
  await page.route(/pptx$/, (route) => route.abort(), { times: 1 });
  await getButton(page, "Download PPTX").click();
  await expect(getText(page, "The download failed.")).toBeVisible();

  const { content } = await downloadBy(page, "Retry");

  expect(content).toContain("ppt/presentation.xml");
});

test("a clause tag explains its clause", async ({ page }) => {
  await openLatestReport(page);
  const tag = page.getByRole("button", { name: /^ISO 27001/ }).first();

  await tag.click();

  await expect(getText(page, `${await tag.innerText()}: `)).toBeVisible();
});
