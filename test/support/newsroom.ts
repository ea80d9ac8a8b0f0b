import { articles } from "@dawnwatch/functions/news/stored-article";
import { readAll } from "@dawnwatch/functions/platform/collections";
import { escape } from "es-toolkit";
import { expect } from "vitest";
import { startBackend } from "./backend";
import { startLocalServer } from "./local-server";

export function rss(items) {
  const entries = items.map((item) => {
    const link = item.link ?? `/${encodeURIComponent(item.title)}`;
    const fields = { link, guid: link, pubDate: "Thu, 07 Jan 2027 09:00:00 GMT", ...item };
    const tags = Object.entries(fields).map(([tag, text]) => `<${tag}>${escape(text)}</${tag}>`);
    return `<item>${tags.join("")}</item>`;
  });
  return `<rss version="2.0"><channel><title>News</title>${entries.join("")}</channel></rss>`;
}

/** A backend with an operator, a Premium reader, and outlets whose feeds the test writes. */
export async function startNewsroom(options) {
  const backend = startBackend(options);
  const [operator, reader] = await Promise.all([
    backend.addUser("free", { role: "operator" }),
    backend.addUser("premium"),
  ]);

  async function ask(method, path, json) {
    const response = await backend.request("admin", path, { method, json, user: operator });
    return { status: response.status, body: await response.json() };
  }

  async function admin(...request) {
    const reply = await ask(...request);
    expect(reply.status, JSON.stringify(reply.body)).toBe(200);
    return reply.body;
  }

  /** Replace `answer` to serve something other than `items`. */
  async function addOutlet(name = "Harbour Wire", settings = {}) {
    const outlet = {
      items: [],
      requests: [],
      answer: (_, response) => response.end(rss(outlet.items)),
      poll: async () => (await admin("POST", `/sources/${outlet.id}/poll`)).counts,
      publish(...items) {
        outlet.items = items;
        return outlet.poll();
      },
      health: async () => (await admin("GET", "/sources")).items.find(({ id }) => id === outlet.id),
    };
    outlet.url = await startLocalServer((request, response) => {
      outlet.requests.push(request);
      outlet.answer(request, response);
    });
    outlet.id = (await admin("POST", "/sources", { name, url: outlet.url, ...settings })).id;
    return outlet;
  }

  /** Every row of the Feed, across its pages. */
  async function feed(filters, user = reader) {
    const rows = [];
    let cursor;
    do {
      const page = await backend.call("listArticles", { filters, cursor }, user);
      rows.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return rows;
  }

  async function pollOnSchedule() {
    await backend.runJob("feeds");
    await backend.runTasks();
  }

  return {
    ...backend,
    reader,
    ask,
    admin,
    addOutlet,
    feed,
    pollOnSchedule,
    stored: () => readAll(articles(backend.ctx)),
    async follow(value) {
      await backend.call("registerDevice", { token: "phone", platform: "ios" }, reader);
      return backend.call("createAlert", { type: "term", value, push: true }, reader);
    },
    search: async (query) =>
      (await backend.call("search", { query, scope: "articles" }, reader)).items,
  };
}
