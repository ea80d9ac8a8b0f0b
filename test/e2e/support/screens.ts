import { expect, getButton, getText, openBriefingItem } from "./app";
import { SAMPLE_CVES } from "./server";

const clickButton = (name) => (page) => getButton(page, name).click();
const clickFirstLink = (pathPrefix) => (page) =>
  page.locator(`a[href^="${pathPrefix}"]`).first().click();

// Each screen has a `url`, an optional `action` to run there, and a `text` that shows once loaded.

export const SIGNED_OUT_SCREENS = [
  { name: "onboarding", url: "/", text: "Five minutes, every morning" },
  { name: "today-free", url: "/", action: clickButton("Continue free"), text: "more stories" },
  {
    name: "newsletter",
    url: "/",
    action: (page) => page.getByRole("switch").click(),
    text: "Subscribe",
  },
  { name: "feed-free", url: "/feed", text: "Publication" },
  { name: "vulnerabilities-locked", url: "/vulnerabilities", text: "See plans" },
  { name: "paywall", url: "/paywall", text: "Renews automatically" },
  {
    name: "sign-in",
    url: "/sign-in",
    action: clickButton("Send code"),
    text: "Enter a valid email",
  },
  { name: "saved", url: "/saved", text: "Nothing saved yet" },
  { name: "editions", url: "/editions", text: "min read" },
  {
    name: "briefing",
    url: "/editions",
    action: clickFirstLink("/briefing/"),
    text: "more stories",
  },
  { name: "credits", url: "/settings/credits", text: "NVD API" },
  { name: "terms", url: "/terms", text: "No advice" },
  { name: "privacy", url: "/privacy", text: "On this device" },
  { name: "not-found", url: "/no/such/screen", text: "Go to Today" },
];

/** These need a Professional account that has a company alert with matches. */
export const SIGNED_IN_SCREENS = [
  { name: "today", url: "/", text: "For you" },
  { name: "glossary", url: "/", action: clickButton("What the terms mean"), text: "Got it" },
  { name: "article", url: "/", action: openBriefingItem, text: "Open original source" },
  { name: "feed", url: "/feed", text: / ago/ },
  { name: "feed-filters", url: "/feed", action: clickButton("Filters"), text: "Show results" },
  { name: "vulnerabilities", url: "/vulnerabilities", text: "Newly exploited" },
  {
    name: "cve-filters",
    url: "/vulnerabilities",
    action: clickButton("Filters"),
    text: "Show results",
  },
  { name: "cve", url: `/cve/${SAMPLE_CVES.exploited}`, text: "Patch now" },
  { name: "indicators", url: "/indicators", text: "Data breaches" },
  {
    name: "search",
    url: "/search",
    action: (page) => page.getByRole("searchbox").fill("ransomware hosp"),
    text: /hospital/i,
  },
  { name: "alerts", url: "/alerts", text: "followed" },
  {
    name: "alert-matches",
    url: "/alerts",
    action: clickFirstLink("/alert/"),
    text: "in the title",
  },
  { name: "alert-editor", url: "/alert-editor", text: "Push me about" },
  { name: "reports", url: "/reports", text: "recommendation" },
  { name: "report", url: "/reports", action: clickFirstLink("/report/"), text: "Highlights" },
  { name: "settings", url: "/settings", text: "Sign out" },
  {
    name: "delete-account",
    url: "/settings",
    action: clickButton("Delete account"),
    text: "Delete my account",
  },
  { name: "contact", url: "/settings/contact", text: "Member since" },
  { name: "passkeys", url: "/settings/passkeys", text: "Add a passkey" },
  { name: "purchases", url: "/settings/purchases", text: "No purchases" },
];

export async function openScreen(page, { url, action, text }) {
  await page.goto(url);
  await action?.(page);
  await expect(getText(page, text).first()).toBeVisible();
}
