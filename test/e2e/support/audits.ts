import AxeBuilder from "@axe-core/playwright";
import { expect } from "./app";

const MIN_TARGET_SIZE = 44;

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
export async function findAxeViolations(page) {
  return [...(await runAxe(page, "light")), ...(await runAxe(page, "dark", ["color-contrast"]))];
}

export function findSmallTargets(page) {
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

export function findOverflowingText(page) {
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

/** Runs `check` on a 320-point screen with 200% text, and then restores both. */
export async function withLargeText(page, check) {
  const viewport = page.viewportSize();
  const session = await page.context().newCDPSession(page);
  await page.setViewportSize({ width: 320, height: 640 });
  await session.send("Page.setFontSizes", { fontSizes: { standard: 32 } });
  await expect(page.locator("html")).toHaveCSS("font-size", "32px");
  await check();
  await session.send("Page.setFontSizes", { fontSizes: { standard: 16 } });
  await page.setViewportSize(viewport);
}
