import { gzipSync } from "node:zlib";
import { parseFeed } from "feedsmith";
import { expect, onTestFinished, test } from "vitest";
import { startProviderServer } from "./server";

async function start(data, at) {
  const clock = { now: at };
  const server = await startProviderServer(data, () => new Date(clock.now));
  onTestFinished(server.close);
  return { ...server.providers, clock };
}

const json = async (url) => (await fetch(url)).json();

test.each(["rss", "atom"])("an %s feed changes only when an item comes out", async (format) => {
  const item = (title, publishedAt) => ({
    title,
    summary: "",
    url: `https://a.example/${title}`,
    publishedAt,
  });
  const items = [item("early", "2026-08-01T08:00:00Z"), item("late", "2026-08-01T10:00:00Z")];
  const outlets = [{ name: "Wire", atom: format === "atom", items }];
  const { defaultFeeds, clock } = await start({ outlets }, "2026-08-01T09:00Z");

  const first = await fetch(defaultFeeds[0].url);
  const again = () => fetch(first.url, { headers: { "if-none-match": first.headers.get("etag") } });
  const xml = await first.text();

  expect(parseFeed(xml).format).toBe(format);
  expect(xml).toContain("a.example/early");
  expect(xml).not.toContain("a.example/late");
  expect((await again()).status).toBe(304);
  clock.now = "2026-08-01T10:00Z";
  expect(await (await again()).text()).toContain("a.example/late");
});

test("NVD gives the version that was out, by page, window and id", async () => {
  const record = (id, published, modified) => ({
    id,
    published: `2026-08-${published}T00:00:00.000`,
    lastModified: `2026-08-${modified}T00:00:00.000`,
  });
  const [a1, a2, a3] = ["01", "05", "20"].map((modified) => record("A", "01", modified));
  const [b, c] = [record("B", "03", "20"), record("C", "15", "15")];
  const { nvdUrl } = await start({ nvd: [c, a3, b, a1, a2] }, "2026-08-10T00:00Z");
  const found = async (query) =>
    (await json(`${nvdUrl}?${query}`)).vulnerabilities.map(({ cve }) => cve);

  expect(await found("")).toEqual([a2, b]);
  expect(await found("cveIds=B,C")).toEqual([b]);
  expect(await found("startIndex=1&resultsPerPage=1")).toEqual([b]);
  expect(
    await found("lastModStartDate=2026-08-04T00:00Z&lastModEndDate=2026-08-09T00:00Z"),
  ).toEqual([a2]);
  const tooWide = await fetch(
    `${nvdUrl}?pubStartDate=2026-01-01T00:00Z&pubEndDate=2026-08-01T00:00Z`,
  );
  expect([tooWide.status, tooWide.headers.get("message")]).toEqual([
    404,
    expect.stringContaining("120 days"),
  ]);
});

test("EUVD's row for a CVE gains each catalog on its day", async () => {
  const ids = { cveId: "CVE-2026-90001", euvdId: "EUVD-2026-90001" };
  const euvd = [
    { ...ids, source: "cisa_kev", dateAdded: "2026-08-09" },
    { ...ids, source: "eukev_kev", dateAdded: "2026-08-02" },
  ];
  const { euvdUrl, clock } = await start({ euvd }, "2026-08-05T00:00Z");
  const row = (...sources) => [{ ...ids, dateAdded: "2026-08-02", sources }];

  expect(await json(`${euvdUrl}/kev/dump`)).toEqual(row("eukev_kev"));
  clock.now = "2026-08-10T00:00Z";
  expect(await json(`${euvdUrl}/kev/dump`)).toEqual(row("cisa_kev", "eukev_kev"));
});

test("EPSS redirects to the newest file that was out", async () => {
  const epss = ["08", "15"].map((day) => ({
    scoredAt: `2026-08-${day}T12:00:00Z`,
    gzip: gzipSync(day),
  }));
  const { epssUrl } = await start({ epss }, "2026-08-15T04:00Z");

  const reply = await fetch(epssUrl);

  expect(reply.url).toMatch(/epss_scores-2026-08-08\.csv\.gz$/);
  expect(Buffer.from(await reply.arrayBuffer())).toEqual(epss[0].gzip);
});
