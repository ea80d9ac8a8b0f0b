import { articles } from "@dawnwatch/functions/news/stored-article";
import { readAll } from "@dawnwatch/functions/platform/collections";
import { escape } from "es-toolkit";
import { expect } from "vitest";
import { startBackend } from "./backend";
import { startLocalServer } from "./local-server";

/** Each item maps tag names to text. `link`, `guid` and `pubDate` have defaults. */
export function buildRss(items) {
  const elements = items.map((item) => {
    const link = item.link ?? `/${encodeURIComponent(item.title)}`;
    const fields = { link, guid: link, pubDate: "Thu, 07 Jan 2027 09:00:00 GMT", ...item };
    const tags = Object.entries(fields).map(([tag, text]) => `<${tag}>${escape(text)}</${tag}>`);
    return `<item>${tags.join("")}</item>`;
  });
  return `<rss version="2.0"><channel><title>News</title>${elements.join("")}</channel></rss>`;
}

/** Starts a backend with an operator, a Premium reader and helpers for mock feed servers. */
export async function startNewsBackend(options) {
  const backend = startBackend(options);
  const [operator, reader] = await Promise.all([
    backend.addUser("free", { role: "operator" }),
    backend.addUser("premium"),
  ]);

  async function requestAdmin(method, path, json) {
    const response = await backend.request("admin", path, { method, json, user: operator });
    return { status: response.status, body: await response.json() };
  }

  /** Like `requestAdmin`, but asserts status 200 and returns the body. */
  async function callAdmin(method, path, json) {
    const { status, body } = await requestAdmin(method, path, json);
    expect(status, JSON.stringify(body)).toBe(200);
    return body;
  }

  /** Registers a mock feed server. Replace its `handler` to serve something other than `items`. */
  async function addSource(name = "Harbour Wire", settings = {}) {
    const source = {
      items: [],
      requests: [],
      handler: (_, response) => response.end(buildRss(source.items)),
      pollFeed: async () => (await callAdmin("POST", `/sources/${source.id}/poll`)).counts,
      publishItems(...items) {
        source.items = items;
        return source.pollFeed();
      },
      getHealth: async () =>
        (await callAdmin("GET", "/sources")).items.find(({ id }) => id === source.id),
    };
    source.url = await startLocalServer((request, response) => {
      source.requests.push(request);
      source.handler(request, response);
    });
    source.id = (await callAdmin("POST", "/sources", { name, url: source.url, ...settings })).id;
    return source;
  }

  /** Returns the rows of every Feed page. A `user` of null is signed out. */
  async function listFeed(filters, user = reader) {
    const rows = [];
    let cursor;
    do {
      const page = await backend.call("listArticles", { filters, cursor }, user);
      rows.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return rows;
  }

  return {
    ...backend,
    reader,
    requestAdmin,
    callAdmin,
    addSource,
    listFeed,
    async runScheduledPolls() {
      await backend.runJob("feeds");
      await backend.runTasks();
    },
    readArticles: () => readAll(articles(backend.ctx)),
    async createPushAlert(value) {
      await backend.call("registerDevice", { token: "phone", platform: "ios" }, reader);
      return backend.call("createAlert", { type: "term", value, push: true }, reader);
    },
    listMatches: async (alert) =>
      (await backend.call("listAlertMatches", { alertId: alert.id }, reader)).items,
    searchArticles: async (query) =>
      (await backend.call("search", { query, scope: "articles" }, reader)).items,
  };
}
