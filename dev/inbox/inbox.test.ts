import { expect, test } from "vitest";
import { inboxApp } from "./inbox";
import { Outbox } from "./outbox";

function openInbox() {
  const state = { mails: new Outbox(), pushes: new Outbox(), ready: false };
  return { state, app: inboxApp(state, ["localhost"]) };
}

test("pushes come newest first, each id once, and by token", async () => {
  const { state, app } = openInbox();
  for (const [id, token] of ["1a", "2b", "1a", "3a"]) state.pushes.add({ id, token }, id);
  const ids = async (path) => (await (await app.request(path)).json()).map(({ id }) => id);

  expect(await ids("/push")).toEqual(["3", "2", "1"]);
  expect(await ids("/push?token=a")).toEqual(["3", "1"]);
});

test("it is not ready until the first ingestion is done", async () => {
  const { state, app } = openInbox();

  expect((await app.request("/ready")).status).toBe(503);
  state.ready = true;
  expect((await app.request("/ready")).status).toBe(200);
});

test("of all web pages, only the app can read it", async () => {
  const { app } = openInbox();
  const allowed = async (origin) =>
    (await app.request("/mail", { headers: { origin } })).headers.get(
      "access-control-allow-origin",
    );

  expect(await allowed("http://localhost:8081")).toBe("http://localhost:8081");
  expect(await allowed("https://site.example")).toBeNull();
  expect((await app.request("http://site.example:8025/mail")).status).toBe(403);
});

test("outside text stays text on its page", async () => {
  const { state, app } = openInbox();
  const text = `"><script>alert(1)</script>`;
  state.mails.add({ to: text, subject: text, text, html: text });
  state.pushes.add({ id: "1", token: text, title: text, body: text, url: text });

  const page = await (await app.request("/")).text();

  expect(page).toContain("&lt;script&gt;");
  expect(page).not.toContain("<script>");
});
