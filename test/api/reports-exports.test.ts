import { renderPdf } from "@dawnwatch/functions/reports/export/render-pdf";
import { renderPptx } from "@dawnwatch/functions/reports/export/render-pptx";
import { uniq } from "es-toolkit";
import fc from "fast-check";
import { beforeAll, describe, expect, test } from "vitest";
import { readPdf, readPptx } from "../support/report-files";
import { createReport, repeatToLength } from "../support/report-fixtures";

const exportPdf = async (report) => readPdf(await renderPdf(report));
const exportPptx = async (report) => readPptx(await renderPptx(report));

const SENTENCE = "Łódź Water Works, Société Tessel and AT&T <b> confirm a ransomware attack. ";
const createLongestReport = (text) =>
  createReport({ itemCount: 5, createText: (maxLength) => repeatToLength(text, maxLength) });

/** Syntax of XML, PDF strings and JavaScript replacement patterns. */
const MARKUP_FRAGMENTS = [
  "<b>",
  "</a:t>",
  "&amp;",
  "&",
  "]]>",
  "<!--",
  '"',
  "'",
  ")Tj(",
  "\\",
  "$&",
  "=1+1",
];
const markup = fc
  .shuffledSubarray(MARKUP_FRAGMENTS, { minLength: MARKUP_FRAGMENTS.length })
  .map((fragments) => fragments.join(""));
const createReportWithText = (text) =>
  createReport({ createText: (maxLength) => text.slice(0, maxLength) });

const findOverlaps = (bounds) =>
  bounds.flatMap((a, index) =>
    bounds
      .slice(index + 1)
      .filter(
        (b) => a.left + 1 < b.right && b.left + 1 < a.right && a.bottom < b.top && b.bottom < a.top,
      )
      .map((b) => [a.text, b.text]),
  );

let files;

beforeAll(async () => {
  const report = {
    ...createReport({
      createText: () => "Tessel Ledger",
      sourceUrl: 'https://news.example.test/a)b?x=1&y="2"',
    }),
    highlights: [
      "Łódź Société AT&T <b>",
      "https://other.example.test",
      "One\u0000two\u001bthree\ud800four\u202e.",
      "腾讯 公司 → Київ🔥",
    ],
  };
  files = { pdf: await exportPdf(report), pptx: await exportPptx(report) };
});

describe.each([
  { format: "pdf", exportReport: exportPdf },
  { format: "pptx", exportReport: exportPptx },
])("outside text in the $format file", ({ format, exportReport }) => {
  test("markup is printed literally", async () => {
    await fc.assert(
      fc.asyncProperty(markup, async (text) => {
        const { pages } = await exportReport(createReportWithText(text));

        expect(pages[3]).toContain(`What happened ${text} ${text}, 30 September 2026`);
      }),
      { numRuns: 2 },
    );
  });

  test("accented names and ampersands are preserved", () => {
    expect(files[format].pages[1]).toContain("Łódź Société AT&T <b>");
  });

  test("a URL in the text does not become a link", () => {
    const linkedHosts = uniq(files[format].links.map((link) => new URL(link).host));

    expect(linkedHosts).toEqual(["news.example.test", "nvd.nist.gov"]);
  });

  test("a source URL with delimiters stays one link", () => {
    expect(files[format].links[0]).toBe("https://news.example.test/a)b?x=1&y=%222%22");
  });

  test("control characters are removed", () => {
    expect(files[format].pages[1]).toContain("One two three four.");
  });
});

test("markup in any field adds no element or entity to the PPTX's XML", async () => {
  const readXml = async (text) =>
    (await exportPptx(createReportWithText(text))).readParts(/\.(xml|rels)$/).join("");
  const listTagNames = (xml) => uniq(xml.match(/<[^\s>]*/g)).sort();
  const expectedTagNames = listTagNames(await readXml("Text"));

  await fc.assert(
    fc.asyncProperty(markup, async (text) => {
      const xml = await readXml(text);

      expect(listTagNames(xml)).toEqual(expectedTagNames);
      expect(xml).not.toMatch(/&(?!(amp|lt|gt|quot|apos);)/);
    }),
    { numRuns: 3 },
  );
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
  test("marks a script that its font lacks as omitted", () => {
    expect(files.pdf.pages[1]).toContain("[…] -> Київ ");
  });

  test("numbers its pages", () => {
    expect(files.pdf.pages[1]).toContain(`2 / ${files.pdf.pages.length}`);
  });

  test("has a bookmark for each page", () => {
    expect(files.pdf.bookmarks).toHaveLength(files.pdf.pages.length);
    expect(files.pdf.bookmarks[1]).toBe("September 2026 in brief");
  });

  test("has selectable chart labels and values", () => {
    expect(files.pdf.text).toContain("Professional services 9 30");
  });

  test("has no slide to fill in", () => {
    expect(files.pdf.text).not.toContain("Our exposure");
  });
});

describe("the PPTX", () => {
  test("keeps every script", () => {
    expect(files.pptx.pages[1]).toContain("腾讯 公司 → Київ🔥");
  });

  test("is 16:9", () => {
    expect(files.pptx.readParts(/presentation\.xml$/)[0]).toContain('cx="12192000" cy="6858000"');
  });

  test("puts each title in its master's placeholder", () => {
    for (const xml of files.pptx.readParts(/slides\/slide\d+\.xml$/))
      expect(xml).toContain('type="title"');
  });

  test("has native charts, each with an editable workbook", () => {
    expect(files.pptx.readParts(/charts\/chart\d+\.xml$/)).toEqual(
      Array(3).fill(expect.stringContaining("<c:barChart>")),
    );
    expect(files.pptx.readParts(/\.xlsx$/)).toHaveLength(3);
  });

  test("contains no images", () => {
    expect(files.pptx.readParts(/media\/./)).toEqual([]);
  });

  test('lists the products to fix on the "Our exposure" slide', () => {
    expect(files.pptx.text).toMatch(/Our exposure.*Tessel Ledger Yes \/ No \/ Unknown/);
  });
});
