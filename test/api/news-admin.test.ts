import { pick } from "es-toolkit";
import { describe, expect, test } from "vitest";
import { NOW } from "../support/backend";
import { rss, startNewsroom } from "../support/newsroom";

const POST = {
  title: "Acme confirms data breach",
  summary: "Hackers stole the records of 40,000 Acme customers.",
  sourceName: "Dawnwatch",
  sourceUrl: "https://blog.example.test/acme",
};
const ITEM = { title: POST.title, description: POST.summary, link: "/acme" };

describe("sources", () => {
  test("a change of settings reaches the articles of an unchanged feed", async () => {
    const room = await startNewsroom();
    const outlet = await room.addOutlet();
    outlet.answer = ({ headers }, response) =>
      response
        .writeHead(headers["if-none-match"] ? 304 : 200, { etag: '"1"' })
        .end(rss([{ ...ITEM, "content:encoded": "<p>The whole story.</p>" }]));
    await outlet.poll();
    await room.admin("PATCH", `/sources/${outlet.id}`, { blog: true, fullText: true });
    await outlet.poll();
    expect(await room.stored()).toMatchObject([
      { isBlog: true, bodyHtml: "<p>The whole story.</p>" },
    ]);
  });

  test("a source that is turned off is not polled", async () => {
    const room = await startNewsroom();
    const outlet = await room.addOutlet();
    await room.admin("PATCH", `/sources/${outlet.id}`, { enabled: false });
    await room.pollOnSchedule();
    expect(outlet.requests).toEqual([]);
  });
});

describe("articles", () => {
  test("the operator's article is sanitised, pushed, and updated by posting it again", async () => {
    const room = await startNewsroom();
    await room.follow("Acme");
    const bodyHtml = '<p>See <a href="/fix">CVE-2027-90001</a>.</p><script>x()</script>';
    const article = await room.admin("POST", "/articles", { ...POST, bodyHtml, isBlog: true });
    expect(article).toMatchObject({
      ...POST,
      category: "breach",
      publishedAt: NOW,
      cveIds: ["CVE-2027-90001"],
      bodyHtml: '<p>See <a href="https://blog.example.test/fix">CVE-2027-90001</a>.</p>',
    });
    expect(await room.feed({}, null)).toMatchObject([{ id: article.id }]);
    await room.runTasks();

    await room.admin("POST", "/articles", { ...POST, publishedAt: " 7 Jan 2027 10:00 CET" });
    await room.runTasks();
    expect(await room.search("Acme")).toMatchObject([
      { id: article.id, publishedAt: "2027-01-07T09:00:00.000Z", isBlog: false },
    ]);
    expect(room.pushes).toHaveLength(1);
  });

  test("corrections outlive the source's own edits, which still reach the other fields", async () => {
    const room = await startNewsroom();
    const outlet = await room.addOutlet();
    await outlet.publish(ITEM);
    const [{ id }] = await room.feed();
    const labels = { category: "ransomware", severity: "critical", sectors: ["water"] };
    await room.admin("PATCH", `/articles/${id}`, labels);
    await room.admin("PATCH", `/articles/${id}`, { title: "Acme Waterworks extorted" });

    await outlet.publish({ ...ITEM, description: "Hackers stole 90,000 records." });
    const expected = {
      ...labels,
      title: "Acme Waterworks extorted",
      summary: "Hackers stole 90,000 records.",
    };
    expect(await room.feed({ sector: "water" })).toMatchObject([expected]);
    expect(await room.search("waterworks")).toMatchObject([expected]);
    const { corrected } = await room.admin("GET", `/articles/${id}`);
    expect(corrected).toEqual(["category", "sectors", "severity", "title"]);
  });

  test("a corrected summary also corrects the body and the CVE ids that came from it", async () => {
    const room = await startNewsroom();
    const { id } = await room.admin("POST", "/articles", { ...POST, summary: "CVE-2027-90001." });
    const summary = "CVE-2027-90002, in versions < 2.";
    expect(await room.admin("PATCH", `/articles/${id}`, { summary })).toMatchObject({
      summary,
      bodyHtml: "<p>CVE-2027-90002, in versions &lt; 2.</p>",
      cveIds: ["CVE-2027-90002"],
    });
  });

  test("a withdrawn article stays withdrawn when its source edits or moves it", async () => {
    const room = await startNewsroom();
    const outlet = await room.addOutlet();
    await outlet.publish(ITEM);
    const [{ id }] = await room.feed();
    await room.admin("DELETE", `/articles/${id}`);
    await outlet.publish({ ...ITEM, link: "/moved" });
    await outlet.publish({ ...ITEM, link: "/moved", description: "Hackers stole more." });
    expect([await room.feed(), await room.search("Acme")]).toEqual([[], []]);
    await expect(room.call("getArticle", { id }, room.reader)).rejects.toThrow("not available");
  });

  test("an advert is hidden until the operator finds and restores it, for good", async () => {
    const room = await startNewsroom();
    const outlet = await room.addOutlet();
    const advert = { title: "Webinar: stop phishing today", "dc:creator": "Sponsored by Initech" };
    await outlet.publish(advert, ITEM);
    expect(await room.search("webinar")).toEqual([]);
    const { items } = await room.admin("GET", "/articles?hidden=true");
    expect(items).toMatchObject([{ title: advert.title, promo: true, withdrawn: false }]);

    await room.admin("PATCH", `/articles/${items[0].id}`, { promo: false });
    await outlet.publish({ ...advert, description: "Register now." });
    expect(await room.feed()).toHaveLength(2);
    expect(await room.search("webinar")).toHaveLength(1);
  });
});

test("the preview gives what ingestion would, in order, and stores nothing", async () => {
  const room = await startNewsroom();
  const attack = {
    title: "Vexlock ransomware hits Brindlemoor Hospital through CVE&#8209;2027&#8209;90001",
    summary: "<p>Surgery stopped. [&#8230;]</p><p>The post X appeared first on Bank Webinar.</p>",
  };
  const items = [attack, POST, attack].map((text, n) => ({
    ...text,
    sourceName: `Outlet ${n}`,
    sourceUrl: `https://news.example.test/${n}`,
    publishedAt: NOW,
  }));
  const previews = (await room.admin("POST", "/classify", { items })).items;
  expect(await room.stored()).toEqual([]);
  expect(previews.map(({ storyId }) => storyId === previews[0].storyId)).toEqual([
    true,
    false,
    true,
  ]);

  await (await room.addOutlet()).publish({ title: attack.title, description: attack.summary });
  const { storyId, ...labels } = previews[0];
  expect(labels).toEqual(pick((await room.stored())[0], Object.keys(labels)));
  expect(labels).toMatchObject({ cveIds: ["CVE-2027-90001"], sectors: ["healthcare"] });
});

test("a bad request is refused with its field, and changes nothing", async () => {
  const room = await startNewsroom();
  const { url } = await room.addOutlet();
  const path = `/articles/${(await room.admin("POST", "/articles", POST)).id}`;
  const before = await room.stored();
  for (const [method, to, json, status, field] of [
    ["POST", "/sources", { name: "Wire", url: "example.test/feed" }, 400, "url"],
    ["POST", "/sources", { name: " ", url: `${url}/other` }, 400, "name"],
    ["POST", "/sources", { name: "Again", url: ` ${url}/ ` }, 409, "url"],
    ["POST", "/sources/unknown/poll", {}, 404],
    ["POST", "/articles", { ...POST, sourceUrl: "javascript:x()" }, 400, "sourceUrl"],
    ["POST", "/articles", { ...POST, publishedAt: "01/02/2027" }, 400, "publishedAt"],
    ["POST", "/articles", { ...POST, bodyHtml: "x".repeat(200_001) }, 400, "bodyHtml"],
    ["PATCH", path, { category: "gossip" }, 400, "category"],
    ["PATCH", path, { storyId: "unknown" }, 400, "storyId"],
    ["PATCH", path, { publishedAt: "2072-01-07" }, 400, "publishedAt"],
    ["DELETE", "/articles/unknown", undefined, 404],
    ["POST", "/classify", { items: Array(501).fill(POST) }, 400, "items"],
  ]) {
    const reply = await room.ask(method, to, json);
    expect([reply.status, reply.body.error?.field], `${method} ${to}`).toEqual([status, field]);
  }
  expect(await room.stored()).toEqual(before);
});
