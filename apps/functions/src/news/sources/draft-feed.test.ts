import { expect, test } from "vitest";
import { draftFeed } from "./draft-feed";
import { MAX_FEED_ITEMS, readFeed } from "./read-feed";

const DATE = "<pubDate>Thu, 07 Jan 2027 09:00:00 GMT</pubDate>";

function draftXml(xml, settings = {}) {
  const source = { id: "wire", name: "Harbour Wire", blog: false, fullText: false, ...settings };
  return draftFeed(readFeed(xml), "https://news.example.test/feed/", source);
}

function buildRss(...items) {
  const body = items.map((item) => `<item>${item}</item>`).join("");
  return `<rss version="2.0"><channel><title>Wire</title>${body}</channel></rss>`;
}

test.each([
  [
    "RSS 2.0",
    buildRss(`<title><![CDATA[Acme&#8217;s leak]]></title><link>\n /acme?utm_source=rss </link>${DATE}
      <description>&lt;p&gt;See CVE‑2027‑900012. [...]&lt;/p&gt;</description>
      <category>Breaches</category><dc:creator>Desk</dc:creator>`),
  ],
  [
    "Atom",
    `<feed xmlns="http://www.w3.org/2005/Atom" xml:base="/"><entry><id>tag:1</id>
      <title type="html">Acme&amp;#8217;s leak</title><link rel="replies" href="c"/><link href="acme"/>
      <updated>2027-01-08T00:00:00Z</updated><published>2027-01-07T10:00:00+01:00</published>
      <content type="xhtml"><div xmlns="http://www.w3.org/1999/xhtml"><p>See CVE‑2027‑900012.</p></div></content>
      <category term="Breaches"/><author><name>Desk</name></author></entry></feed>`,
  ],
  [
    "RSS 1.0",
    `<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#" xmlns="http://purl.org/rss/1.0/"
      xmlns:dc="http://purl.org/dc/elements/1.1/"><channel><title>Wire</title></channel>
      <item><title>Acme’s leak</title><link>https://news.example.test/acme</link>
      <description>See CVE‑2027‑900012.</description><dc:date>2027-01-07T09:00:00Z</dc:date>
      <dc:subject>Breaches</dc:subject><dc:creator>Desk</dc:creator></item></rdf:RDF>`,
  ],
])("reads %s", (_, xml) => {
  expect(draftXml(xml)).toMatchObject({
    warnings: [],
    drafts: [
      {
        title: "Acme’s leak",
        sourceUrl: "https://news.example.test/acme",
        statedAt: "2027-01-07T09:00:00.000Z",
        summary: "See CVE‑2027‑900012.",
        bodyHtml: "<p>See CVE‑2027‑900012.</p>",
        cveIds: ["CVE-2027-900012"],
        tags: ["Breaches"],
        author: "Desk",
      },
    ],
  });
});

test("an invalid item yields a warning and does not affect the others", () => {
  const { drafts, warnings } = draftXml(
    buildRss(
      `<title>No link</title>${DATE}`,
      `<title>Script link</title><link>javascript:x()</link>${DATE}`,
      `<title>Never closed<link>/open</link>${DATE}`,
      `<link>/untitled</link>${DATE}`,
      `<title>Odd date</title><link>/odd</link><pubDate>01/02/2027</pubDate>`,
      `<title>R&D <b>unescaped</title><guid>https://news.example.test/rd</guid>${DATE}`,
    ),
  );
  expect(drafts.map(({ title, statedAt }) => [title, statedAt])).toEqual([
    ["Odd date", null],
    ["R&D <b>unescaped", "2027-01-07T09:00:00.000Z"],
  ]);
  expect(warnings).toEqual([
    "Skipped 1 of its items: malformed XML",
    'Skipped "No link": it has no http or https link',
    'Skipped "Script link": it has no http or https link',
    'Used the ingestion time for "Odd date": the date "01/02/2027" is invalid or ambiguous',
    'Skipped "https://news.example.test/untitled": it has no title or text',
  ]);
});

test.each(["description", "content:encoded"])(
  "a full article in %s is stored only for a fullText source",
  (tag) => {
    const article = `<h2>1. Summary</h2><p>Note: this is one of a series.</p><p>Two flaws are exploited.</p>
      <ul><li>CVE-2027-90001 Acme Router Overflow</li></ul>
      <p>${"Every organisation should patch without delay. ".repeat(60)}</p><p>Unlike CVE-2019-90002.</p>`;
    const xml = buildRss(
      `<title>Alert</title><link>/a</link><${tag}><![CDATA[${article}]]></${tag}>`,
    );
    const [summarised] = draftXml(xml).drafts;
    const [full] = draftXml(xml, { fullText: true }).drafts;

    expect(summarised.summary).toMatch(
      /^Two flaws are exploited\. CVE-2027-90001 Acme Router Overflow\. .{400,540}delay\.$/,
    );
    expect(summarised).toMatchObject({
      bodyHtml: `<p>${summarised.summary}</p>`,
      cveIds: ["CVE-2027-90001"],
    });
    expect(full).toMatchObject({
      summary: summarised.summary,
      bodyHtml: article,
      cveIds: ["CVE-2027-90001", "CVE-2019-90002"],
    });
  },
);

test("a summary truncated inside a CVE id cites no CVE", () => {
  const summary = `${"Attackers are scanning for the routers. ".repeat(9)}It is CVE-2027-9000`;
  const [draft] = draftXml(
    buildRss(`<title>Scans</title><link>/a</link><description>${summary}</description>`),
  ).drafts;
  expect(draft.summary).toMatch(/routers\. It is…$/);
  expect(draft.cveIds).toEqual([]);
});

test("only the newest revision of an item is kept", () => {
  const buildRevision = (text, day) =>
    `<title>${text}</title><link>/a</link><guid>7</guid><pubDate>2027-01-0${day}</pubDate>`;
  const { drafts } = draftXml(
    buildRss(buildRevision("First", 1), buildRevision("Third", 3), buildRevision("Second", 2)),
  );
  expect(drafts).toMatchObject([{ title: "Third" }]);
});

test("a feed over MAX_FEED_ITEMS keeps its newest items, in any order", () => {
  const items = Array.from({ length: MAX_FEED_ITEMS + 5 }, (_, index) => {
    const date = new Date(Date.UTC(2027, 0, 1, 0, index)).toISOString();
    return `<title>Item ${index}</title><link>/${index}</link><pubDate>${date}</pubDate>`;
  });
  const { drafts, warnings } = draftXml(buildRss(...items));
  expect(drafts).toHaveLength(MAX_FEED_ITEMS);
  expect(drafts.at(-1).title).toBe("Item 5");
  expect(warnings).toEqual(["Only the newest 500 of 505 items were read"]);
});

test("an Atom value of type text is not parsed as HTML", () => {
  const { drafts } = draftXml(`<feed xmlns="http://www.w3.org/2005/Atom"><entry><link href="/a"/>
    <title type="text">Use &lt;b&gt;x&lt;/b&gt;</title>
    <summary type="text">Filters miss &lt;img src=x&gt; payloads.</summary></entry></feed>`);
  expect(drafts).toMatchObject([
    { title: "Use <b>x</b>", bodyHtml: "<p>Filters miss &lt;img src=x&gt; payloads.</p>" },
  ]);
});

test.each(["Router scans | Harbour Wire", "Router scans, (Thu, Jan 7th)"])(
  "removes the suffix of the title %j",
  (title) => {
    const { drafts } = draftXml(buildRss(`<title>${title}</title><link>/a</link>`));
    expect(drafts).toMatchObject([{ title: "Router scans" }]);
  },
);
