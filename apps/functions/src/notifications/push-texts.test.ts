import { range } from "es-toolkit";
import fc from "fast-check";
import { expect, test } from "vitest";
import { formatEventPush } from "./push-texts";

const buildAlert = (value) => ({ id: value, type: "term", value, phrase: [value.toLowerCase()] });
const ACME_ALERT = buildAlert("Acme");

function buildArticleItem(fields) {
  const article = { title: "Acme breached", summary: "", sourceName: "Harbour Wire", ...fields };
  return { itemType: "article", itemId: "a1", passages: [], article, cve: null };
}

function buildCveItem({ productCount = 1, ...fields }) {
  const id = "CVE-2027-90001";
  const cve = { id, vendor: "Acme", product: "Router", description: "A flaw.", ...fields };
  return {
    itemType: "cve",
    itemId: id,
    passages: [],
    exploited: cve.kev,
    article: null,
    cve,
    productCount,
  };
}

const formatPush = (events) => formatEventPush(events, [], { isDigest: false });
const formatAcmePush = (...items) => formatPush(items.map((item) => ({ item, alert: ACME_ALERT })));

test("a single article's body has its title, source and summary", () => {
  const { body } = formatAcmePush(buildArticleItem({ summary: "Thieves took its customer list." }));
  expect(body).toBe("Acme breached\nHarbour Wire: Thieves took its customer list.");
});

test.each([
  [{}, "CVE-2027-90001 in Acme Router"],
  [{ cvssScore: 7, productCount: 12 }, "CVE-2027-90001 in Acme Router and others (CVSS 7.0)"],
  [{ kev: true, productCount: 12 }, "CVE-2027-90001 in Acme Router (exploited)"],
  [{ vendor: null, product: null }, "CVE-2027-90001"],
])("a CVE with %j reads %j", (fields, expectedLine) => {
  expect(formatAcmePush(buildCveItem(fields)).body).toBe(`${expectedLine}\nA flaw.`);
});

test("the title counts stories and CVEs separately", () => {
  const { title } = formatAcmePush(buildArticleItem({}), buildCveItem({}));
  expect(title).toBe("Acme: 1 new story, 1 new CVE");
});

test("the title names two alerts and counts the others", () => {
  const item = buildArticleItem({});
  const alerts = ["Acme", "Norvane", "VPN", "wiper"].map(buildAlert);
  const { title } = formatPush(alerts.map((alert) => ({ item, alert })));
  expect(title).toBe("Acme, Norvane and 2 more: 1 new story");
});

test("control characters in provider text add no line and do not reach the device", () => {
  const controlText = fc.string({
    unit: fc.constantFrom(..."\r\n\t\u0000\u001b\u2028\u202e\u2066x"),
  });
  fc.assert(
    fc.property(controlText, (controls) => {
      const text = `a${controls}b`;
      const article = buildArticleItem({ title: text, summary: text, sourceName: text });
      const cve = buildCveItem({ vendor: text, product: text, description: text });
      for (const { title, body } of [
        formatAcmePush(article),
        formatPush([{ item: cve, alert: null }]),
      ]) {
        expect(title).toMatch(/^[ -~]+$/);
        expect(body).toMatch(/^[ -~]+\n[ -~]+$/);
      }
    }),
  );
});

test("a push of long multi-byte texts stays under 3 KB", () => {
  const events = range(20).map((index) => ({
    item: buildArticleItem({ title: "漢".repeat(5000) }),
    alert: buildAlert(String(index).padEnd(60, "漢")),
  }));
  expect(Buffer.byteLength(JSON.stringify(formatPush(events)))).toBeLessThan(3000);
});
