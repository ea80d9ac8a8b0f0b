import { ensureUser } from "@dawnwatch/functions/accounts/ensure-user";
import { READERS_PER_TASK } from "@dawnwatch/functions/alerts/queues";
import { eraseSubscription } from "@dawnwatch/functions/newsletter/erase-subscription";
import { subscribe } from "@dawnwatch/functions/newsletter/subscribe";
import { DAY_MS, HOUR_MS, MINUTE_MS, utcDay } from "@dawnwatch/shared/time";
import { noop, range } from "es-toolkit";
import { expect, test, vi } from "vitest";
import { addArticle } from "../support/articles";
import { NOW, startBackend } from "../support/backend";
import { addEdition } from "../support/editions";
import { changeUser, runToEnd } from "../support/followers";
import { documentsHolding } from "../support/stored-text";

const ANA = "ana@example.test";
const ONE_CLICK = { method: "POST", body: new URLSearchParams("List-Unsubscribe=One-Click") };

const addReader = (backend, plan, fields) =>
  backend.addUser(plan, { newsletterOptIn: true, briefingHour: 12, ...fields });
const linkIn = (text) => /\/newsletter(\/[\w/]+)/.exec(text)[1];
const open = (backend, path, init) => backend.request("newsletter", path, init);
const confirm = (backend, path) => open(backend, path, { method: "POST" });

async function askToSubscribe(backend, fields) {
  await backend.call("subscribeNewsletter", { email: ANA, briefingHour: 12, ...fields });
  return linkIn(backend.mails.pop().text);
}

async function sendToday(backend) {
  await addEdition(backend, { date: utcDay(backend.ctx.contentNow()) });
  await runToEnd(backend, "newsletter");
  return backend.mails.splice(0);
}

function sendTomorrow(backend) {
  backend.advance(DAY_MS);
  return sendToday(backend);
}

test("a signed-out reader is mailed only after confirming, at their own hour", async () => {
  const backend = startBackend();
  const link = await askToSubscribe(backend, {
    email: " Ana@Example.TEST ",
    timezone: "Asia/Kolkata",
    briefingHour: 17,
  });
  expect(await (await open(backend, link)).text()).toContain(`daily briefing to ${ANA}`);
  expect(await sendToday(backend)).toEqual([]);

  expect(await (await confirm(backend, link)).text()).toContain("You are subscribed");
  await askToSubscribe(backend, { briefingHour: 13 });
  backend.advance(HOUR_MS);
  expect(await sendToday(backend)).toEqual([]);
  backend.setTime("2027-01-08T11:30:00Z");
  expect(await sendToday(backend)).toMatchObject([{ to: ANA }]);
});

test("an expired or altered confirmation link subscribes nobody", async () => {
  const backend = startBackend();
  const link = await askToSubscribe(backend);
  expect((await confirm(backend, link.slice(0, -1))).status).toBe(404);
  backend.advance(2 * DAY_MS);
  expect((await confirm(backend, link)).status).toBe(404);
  expect(await sendToday(backend)).toEqual([]);
});

test("confirmation mails are limited per address and per caller; a failed one is not counted", async () => {
  const backend = startBackend();
  const ask = (email, caller) => backend.call("subscribeNewsletter", { email }, undefined, caller);
  const tooMany = { code: "resource-exhausted" };
  vi.spyOn(backend.ctx.mail, "send").mockRejectedValueOnce(new Error("No route"));
  await expect(ask(ANA)).rejects.toMatchObject({ code: "unavailable" });
  for (const host of range(3)) await ask(ANA, `198.51.100.${host}`);
  await expect(ask(ANA.toUpperCase(), "198.51.100.9")).rejects.toMatchObject(tooMany);
  for (const number of range(30)) await ask(`reader${number}@example.test`, "203.0.113.1");
  await expect(ask("more@example.test", "203.0.113.1")).rejects.toMatchObject(tooMany);
  expect(backend.mails).toHaveLength(33);
});

test("free readers get two items, a count and the day's blog posts; paying ones get all", async () => {
  const backend = startBackend();
  const paying = await addReader(backend, "premium");
  await addReader(backend, "free");
  await addReader(backend, "premium", { planExpiresAt: NOW });
  await addReader(backend, "premium", { newsletterOptIn: false });
  await confirm(backend, await askToSubscribe(backend));
  await addArticle(backend, { title: "Inside a wiper", isBlog: true });
  await addArticle(backend, {
    title: "Last week in botnets",
    isBlog: true,
    publishedAt: "2027-01-05",
  });
  await addArticle(backend, { title: "Paid news of Acme" });

  const mails = await sendToday(backend);
  expect(mails).toHaveLength(4);
  for (const { to, text, html } of mails) {
    for (const part of [text, html]) {
      expect(part.match(/The text of item/g)).toHaveLength(to === paying.email ? 6 : 2);
      expect(part.includes("4 more items")).toBe(to !== paying.email);
      expect(/Headline 3|article-3/.test(part)).toBe(to === paying.email);
      expect(part).toContain("Inside a wiper");
      expect(part).not.toMatch(/botnets|Paid news/);
    }
  }
});

test("nothing is mailed while the edition is unpublished", async () => {
  const backend = startBackend();
  await addReader(backend, "premium");
  await addEdition(backend, { date: "2027-01-07", status: "draft" });
  await runToEnd(backend, "newsletter");
  expect(backend.mails).toEqual([]);
});

test.each(["an account", "a signed-out reader"])(
  "a GET does not unsubscribe %s, but one click does",
  async (who) => {
    const backend = startBackend();
    if (who === "an account")
      await addReader(backend, "free", { email: ANA, newsletterOptIn: false });
    const confirmation = await askToSubscribe(backend);
    await confirm(backend, confirmation);
    const [{ headers, text, html }] = await sendToday(backend);
    const link = linkIn(headers["List-Unsubscribe"]);
    expect(headers["List-Unsubscribe-Post"]).toBe("List-Unsubscribe=One-Click");
    expect([linkIn(text), linkIn(html)]).toEqual([link, link]);

    for (const method of ["GET", "HEAD"])
      expect((await open(backend, link, { method })).status).toBe(200);
    expect((await open(backend, link.slice(0, -1), ONE_CLICK)).status).toBe(404);
    expect(await sendTomorrow(backend)).toHaveLength(1);

    expect((await open(backend, link, ONE_CLICK)).status).toBe(200);
    expect((await open(backend, link, ONE_CLICK)).status).toBe(200);
    expect((await confirm(backend, confirmation)).status).toBe(404);
    expect(await sendTomorrow(backend)).toEqual([]);
    await backend.call("requestPasscode", { email: ANA });
    expect(backend.mails).toMatchObject([
      { to: ANA, subject: expect.stringContaining("sign-in code") },
    ]);
  },
);

test("a subscriber who signs up finds the toggle on, and it ends the mail", async () => {
  const backend = startBackend();
  await confirm(backend, await askToSubscribe(backend));
  const user = await ensureUser(backend.ctx, ANA, { briefingHour: 12 });
  expect(user.newsletterOptIn).toBe(true);
  expect(await sendToday(backend)).toHaveLength(1);
  await changeUser(backend, user, { newsletterOptIn: false });
  expect(await sendTomorrow(backend)).toEqual([]);
});

test("sending resumes after a failure, and runs at once or again mail nobody twice", async () => {
  const backend = startBackend();
  const emails = range(READERS_PER_TASK + 5).map((number) => `reader${number}@example.test`);
  await Promise.all(
    emails.map((email) => subscribe(backend.ctx, { email, timezone: "UTC", briefingHour: 12 })),
  );
  vi.spyOn(backend.ctx.mail, "send").mockRejectedValueOnce(new Error("Try later"));
  await expect(sendToday(backend)).rejects.toThrow();
  expect(backend.mails).toHaveLength(READERS_PER_TASK - 1);

  await backend.runJob("newsletter");
  await backend.runJob("newsletter");
  await Promise.all([backend.runTasks(), backend.runTasks(), backend.runTasks()]);
  expect(backend.mails.map(({ to }) => to).sort()).toEqual(emails.sort());
});

test("a mail whose sender died is sent again under the same Message-ID", async () => {
  const backend = startBackend();
  await addReader(backend, "free");
  const cutOff = await new Promise((resolve) => {
    vi.spyOn(backend.ctx.mail, "send").mockImplementationOnce(
      (mail) => (resolve(mail), new Promise(noop)),
    );
    void sendToday(backend);
  });
  expect(await sendToday(backend)).toEqual([]);
  backend.advance(15 * MINUTE_MS);
  expect(await sendToday(backend)).toMatchObject([{ messageId: cutOff.messageId }]);
  expect((await sendTomorrow(backend))[0].messageId).not.toBe(cutOff.messageId);
});

test("erasing a subscription leaves no trace of the address", async () => {
  const backend = startBackend();
  await confirm(backend, await askToSubscribe(backend));
  await sendToday(backend);
  await eraseSubscription(backend.ctx, { email: ANA });
  expect(await documentsHolding(backend, ANA)).toEqual([]);
});
