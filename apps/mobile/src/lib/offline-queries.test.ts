import { SEVERITIES } from "@dawnwatch/shared/severity";
import fc from "fast-check";
import { filterArticles, queryCves } from "./offline-queries";

const cveRows = fc.uniqueArray(
  fc.record({
    id: fc.integer({ min: 1000, max: 9999 }).map((number) => `CVE-2027-${number}`),
    cvssScore: fc.option(fc.integer({ min: 0, max: 10 })),
    severity: fc.option(fc.constantFrom(...SEVERITIES)),
    kev: fc.boolean(),
    enisaExploited: fc.boolean(),
  }),
  { selector: (row) => row.id },
);

describe("queryCves", () => {
  test("sorts by score, descending, with unscored CVEs last", () => {
    fc.assert(
      fc.property(cveRows, (rows) => {
        const expectedScores = rows
          .map((row) => row.cvssScore)
          .sort((left, right) => (right ?? -1) - (left ?? -1));

        expect(queryCves(rows, {}, "cvss").map((row) => row.cvssScore)).toEqual(expectedScores);
      }),
    );
  });

  test("combined filters return the intersection of the single filters", () => {
    fc.assert(
      fc.property(cveRows, fc.constantFrom(...SEVERITIES), (rows, severity) => {
        const expectedRows = rows.filter(
          (row) => row.kev && row.enisaExploited && row.severity === severity,
        );

        const actualRows = queryCves(
          rows,
          { kev: true, enisa: true, severities: [severity] },
          "cvss",
        );

        expect(new Set(actualRows)).toEqual(new Set(expectedRows));
      }),
    );
  });
});

describe("filterArticles", () => {
  const article = {
    category: "ransomware",
    severity: "critical",
    sectors: ["healthcare"],
    incident: true,
    publishedAt: "2027-01-07T23:59:00.000Z",
  };

  test.each([
    [{ categories: [] }],
    [{ categories: ["breach", "ransomware"], severities: ["critical"] }],
    [{ sector: "healthcare", incident: true }],
    [{ from: "2027-01-07", to: "2027-01-07" }],
  ])("includes the article for %j", (filters) => {
    expect(filterArticles([article], filters)).toEqual([article]);
  });

  test.each([
    [{ categories: ["ransomware"], severities: ["high"] }],
    [{ sector: "unknown" }],
    [{ incident: false }],
    [{ from: "2027-01-08" }],
    [{ to: "2027-01-06" }],
  ])("excludes the article for %j", (filters) => {
    expect(filterArticles([article], filters)).toEqual([]);
  });
});
