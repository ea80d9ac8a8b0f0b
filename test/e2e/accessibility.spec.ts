import AxeBuilder from "@axe-core/playwright";
import { expect, signInAs, test } from "./support/app";
import { openScreen, SIGNED_IN_SCREENS, SIGNED_OUT_SCREENS } from "./support/screens";
import { createAccount, createAlerts } from "./support/server";

const MIN_TARGET_SIZE = 44;

test.use({ contextOptions: { reducedMotion: "reduce" } });
test.describe.configure({ timeout: 600_000 });

/** Opens every screen, and returns the non-empty results of `findProblems` by screen name. */
async function auditScreens(page, findProblems) {
  const problemsByScreen = {};
  async function auditScreen(screen) {
    await openScreen(page, screen);
    const problems = await findProblems(page);
    if (problems.length > 0) problemsByScreen[screen.name] = problems;
  }

  for (const screen of SIGNED_OUT_SCREENS) await auditScreen(screen);
  const email = await createAccount("professional");
  await createAlerts(email, ["Norvane"]);
  await signInAs(page, email);
  for (const screen of SIGNED_IN_SCREENS) await auditScreen(screen);
  return problemsByScreen;
}

async function runAxe(page, colorScheme, runOnly) {
  await page.emulateMedia({ colorScheme });
  await expect(page.locator("html")).toHaveCSS("color-scheme", colorScheme);
  // axe cannot run inside the article's iframe, which has scripts disabled.
  const options = { iframes: false, resultTypes: ["violations"], runOnly };
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().options(options).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id} (${colorScheme}): ${node.html}`),
  );
}

/** The themes differ only in colour, so dark mode needs only the contrast rule. */
async function findAxeViolations(page) {
  return [...(await runAxe(page, "light")), ...(await runAxe(page, "dark", ["color-contrast"]))];
}

function findSmallTargets(page) {
  const targets = page
    .locator("a, button, input, [role=button], [role=checkbox], [role=radio], [role=switch]")
    .filter({ visible: true });
  return targets.evaluateAll(
    (elements, minSize) =>
      elements
        .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
        .map((element) => element.ariaLabel ?? element.innerText),
    MIN_TARGET_SIZE,
  );
}

function findOverflowingText(page) {
  const texts = page.locator("[dir=auto]").filter({ visible: true });
  return texts.evaluateAll((elements) =>
    elements
      .filter((element) => {
        let scroller = element.parentElement;
        while (scroller && getComputedStyle(scroller).overflowX !== "auto")
          scroller = scroller.parentElement;
        const availableWidth = scroller?.scrollWidth ?? innerWidth;
        const { left, right } = element.getBoundingClientRect();
        return left < 0 || right > availableWidth + 1;
      })
      .map((element) => element.innerText),
  );
}

test("no screen has an axe violation, in light or dark mode", async ({ page }) => {
  expect(await auditScreens(page, findAxeViolations)).toEqual({});
});

test("every touch target is at least 44 points", async ({ page }) => {
  expect(await auditScreens(page, findSmallTargets)).toEqual({});
});

test("no text overflows a 320-point screen at 200% text size", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  const session = await page.context().newCDPSession(page);
  await session.send("Page.setFontSizes", { fontSizes: { standard: 32 } });

  expect(await auditScreens(page, findOverflowingText)).toEqual({});
});
