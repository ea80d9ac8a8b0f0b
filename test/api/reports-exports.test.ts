import { renderPdf } from "@dawnwatch/functions/reports/export/render-pdf";
import { renderPptx } from "@dawnwatch/functions/reports/export/render-pptx";
import { uniq } from "es-toolkit";
import fc from "fast-check";
import { beforeAll, describe, expect, test } from "vitest";
import { readPdf, readPptx } from "../support/report-files";
import { createReport, repeatToLength, SOURCE_URL } from "../support/report-fixtures";

const exportPdf = async (report) => readPdf(await renderPdf(report));
const exportPptx = async (report) => readPptx(await renderPptx(report));
const FORMATS = [
  { format: "PDF", exportReport: exportPdf },
  { format: "PPTX", exportReport: exportPptx },
];

const SENTENCE = "Łódź Water Works, Société Tessel and AT&T <b> confirm a ransomware attack. ";
const createLongestReport = (text) =>
  createReport({ itemCount: 5, createText: (maxLength) => repeatToLength(text, maxLength) });
const createReportWithText = (text, options) =>
  createReport({ createText: () => text, ...options });

/** Syntax of XML, PDF strings and JavaScript replacement patterns; at most 30 characters. */
const markup = fc
  .array(
    fc.constantFrom(
      "<b>",
      "</a:t>",
      "&amp;",
      "&",
      "]]>",
      "<!--",
      '"',
      "'",
      ") Tj (",
      "\\",
      "$&",
      "=1+1",
    ),
    { minLength: 3, maxLength: 5 },
  )
  .map((fragments) => fragments.join(""));

const findOverlaps = (bounds) =>
  bounds.flatMap((a, index) =>
    bounds
      .slice(index + 1)
      .filter(
        (b) => a.left + 1 < b.right && b.left + 1 < a.right && a.bottom < b.top && b.bottom < a.top,
      )
      .map((b) => [a.text, b.text]),
  );

describe.each(FORMATS)("outside text in the $format", ({ exportReport }) => {
  test("markup is printed literally", async () => {
    await fc.assert(
      fc.asyncProperty(markup, async (text) => {
        const { pages } = await exportReport(createReportWithText(text));

        expect(pages[3]).toContain(`What happened ${text} ${text}, 30 September 2026`);
      }),
      { numRuns: 5 },
    );
  });

  test("accented names and ampersands are preserved", async () => {
    const { pages } = await exportReport(createReportWithText("Łódź Société AT&T <b>"));

    expect(pages[0]).toContain("Łódź Société AT&T <b>");
  });

  test("a URL in the text does not become a link", async () => {
    const { links } = await exportReport(createReportWithText("https://other.example.test"));

    expect(uniq(links)).toEqual([SOURCE_URL, "https://nvd.nist.gov/vuln/detail/CVE-2026-90001"]);
  });

  test("a source URL with delimiters stays one link", async () => {
    const sourceUrl = 'https://news.example.test/a)b?x=1&y="2"';

    const { links } = await exportReport(createReportWithText("Text", { sourceUrl }));

    expect(links[0]).toBe("https://news.example.test/a)b?x=1&y=%222%22");
  });

  test("control characters are removed", async () => {
    const { pages } = await exportReport(
      createReportWithText("One\u0000two\u001bthree\ud800four\u202e."),
    );

    expect(pages[0]).toContain("One two three four.");
  });
});

test("markup adds no element or entity to the PPTX's XML", async () => {
  const readXml = async (text) =>
    (await exportPptx(createReportWithText(text))).readParts(/\.(xml|rels)$/).join("");
  const listTags = (xml) => xml.match(/<[^\s>]*/g).join();
  const expectedTags = listTags(await readXml("Text"));

  await fc.assert(
    fc.asyncProperty(markup, async (text) => {
      const xml = await readXml(text);

      expect(listTags(xml)).toBe(expectedTags);
      expect(xml).not.toMatch(/&(?!(amp|lt|gt|quot|apos);)/);
    }),
    { numRuns: 8 },
  );
});

test("the PDF marks a script that its font lacks as omitted", async () => {
  const { pages } = await exportPdf(createReportWithText("腾讯 公司 → Київ🔥"));

  expect(pages[0]).toContain("[…] -> Київ ");
});

test("the PPTX keeps every script", async () => {
  const { pages } = await exportPptx(createReportWithText("腾讯 公司 → Київ🔥"));

  expect(pages[0]).toContain("腾讯 公司 → Київ🔥");
});

test("prose of the maximum length in every field is not truncated", async () => {
  const { pages } = await exportPptx(createLongestReport(SENTENCE));

  expect(pages.filter((page) => page.includes("…"))).toEqual([]);
});

describe.each([
  { kind: "prose", text: SENTENCE },
  { kind: "wide letters without spaces", text: "WЩM" },
])("a PDF with $kind of the maximum length in every field", ({ text }) => {
  let pdf;
  beforeAll(async () => {
    pdf = await exportPdf(createLongestReport(text));
  });

  test("has no overlapping text", () => {
    expect(pdf.textBoundsByPage.flatMap(findOverlaps)).toEqual([]);
  });

  test("has no text outside the margins", () => {
    const isOutside = ({ left, right, bottom }) => left < 47 || right > 913 || bottom < 16;

    expect(pdf.textBoundsByPage.flat().filter(isOutside)).toEqual([]);
  });
});

describe("the PDF", () => {
  let pdf;
  beforeAll(async () => {
    pdf = await exportPdf(createReportWithText("Text"));
  });

  test("numbers its pages", () => {
    expect(pdf.pages[1]).toContain(`2 / ${pdf.pages.length}`);
  });

  test("has a bookmark for each page", () => {
    expect(pdf.bookmarks).toHaveLength(pdf.pages.length);
    expect(pdf.bookmarks[1]).toBe("September 2026 in brief");
  });

  test("has selectable chart labels and values", () => {
    expect(pdf.text).toContain("Professional services 9 30");
  });

  test("has no slide to fill in", () => {
    expect(pdf.text).not.toContain("Our exposure");
  });
});

describe("the PPTX", () => {
  let pptx;
  beforeAll(async () => {
    pptx = await exportPptx(createReportWithText("Tessel Ledger"));
  });

  test("is 16:9", () => {
    expect(pptx.readParts(/presentation\.xml$/)[0]).toContain('cx="12192000" cy="6858000"');
  });

  test("puts each title in its master's placeholder", () => {
    for (const xml of pptx.readParts(/slides\/slide\d+\.xml$/))
      expect(xml).toContain('type="title"');
  });

  test("has native charts, each with an editable workbook", () => {
    expect(pptx.readParts(/charts\/chart\d+\.xml$/)).toEqual(
      Array(3).fill(expect.stringContaining("<c:barChart>")),
    );
    expect(pptx.readParts(/\.xlsx$/)).toHaveLength(3);
  });

  test("contains no images", () => {
    expect(pptx.readParts(/media\/./)).toEqual([]);
  });

  test('lists the products to fix on the "Our exposure" slide', () => {
    expect(pptx.text).toMatch(/Our exposure.*Tessel Ledger Yes \/ No \/ Unknown/);
  });
});
