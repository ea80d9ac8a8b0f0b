import { readdirSync } from "node:fs";
import { screen } from "expo-router/testing-library";
import { createProductionServices } from "@/lib/production-services";
import { createDevServices } from "../../dev/app/dev-services";
import { startFakeServer } from "./support/fake-server";
import { createAccount } from "./support/fixtures";
import { renderApp, renderSignedInApp } from "./support/render-app";

/** Rows of [route file, URL, text that only the loaded screen shows]. */
const SIGNED_IN_ROUTES = [
  ["(tabs)/(today)/index", "/", "Headline 5"],
  ["(tabs)/feed/index", "/feed", "Acme confirms a data breach"],
  ["(tabs)/vulnerabilities/index", "/vulnerabilities", "Acme · Router"],
  ["(tabs)/alerts/index", "/alerts", "1 / 10 followed"],
  ["(tabs)/reports/index", "/reports", "December 2026"],
  ["+not-found", "/no/such/screen", "There is nothing at this link"],
  ["alert-editor", "/alert-editor", "Push notifications"],
  ["alert/[id]", "/alert/alert-1", "“Acme” is in the title"],
  ["article/[id]", "/article/article-1", "Open original source"],
  ["briefing/[date]", "/briefing/2027-01-07", "Headline 5"],
  ["cve/[id]", "/cve/CVE-2027-90001", "A crafted request bypasses authentication."],
  ["editions", "/editions", "A breach at Acme"],
  ["indicators", "/indicators", "Ransomware victims by sector"],
  ["paywall", "/paywall", "Everything in Premium"],
  ["privacy", "/privacy", "On this device"],
  ["report/[month]", "/report/2026-12", "Test a restore from offline backups"],
  ["saved", "/saved", "Nothing saved yet"],
  ["search", "/search", /^Type at least 2 characters/],
  ["settings/contact", "/settings/contact", "Member since"],
  ["settings/credits", "/settings/credits", /not endorsed or certified by the NVD/],
  ["settings/index", "/settings", "Professional plan"],
  ["settings/passkeys", "/settings/passkeys", /^A passkey signs you in/],
  ["settings/purchases", "/settings/purchases", "No purchases"],
  ["terms", "/terms", "No advice"],
];

const SIGNED_OUT_ROUTES = [
  ["onboarding", "/", "Five minutes, every morning"],
  ["sign-in", "/sign-in", "Send code"],
];

test("the tables cover every route file", () => {
  const routeFiles = readdirSync("./src/app", { recursive: true }).filter(
    (file) => file.endsWith(".tsx") && !file.endsWith("_layout.tsx"),
  );
  const testedFiles = [...SIGNED_IN_ROUTES, ...SIGNED_OUT_ROUTES].map(([file]) => `${file}.tsx`);

  expect(testedFiles.sort()).toEqual(routeFiles.sort());
});

describe.each([
  ["dev", createDevServices],
  ["production", createProductionServices],
])("with the %s services", (_name, createServices) => {
  beforeEach(() => startFakeServer({ account: createAccount({ plan: "professional" }) }));

  test.each(SIGNED_IN_ROUTES)("%s renders from a cold start", async (_file, url, expectedText) => {
    await renderSignedInApp(url, createServices());

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test.each(SIGNED_OUT_ROUTES)(
    "%s renders on a fresh install",
    async (_file, url, expectedText) => {
      await renderApp(url, createServices());

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
  );
});
