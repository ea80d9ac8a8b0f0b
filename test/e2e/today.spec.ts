import {
  continueFree,
  expect,
  getButton,
  getText,
  openBriefingItem,
  signInWithPlan,
  test,
} from "./support/app";

test("acceptance 1: a signed-out reader sees 2 items and a lock card that opens the Paywall", async ({
  page,
}) => {
  await continueFree(page);
  await expect(page.getByRole("article")).toHaveCount(2);

  await page.getByRole("button", { name: /more stories/ }).click();

  await expect(page).toHaveURL("/paywall");
  await expect(getButton(page, "Subscribe")).toBeVisible();
});

test("onboarding is not shown after a restart", async ({ page }) => {
  await continueFree(page);

  await page.reload();

  await expect(page.getByRole("heading", { name: "Today" })).toBeVisible();
});

test("Today takes the launch preview's place without moving the briefing", async ({ page }) => {
  await continueFree(page);
  await expect(page.getByRole("article")).toHaveCount(2);
  await page.addInitScript(() => {
    new MutationObserver(() => {
      const title = document.querySelector("[data-testid=launch-preview] h2");
      if (title) window.previewTitleBox = title.getBoundingClientRect().toJSON();
    }).observe(document, { childList: true, subtree: true });
  });

  await page.reload();

  const { x, y, width } = await page.getByRole("heading", { level: 2 }).first().boundingBox();
  expect(await page.evaluate(() => window.previewTitleBox)).toMatchObject({ x, y, width });
  await expect(page.getByTestId("launch-preview")).toBeHidden();
});

test("every item of a Premium briefing opens its article or CVE", async ({ page }) => {
  await signInWithPlan(page, "premium");
  const items = page.getByRole("article");
  await expect(items.nth(4)).toBeVisible();

  for (const index of (await items.all()).keys()) {
    await openBriefingItem(page, index);
    await expect(page).toHaveURL(/\/(article|cve)\//);
    await expect(getButton(page, "Save")).toBeVisible();
    await getButton(page, "Back").click();
  }
});

test("an earlier edition opens from Today", async ({ page }) => {
  await continueFree(page);
  await page.getByRole("link", { name: "Earlier editions" }).click();
  const edition = page.locator('a[href^="/briefing/"]').nth(1);
  const [, title] = (await edition.innerText()).split("\n");

  await edition.click();

  await expect(page.getByRole("heading", { name: title })).toBeVisible();
});

test("a signed-out reader is asked to confirm the newsletter by mail", async ({ page }) => {
  await continueFree(page);

  await page.getByRole("switch", { name: "Daily newsletter" }).click();
  await page.getByRole("textbox", { name: "Email" }).fill(` Reader-${Date.now()}@Example.test `);
  await getButton(page, "Subscribe").click();

  await expect(getText(page, /we sent to reader-\d+@example\.test/)).toBeVisible();
});

test("an unknown link shows the not-found screen, which leads to Today", async ({ page }) => {
  await continueFree(page);

  await page.goto("/no/such/screen");
  await getButton(page, "Go to Today").click();

  await expect(page.getByRole("heading", { name: "Today" })).toBeVisible();
});
