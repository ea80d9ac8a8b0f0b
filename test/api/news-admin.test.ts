import { describe, expect, test } from "vitest";
import { NOW } from "../support/backend";
import { buildRss, startNewsBackend } from "../support/news-backend";

const POST = {
  title: "Acme confirms data breach",
  summary: "Hackers stole the records of 40,000 Acme customers.",
  sourceName: "Dawnwatch",
  sourceUrl: "https://blog.example.test/acme",
};
const ITEM = { title: POST.title, description: POST.summary, link: "/acme" };

async function startWithArticle(item = ITEM) {
  const backend = await startNewsBackend();
  const source = await backend.addSource();
  await source.publishItems(item);
  const [{ id }] = await backend.readArticles();
  return { backend, source, id, path: `/articles/${id}` };
}

describe("sources", () => {
  test("a change of settings updates the articles of an unchanged feed", async () => {
    const backend = await startNewsBackend();
    const source = await backend.addSource();
    source.handler = ({ headers }, response) =>
      response
        .writeHead(headers["if-none-match"] ? 304 : 200, { etag: '"1"' })
        .end(buildRss([{ ...ITEM, "content:encoded": "<p>The whole story.</p>" }]));
    await source.pollFeed();
    await backend.callAdmin("PATCH", `/sources/${source.id}`, { blog: true, fullText: true });
    await source.pollFeed();
    expect(await backend.readArticles()).toMatchObject([
      { isBlog: true, bodyHtml: "<p>The whole story.</p>" },
    ]);
  });

  test("a disabled source is not polled", async () => {
    const backend = await startNewsBackend();
    const source = await backend.addSource();
    await backend.callAdmin("PATCH", `/sources/${source.id}`, { enabled: false });
    await backend.runScheduledPolls();
    expect(source.requests).toEqual([]);
  });

  test("deleting a source keeps its articles", async () => {
    const { backend, source } = await startWithArticle();
    await backend.callAdmin("DELETE", `/sources/${source.id}`);
    expect(await backend.listFeed()).toHaveLength(1);
  });
});

describe("POST /articles", () => {
  test("sanitises and classifies the article", async () => {
    const backend = await startNewsBackend();
    const bodyHtml = '<p>See <a href="/fix">CVE-2027-90001</a>.</p><script>x()</script>';
    expect(await backend.callAdmin("POST", "/articles", { ...POST, bodyHtml })).toMatchObject({
      ...POST,
      category: "breach",
      publishedAt: NOW,
      cveIds: ["CVE-2027-90001"],
      bodyHtml: '<p>See <a href="https://blog.example.test/fix">CVE-2027-90001</a>.</p>',
    });
  });

  test("keeps every word of a long summary without final punctuation", async () => {
    const backend = await startNewsBackend();
    const summary = `${`${POST.summary} `.repeat(8)}Reset your passwords`;
    expect(await backend.callAdmin("POST", "/articles", { ...POST, summary })).toMatchObject({
      summary,
      bodyHtml: `<p>${summary}</p>`,
    });
  });

  test("updates the article with the same URL without a second push", async () => {
    const backend = await startNewsBackend();
    await backend.createPushAlert("Acme");
    for (const publishedAt of [undefined, " 7 Jan 2027 10:00 CET"]) {
      await backend.callAdmin("POST", "/articles", { ...POST, publishedAt });
      await backend.runTasks();
    }
    expect(await backend.searchArticles("Acme")).toMatchObject([
      { publishedAt: "2027-01-07T09:00:00.000Z" },
    ]);
    expect(backend.pushes).toHaveLength(1);
  });

  test("permanently replaces a feed's article with the same URL", async () => {
    const item = { ...ITEM, link: POST.sourceUrl };
    const { backend, source, id } = await startWithArticle(item);
    const post = { ...POST, summary: "Acme customers should reset their passwords." };
    await backend.callAdmin("POST", "/articles", post);
    await source.publishItems({ ...item, description: "Hackers stole more." });
    expect(await backend.listFeed()).toMatchObject([{ ...post, id }]);
  });
});

describe("PATCH /articles/{id}", () => {
  test("corrected fields survive a poll that updates the other fields", async () => {
    const { backend, source, path } = await startWithArticle();
    const labels = { category: "ransomware", severity: "critical", sectors: ["water"] };
    const [title, summary] = ["Acme Waterworks extorted", "Hackers stole 90,000 records."];
    await backend.callAdmin("PATCH", path, labels);
    await backend.callAdmin("PATCH", path, { title });
    await source.publishItems({ ...ITEM, description: summary });

    const expected = { ...labels, title, summary };
    expect(await backend.listFeed({ sector: "water" })).toMatchObject([expected]);
    expect(await backend.searchArticles("waterworks")).toMatchObject([expected]);
    const { corrected } = await backend.callAdmin("GET", path);
    expect(corrected).toEqual(["category", "sectors", "severity", "title"]);
  });

  test("labels are accepted in any case and spacing", async () => {
    const { backend, path } = await startWithArticle();
    const labels = {
      category: "Ransomware ",
      severity: "HIGH",
      sectors: ["Professional services"],
    };
    expect(await backend.callAdmin("PATCH", path, labels)).toMatchObject({
      category: "ransomware",
      severity: "high",
      sectors: ["professional-services"],
    });
  });

  test("a new summary replaces the body and the CVE ids derived from the old one", async () => {
    const description = `${POST.summary} They exploited CVE-2027-90001 in its router. Then the […]`;
    const { backend, path } = await startWithArticle({ ...ITEM, description });
    const summary = "CVE-2027-90002, in versions < 2.";
    expect(await backend.callAdmin("PATCH", path, { summary })).toMatchObject({
      summary,
      bodyHtml: "<p>CVE-2027-90002, in versions &lt; 2.</p>",
      cveIds: ["CVE-2027-90002"],
    });
  });

  test("a new summary keeps a full-text body", async () => {
    const backend = await startNewsBackend();
    const bodyHtml = `<p>${POST.summary}</p><p>The investigation continues.</p>`;
    const { id } = await backend.callAdmin("POST", "/articles", { ...POST, bodyHtml });
    const article = await backend.callAdmin("PATCH", `/articles/${id}`, {
      summary: "Acme was hit.",
    });
    expect(article.bodyHtml).toBe(bodyHtml);
  });
});

describe("hidden articles", () => {
  const ADVERT = { title: "Webinar: stop phishing today", "dc:creator": "Sponsored by Initech" };

  test("a withdrawn article stays hidden when its source edits or moves it", async () => {
    const { backend, source, id, path } = await startWithArticle();
    await backend.callAdmin("DELETE", path);
    await source.publishItems({ ...ITEM, link: "/moved" });
    await source.publishItems({ ...ITEM, link: "/moved", description: "Hackers stole more." });
    expect(await backend.listFeed()).toEqual([]);
    expect(await backend.searchArticles("Acme")).toEqual([]);
    await expect(backend.call("getArticle", { id }, backend.reader)).rejects.toMatchObject({
      code: "not-found",
    });
  });

  test("an advert is listed only for the operator", async () => {
    const { backend } = await startWithArticle(ADVERT);
    await backend.callAdmin("POST", "/articles", POST);
    expect(await backend.listFeed()).toMatchObject([{ title: POST.title }]);
    expect(await backend.searchArticles("webinar")).toEqual([]);
    const { items } = await backend.callAdmin("GET", "/articles?hidden=true");
    expect(items).toMatchObject([{ title: ADVERT.title, promo: true, withdrawn: false }]);
  });

  test("a restored advert stays visible after a poll", async () => {
    const { backend, source, path } = await startWithArticle(ADVERT);
    await backend.callAdmin("PATCH", path, { promo: false });
    await source.publishItems({ ...ADVERT, description: "Register now." });
    expect(await backend.listFeed()).toHaveLength(1);
    expect(await backend.searchArticles("webinar")).toHaveLength(1);
  });
});

describe("POST /classify", () => {
  const ATTACK = {
    title: "Vexlock ransomware hits Brindlemoor Hospital through CVE&#8209;2027&#8209;90001",
    summary: "<p>Surgery stopped. [&#8230;]</p><p>The post X appeared first on Bank Webinar.</p>",
  };

  async function classifyTexts(backend, texts) {
    const items = texts.map((text, index) => ({
      ...text,
      sourceName: `Outlet ${index}`,
      sourceUrl: `https://news.example.test/${index}`,
      publishedAt: NOW,
    }));
    return (await backend.callAdmin("POST", "/classify", { items })).items;
  }

  test("returns the same labels as ingestion", async () => {
    const { backend } = await startWithArticle({
      title: ATTACK.title,
      description: ATTACK.summary,
    });
    const [{ storyId, ...labels }] = await classifyTexts(backend, [ATTACK]);
    expect(await backend.readArticles()).toMatchObject([labels]);
    expect(labels).toMatchObject({ cveIds: ["CVE-2027-90001"], sectors: ["healthcare"] });
  });

  test("groups items into stories in input order, without storing them", async () => {
    const backend = await startNewsBackend();
    const [first, second, third] = await classifyTexts(backend, [ATTACK, POST, ATTACK]);
    expect(third.storyId).toBe(first.storyId);
    expect(second.storyId).not.toBe(first.storyId);
    expect(await backend.readArticles()).toEqual([]);
  });
});

test("an invalid request is rejected with its field name and changes nothing", async () => {
  const backend = await startNewsBackend();
  const { url } = await backend.addSource();
  const path = `/articles/${(await backend.callAdmin("POST", "/articles", POST)).id}`;
  const before = await backend.readArticles();
  for (const [method, route, json, status, field] of [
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
    const response = await backend.requestAdmin(method, route, json);
    expect([response.status, response.body.error?.field], `${method} ${route}`).toEqual([
      status,
      field,
    ]);
  }
  expect(await backend.readArticles()).toEqual(before);
});
