import { expect, signInAs, test } from "./support/app";
import {
  findAxeViolations,
  findOverflowingText,
  findSmallTargets,
  withLargeText,
} from "./support/audits";
import { openScreen, SIGNED_IN_SCREENS, SIGNED_OUT_SCREENS } from "./support/screens";
import { createAccount, createAlerts } from "./support/server";

test.use({ contextOptions: { reducedMotion: "reduce" } });
test.describe.configure({ timeout: 600_000 });

/** Opening a screen costs more than checking it, so each is opened once for all three checks. */
async function auditScreens(page, screens) {
  for (const screen of screens) {
    await test.step(screen.name, async () => {
      await openScreen(page, screen);
      expect.soft(await findAxeViolations(page), "axe violations").toEqual([]);
      expect.soft(await findSmallTargets(page), "touch targets under 44 points").toEqual([]);
      // Polled, because lists and charts measure themselves a few frames after a resize.
      await withLargeText(page, () =>
        expect.poll(() => findOverflowingText(page), "overflow at 200% text").toEqual([]),
      );
    });
  }
}

test("every signed-out screen is accessible", ({ page }) => auditScreens(page, SIGNED_OUT_SCREENS));

test("every signed-in screen is accessible", async ({ page }) => {
  const email = await createAccount("professional");
  await createAlerts(email, ["Norvane"]);
  await signInAs(page, email);
  await auditScreens(page, SIGNED_IN_SCREENS);
});
