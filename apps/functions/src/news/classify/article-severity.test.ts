import fc from "fast-check";
import { expect, test } from "vitest";
import { rateArticleSeverity } from "./article-severity";

const BASE_LABELS = { category: "vulnerability", incident: false, exploitation: false, scale: 0 };
const SEVERITY_ORDER = ["low", "medium", "high", "critical"];

test.each([
  ["a publication", "low", { category: "publication" }, [{ severity: "critical", kev: true }]],
  ["an event with no aggravating fact", "medium", {}, [{ severity: "high" }]],
  ["a critical CVE", "high", {}, [{ severity: "critical" }]],
  ["reported exploitation", "high", { exploitation: true }, []],
  ["a CVE in ENISA's catalog", "high", {}, [{ severity: "medium", enisaExploited: true }]],
  ["a campaign of scale 3", "high", { category: "threat", scale: 3 }, []],
  ["a critical CVE in KEV", "critical", {}, [{ severity: "critical", kev: true }]],
  ["an incident of scale 3", "critical", { category: "breach", incident: true, scale: 3 }, []],
])("%s is %s", (_, expected, labels, cves) => {
  expect(rateArticleSeverity({ ...BASE_LABELS, ...labels }, cves)).toBe(expected);
});

test("an additional CVE never lowers the severity", () => {
  const cve = fc.record({ severity: fc.constantFrom(...SEVERITY_ORDER), kev: fc.boolean() });
  const getRank = (cves) => SEVERITY_ORDER.indexOf(rateArticleSeverity(BASE_LABELS, cves));
  fc.assert(
    fc.property(fc.array(cve), cve, (cves, added) => {
      expect(getRank([...cves, added])).toBeGreaterThanOrEqual(getRank(cves));
    }),
  );
});
