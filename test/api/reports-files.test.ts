import { draftReport } from "@dawnwatch/functions/reports/draft-report";
import { storedReports } from "@dawnwatch/functions/reports/stored-report";
import { expect, test } from "vitest";
import { startBackend } from "../support/backend";
import { readPdf, readPptx } from "../support/report-files";
import { addStory, addTwoMonths } from "../support/report-month";

const pathOf = (url) => url.replace("https://functions.example.test/reportFiles", "");

async function download(backend) {
  await draftReport(backend.ctx, "2026-12");
  const user = await backend.addUser("professional");
  const report = await backend.call("getReport", { month: "2026-12" }, user);
  const fetchFile = async (url, read) => {
    const response = await backend.request("reportFiles", pathOf(url), { user });
    const bytes = await response.arrayBuffer();
    expect(response.headers.get("content-length")).toBe(`${bytes.byteLength}`);
    return { headers: Object.fromEntries(response.headers), ...(await read(bytes)) };
  };
  return {
    report,
    pdf: await fetchFile(report.pdfUrl, readPdf),
    pptx: await fetchFile(report.pptxUrl, readPptx),
  };
}

test("both files say what the app's report says", async () => {
  const backend = startBackend();
  await addTwoMonths(backend);
  const { report, pdf, pptx } = await download(backend);

  const sayings = [
    ...report.highlights,
    ...report.numbers.map(({ label, count }) => `${label} ${count}`),
    ...report.keyEvents.flatMap(({ title, text }) => [title, text]),
    ...report.flawsToFix.flatMap(Object.values),
    ...report.recommendations.flatMap(({ text, owner, timeFrame, events, clauses }) => [
      text,
      owner,
      timeFrame,
      ...events.map(({ title }) => title),
      ...clauses.map(({ clause, subject }) => `${clause} ${subject}`),
    ]),
    "Parliament adopts a reporting law",
    "NIS 2 Art. 20(1)",
    "not legal advice",
  ];
  for (const file of [pdf, pptx]) {
    for (const saying of sayings) expect(file.text).toContain(saying);
    expect(file.pages[0]).toContain("Data cut-off 31 December 2026");
    expect(file.links).toContain("https://news.example.test/halden");
    expect(file.text).not.toMatch(/compliant|undefined|NaN|Buy our firewall|Quillsoft/);
  }

  expect(pdf.headers).toMatchObject({
    "content-type": "application/pdf",
    "content-disposition": 'attachment; filename="Dawnwatch-report-2026-12.pdf"',
    "cache-control": "private, no-store",
  });
  expect(pdf.pages[1]).toContain(`2 / ${pdf.pages.length}`);
  expect(pdf.text).toContain("Ransomware incidents by sector Healthcare 2");
  expect(pdf.text).not.toContain("Our exposure");

  expect(pptx.headers["content-type"]).toContain("presentationml");
  expect(pptx.text).toMatch(/Our exposure.*Norvane VPN Gateway/);
  expect(pptx.parts(/presentation\.xml$/)[0]).toContain('cx="12192000" cy="6858000"');
  expect(pptx.parts(/charts\/chart\d+\.xml$/)[1]).toMatch(/<c:barChart>.*Healthcare/s);
  expect(pptx.parts(/\.xlsx$/)).toHaveLength(3);
  expect(pptx.parts(/media\/./)).toEqual([]);
  for (const xml of pptx.parts(/slides\/slide\d+\.xml$/)) expect(xml).toContain('type="title"');
});

test("outside text stays text in both files", async () => {
  const backend = startBackend();
  await addStory(backend, "2026-12-01", "Ostra is hit", {
    category: "ransomware",
    incident: true,
    sectors: ["retail"],
  });
  const drafted = await draftReport(backend.ctx, "2026-12");
  const markup = `Łódź Société AT&T <b> </a:t>&amp; ]]> ") Tj \\`;
  const sourceUrl = "https://news.example.test/a)b?x=1&y=2";
  const text = "Kept\u0000 apart\u000b: 腾讯 公司 → Київ 🔥\u202e.";
  await storedReports(backend.ctx)
    .doc("2026-12")
    .update({
      title: markup,
      keyEvents: [{ ...drafted.keyEvents[0], title: markup, sourceName: markup, sourceUrl, text }],
    });
  const { pdf, pptx } = await download(backend);

  for (const { pages, links } of [pdf, pptx]) {
    expect(pages[0]).toContain(markup);
    expect(pages[3].split(markup)).toHaveLength(3);
    expect([...new Set(links)]).toEqual([sourceUrl]);
  }
  expect(pdf.text).toContain("Kept apart : […] -> Київ .");
  expect(pptx.text).toContain("Kept apart : 腾讯 公司 → Київ 🔥.");
  expect(pptx.parts(/\.(xml|rels)$/).join("")).not.toMatch(/<b>|&(?!\w+;|#)/);
});

test("an empty month makes short files that say so", async () => {
  const { pdf, pptx } = await download(startBackend());
  for (const { text } of [pdf, pptx]) {
    expect(text).toContain("News was not being collected in this period");
    expect(text).toContain("No new action is recommended");
    expect(text).not.toMatch(/Key event|undefined|NaN/);
  }
  expect([pdf.pages.length, pptx.pages.length]).toEqual([6, 7]);
});

test("only a Professional in force gets the list and the files", async () => {
  const backend = startBackend();
  await draftReport(backend.ctx, "2026-12");
  const expired = await backend.addUser("professional", {
    planExpiresAt: "2027-01-01T00:00:00.000Z",
  });

  for (const [user, status, code] of [
    [undefined, 401, "unauthenticated"],
    [{ id: "deleted" }, 401, "unauthenticated"],
    [await backend.addUser("premium"), 403, "permission-denied"],
    [expired, 403, "permission-denied"],
  ]) {
    await expect(backend.call("listReports", {}, user)).rejects.toMatchObject({ code });
    await expect(backend.call("getReport", { month: "2026-12" }, user)).rejects.toMatchObject({
      code,
    });
    for (const path of ["/2026-12.pdf", "/2026-12.pptx", "/2020-01.pdf"])
      expect((await backend.request("reportFiles", path, { user })).status).toBe(status);
  }

  const user = await backend.addUser("professional");
  for (const path of ["/2020-01.pdf", "/2026-12.docx", "/2026-12", "/a%2Fb.pdf"])
    expect((await backend.request("reportFiles", path, { user })).status).toBe(404);
});

test("a browser may send the token, and can read a refusal", async () => {
  const backend = startBackend();
  const headers = { origin: "https://app.example.test" };
  const preflight = await backend.request("reportFiles", "/2026-12.pdf", {
    method: "OPTIONS",
    headers,
  });
  expect(preflight.status).toBe(204);
  expect(preflight.headers.get("access-control-allow-headers")).toBe("Authorization");

  const refused = await backend.request("reportFiles", "/2026-12.pdf", { headers });
  expect(refused.headers.get("access-control-allow-origin")).toBe("*");
  expect((await refused.json()).error.message).toContain("ID token");
});
