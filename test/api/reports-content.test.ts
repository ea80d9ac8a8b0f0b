import { draftReport } from "@dawnwatch/functions/reports/draft-report";
import { renderPdf } from "@dawnwatch/functions/reports/export/render-pdf";
import { renderPptx } from "@dawnwatch/functions/reports/export/render-pptx";
import { Report } from "@dawnwatch/shared/models/report";
import { beforeAll, describe, expect, test } from "vitest";
import { createIsolatedBackend } from "../../dev/isolated-backend";
import { NOW } from "../support/backend";
import { readPdf, readPptx } from "../support/report-files";
import { addTwoMonths } from "../support/report-month";

// The tests only read, so they share one ingestion of the two months.
let haldenArticle, storedDecember, december, november;

beforeAll(async () => {
  const backend = createIsolatedBackend({ now: NOW });
  ({ haldenArticle } = await addTwoMonths(backend));
  await draftReport(backend.ctx, "2026-11");
  storedDecember = await draftReport(backend.ctx, "2026-12");
  const user = await backend.addUser("professional");
  [december, november] = (await backend.call("listReports", {}, user)).items;
  return backend.close;
});

describe("a drafted report", () => {
  test("has exactly the contract's fields", () => {
    expect(december).toEqual(Report.parse(december));
  });

  test("counts its own month against the previous one", () => {
    expect(december.numbers).toEqual([
      { label: "Ransomware incidents", count: 2, previous: 0 },
      { label: "Data breaches", count: 1, previous: 1 },
      { label: "Newly exploited flaws", count: 3, previous: 0 },
      { label: "Of which zero-days", count: 1, previous: 0 },
    ]);
  });

  test("excludes adverts and the next month's articles", () => {
    expect(JSON.stringify(storedDecember)).not.toMatch(/Buy our firewall|Quillsoft/);
  });

  test("quotes complete sentences of a key event's source", () => {
    expect(december.keyEvents[0]).toMatchObject({
      articleId: haldenArticle.id,
      text: "Fourteen wards moved to paper records on Tuesday morning.",
      sourceUrl: "https://news.example.test/halden",
    });
  });

  test("lists one flaw per product, with the evidence of exploitation", () => {
    expect(december.flawsToFix).toEqual([
      {
        cveId: "CVE-2026-90001",
        name: "Norvane VPN Gateway",
        evidence: expect.stringMatching(/CISA.*4 December 2026.*Ransomware.*CVE-2026-90002/),
      },
      {
        cveId: "CVE-2026-90003",
        name: "Tessel Ledger",
        evidence: expect.stringMatching(/ENISA.*zero-day/),
      },
    ]);
  });
});

describe("recommendations", () => {
  test("differ between two months with different events", () => {
    expect(november.recommendations.map(({ text }) => text)).toEqual([
      expect.stringContaining("Limit bulk access to sensitive data"),
      expect.stringContaining("Separate plant and building controls"),
    ]);
    expect(december.recommendations.map(({ text }) => text)).toEqual([
      expect.stringContaining("Patch firewalls and gateways"),
      expect.stringContaining("Patch software that is under attack"),
      expect.stringContaining("Test a restore from offline backups"),
      expect.stringContaining("Limit bulk access to sensitive data"),
    ]);
  });

  test("name the products to patch first", () => {
    expect(december.recommendations[0].rationale).toBe(
      "Prompted by 2 newly exploited flaws this month. Start with Norvane VPN Gateway.",
    );
  });

  test("have an owner, a time frame and the events behind them", () => {
    expect(december.recommendations[2]).toMatchObject({
      owner: "Head of operations",
      timeFrame: "Within 30 days",
      events: [{ articleId: haldenArticle.id }],
    });
  });

  test("cite and explain clauses of all three frameworks", () => {
    expect(december.recommendations[2]).toMatchObject({
      frameworks: ["ISO27001", "NIS2", "DORA"],
      clause: expect.stringContaining("ISO 27001 A.8.13; NIS 2 Art. 21(2)(b)"),
      clauses: expect.arrayContaining([
        { framework: "DORA", clause: "Art. 12(2)", subject: expect.stringContaining("backups") },
      ]),
    });
  });
});

describe.each([
  { format: "PDF", render: renderPdf, readFile: readPdf },
  { format: "PPTX", render: renderPptx, readFile: readPptx },
])("the $format export", ({ render, readFile }) => {
  let file;
  beforeAll(async () => {
    file = await readFile(await render(storedDecember));
  });

  test("contains all the text that the app shows", () => {
    const expectedTexts = [
      ...december.highlights,
      ...december.numbers.map(({ label, count }) => `${label} ${count}`),
      ...december.keyEvents.flatMap(({ title, text }) => [title, text]),
      ...december.flawsToFix.flatMap(Object.values),
      ...december.recommendations.flatMap(
        ({ text, rationale, owner, timeFrame, events, clauses }) => [
          text,
          rationale,
          owner,
          timeFrame,
          ...events.map(({ title }) => title),
          ...clauses.map(({ clause, subject }) => `${clause} ${subject}`),
        ],
      ),
    ];

    expect(expectedTexts.filter((text) => !file.text.includes(text))).toEqual([]);
  });

  test("states the data cut-off on the cover", () => {
    expect(file.pages[0]).toContain("Data cut-off 31 December 2026");
  });

  test("links to the sources", () => {
    expect(file.links).toContain("https://news.example.test/halden");
  });

  test("refers from a key event to its recommendation", () => {
    expect(file.pages[3]).toContain("Action 3: Test a restore from offline backups");
  });

  test("does not claim compliance", () => {
    expect(file.text).toContain("taking the action does not establish compliance");
    expect(file.text).not.toMatch(/compliant|complies/);
  });
});
