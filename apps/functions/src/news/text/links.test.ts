import { expect, test } from "vitest";
import { canonicaliseUrl, getUrlKey } from "./links";

test.each([
  ["\n  HTTPS://News.Example.test:443/Acme  ", "https://news.example.test/Acme"],
  ["/acme?utm_source=rss&amp;utm_medium=feed", "https://news.example.test/acme"],
  [
    "acme?pk_campaign=feed&#038;p=12&q=a%20b#xtor=RSS-1",
    "https://news.example.test/rss/acme?p=12&q=a%20b",
  ],
  ["//cdn.example.test/bulletins#2027-01", "https://cdn.example.test/bulletins#2027-01"],
  ["javascript:alert(1)", null],
  ["https://bank.example.test@other.example.test/", null],
  ["mailto:desk@example.test", null],
  [`/${"a".repeat(2000)}`, null],
  [" ", null],
])("canonicaliseUrl, case %#", (link, expected) => {
  expect(canonicaliseUrl(link, "https://news.example.test/rss/all.xml")).toBe(expected);
});

test("getUrlKey ignores the scheme, www and a trailing slash", () => {
  expect(getUrlKey("http://www.example.test/a/")).toBe(getUrlKey("https://example.test/a"));
});

test("getUrlKey distinguishes query strings", () => {
  expect(getUrlKey("https://example.test/?p=1")).not.toBe(getUrlKey("https://example.test/?p=2"));
});
