import {
  continueFree,
  expect,
  getArticleRows,
  getButton,
  getText,
  openTab,
  readRows,
  signInWithPlan,
  test,
} from "./support/app";
import { ingestArticle, SAMPLE_CVES } from "./support/server";

const CRITICAL_RANSOMWARE = /^Ransomware\nCritical\n/;

test("acceptance 2: filtering by ransomware and critical lists only those, until cleared", async ({
  page,
}) => {
  await signInWithPlan(page, "premium");
  await openTab(page, "Feed");
  const countOtherRows = async () =>
    (await readRows(getArticleRows(page))).filter((row) => !CRITICAL_RANSOMWARE.test(row)).length;
  await expect.poll(countOtherRows).toBeGreaterThan(0);

  await getButton(page, "Filters").click();
  await page.getByRole("checkbox", { name: "Ransomware" }).click();
  const filteredResponse = page.waitForResponse((response) =>
    response.request().postData()?.includes("critical"),
  );
  await page.getByRole("checkbox", { name: "Critical" }).click();
  await getButton(page, "Show results").click();
  const { result } = await (await filteredResponse).json();

  await expect(getText(page, result.items[0].title)).toBeVisible();
  await expect.poll(countOtherRows).toBe(0);

  await getButton(page, "Clear filters").click();

  await expect.poll(countOtherRows).toBeGreaterThan(0);
});

test("acceptance 11: Open original source opens the source URL in the browser", async ({
  page,
}) => {
  const article = await ingestArticle({ title: "A guide to rotating signing keys", isBlog: true });
  await page.goto(`/article/${article.id}`);

  await page.context().route(article.sourceUrl, (route) => route.fulfill({ body: "Source" }));

  const popupPromise = page.waitForEvent("popup");
  await getButton(page, "Open original source").click();

  await expect(await popupPromise).toHaveURL(article.sourceUrl);
});

test("scrolling the Feed loads the next page", async ({ page }) => {
  await signInWithPlan(page, "premium");
  await openTab(page, "Feed");
  const secondPage = page.waitForResponse(
    (response) =>
      response.url().endsWith("/listArticles") && response.request().postData()?.includes("cursor"),
  );
  let secondPageTitle;
  void secondPage.then(
    async (response) => (secondPageTitle = (await response.json()).result.items[0].title),
  );

  await getArticleRows(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    expect((await readRows(getArticleRows(page))).join()).toContain(
      secondPageTitle ?? "the second page",
    );
  }).toPass({ intervals: [300] });
});

test("a saved article is marked in the Feed and listed in Saved", async ({ page }) => {
  await continueFree(page);
  await openTab(page, "Feed");
  const title = "Inside Ashen Heron";
  await getArticleRows(page).filter({ hasText: title }).click();
  await getButton(page, "Save").click();

  await getButton(page, "Back").click();
  await expect(
    getArticleRows(page).filter({ hasText: title }).getByRole("img", { name: "Saved" }),
  ).toBeVisible();

  await getButton(page, "Saved").click();
  await expect(getArticleRows(page)).toHaveCount(1);
  await expect(getArticleRows(page)).toContainText(title);
});

test("a CVE id in an article's body opens the CVE", async ({ page }) => {
  const article = await ingestArticle({
    title: "Notes on triaging build agent flaws",
    bodyHtml: `<p>Start with ${SAMPLE_CVES.unscored}.</p>`,
  });
  await signInWithPlan(page, "premium");
  await page.goto(`/article/${article.id}`);

  await page.frameLocator("iframe").getByRole("link", { name: SAMPLE_CVES.unscored }).click();

  await expect(page.getByRole("heading", { name: SAMPLE_CVES.unscored })).toBeVisible();
});

test("a free reader who follows a link to a paid article is offered the plans", async ({
  page,
}) => {
  const article = await ingestArticle({
    title: "Botnet scans for exposed print servers",
    isBlog: false,
  });

  await page.goto(`/article/${article.id}`);

  await expect(getButton(page, "See plans")).toBeVisible();
  await expect(getText(page, article.title)).toBeHidden();
});

test("an article's body reloads in a new theme without raising window errors", async ({ page }) => {
  await continueFree(page);
  await openTab(page, "Feed");
  await getArticleRows(page).first().click();
  const body = page.frameLocator("iframe").locator("body");
  await expect(body).not.toBeEmpty();
  const lightColor = await body.evaluate((element) => getComputedStyle(element).color);
  // Playwright does not report a ResizeObserver error, but the page fixture fails on console errors.
  await page.evaluate(() => addEventListener("error", (event) => console.error(event.message)));

  await page.emulateMedia({ colorScheme: "dark" });

  await expect(body).not.toHaveCSS("color", lightColor);
  await getButton(page, "Back").click();
});
