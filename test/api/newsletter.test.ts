import { ensureUser } from "@dawnwatch/functions/accounts/ensure-user";
import { USERS_PER_TASK } from "@dawnwatch/functions/alerts/queues";
import { subscribe } from "@dawnwatch/functions/newsletter/subscribe";
import { DAY_MS, MINUTE_MS, utcDay } from "@dawnwatch/shared/time";
import { range } from "es-toolkit";
import { describe, expect, test, vi } from "vitest";
import { addArticle } from "../support/articles";
import { NOW, startBackend } from "../support/backend";
import { addEdition } from "../support/editions";
import { runJobAndTasks, updateUser } from "../support/followers";
import { documentsHolding } from "../support/stored-text";

const EMAIL = "reader@example.test";
const JOB_INTERVAL_MS = 15 * MINUTE_MS;

const extractPath = (text) => /\/newsletter(\/[\w/]+)/.exec(text)[1];
const getPath = (backend, path) => backend.request("newsletter", path);
const postPath = (backend, path, body) =>
  backend.request("newsletter", path, { method: "POST", body });

function addAccountSubscriber(backend, { plan = "free", ...fields } = {}) {
  return backend.addUser(plan, {
    email: EMAIL,
    newsletterOptIn: true,
    briefingHour: 12,
    ...fields,
  });
}

/** Returns the path of the confirmation link. */
async function requestSubscription(backend, fields) {
  await backend.call("subscribeNewsletter", { email: EMAIL, briefingHour: 12, ...fields });
  return extractPath(backend.mails.pop().text);
}

async function addSignedOutSubscriber(backend, fields) {
  await postPath(backend, await requestSubscription(backend, fields));
}

/** Advances the clock, publishes that day's edition, runs the job and returns the mails sent. */
async function sendNewsletter(backend, { afterMs = 0 } = {}) {
  backend.advance(afterMs);
  await addEdition(backend, { date: utcDay(backend.ctx.contentNow()) });
  await runJobAndTasks(backend, "newsletter");
  return backend.mails.splice(0);
}

describe("subscribing while signed out", () => {
  test("a confirmed address is mailed at its local hour", async () => {
    const backend = startBackend({ now: "2027-01-07T11:15:00Z" });
    await addSignedOutSubscriber(backend, {
      email: " Reader@Example.TEST ",
      timezone: "Asia/Kolkata",
      briefingHour: 17,
    });
    expect(await sendNewsletter(backend)).toEqual([]);
    expect(await sendNewsletter(backend, { afterMs: JOB_INTERVAL_MS })).toMatchObject([
      { to: EMAIL },
    ]);
  });

  test("a GET of the confirmation link only shows a form", async () => {
    const backend = startBackend();
    const response = await getPath(backend, await requestSubscription(backend));
    expect(await response.text()).toContain('<form method="post">');
    expect(await sendNewsletter(backend)).toEqual([]);
  });

  test("an unconfirmed request does not change an existing subscription", async () => {
    const backend = startBackend();
    await addSignedOutSubscriber(backend);
    await requestSubscription(backend, { briefingHour: 3 });
    expect(await sendNewsletter(backend)).toHaveLength(1);
  });

  test("an altered confirmation link is refused", async () => {
    const backend = startBackend();
    const path = await requestSubscription(backend);
    expect((await postPath(backend, path.slice(0, -1))).status).toBe(404);
  });

  test("a confirmation link expires after 48 hours", async () => {
    const backend = startBackend();
    const path = await requestSubscription(backend);
    backend.advance(2 * DAY_MS);
    expect((await postPath(backend, path)).status).toBe(404);
  });

  test("confirming an account's address turns its toggle on", async () => {
    const backend = startBackend();
    const user = await addAccountSubscriber(backend, { newsletterOptIn: false });
    await addSignedOutSubscriber(backend);
    expect((await backend.call("getAccount", {}, user)).newsletterOptIn).toBe(true);
  });

  test("after sign-up, the account's toggle controls the subscription", async () => {
    const backend = startBackend();
    await addSignedOutSubscriber(backend);
    const user = await ensureUser(backend.ctx, EMAIL, { briefingHour: 12 });
    expect(user.newsletterOptIn).toBe(true);
    await updateUser(backend, user, { newsletterOptIn: false });
    expect(await sendNewsletter(backend)).toEqual([]);
  });
});

describe("confirmation rate limits", () => {
  const RATE_LIMITED = { code: "resource-exhausted" };
  const subscribeFrom = (backend, callerAddress, email) =>
    backend.call("subscribeNewsletter", { email }, undefined, callerAddress);

  test("an address gets three mails a day, from any callers", async () => {
    const backend = startBackend();
    for (const index of range(3)) await subscribeFrom(backend, `198.51.100.${index}`, EMAIL);
    await expect(subscribeFrom(backend, "198.51.100.9", EMAIL.toUpperCase())).rejects.toMatchObject(
      RATE_LIMITED,
    );
    expect(backend.mails).toHaveLength(3);
  });

  test("a caller can request 30 mails an hour, to any addresses", async () => {
    const backend = startBackend();
    for (const index of range(30))
      await subscribeFrom(backend, "203.0.113.1", `reader${index}@example.test`);
    await expect(subscribeFrom(backend, "203.0.113.1", EMAIL)).rejects.toMatchObject(RATE_LIMITED);
    expect(backend.mails).toHaveLength(30);
  });

  test("a failed mail does not count against its address", async () => {
    const backend = startBackend();
    vi.spyOn(backend.ctx.mail, "send").mockRejectedValueOnce(new Error("Connection refused"));
    await expect(requestSubscription(backend)).rejects.toMatchObject({ code: "unavailable" });
    for (const index of range(3)) await subscribeFrom(backend, `198.51.100.${index}`, EMAIL);
    expect(backend.mails).toHaveLength(3);
  });
});

describe("content", () => {
  test.each([
    ["a signed-out subscriber", addSignedOutSubscriber],
    ["a free account", addAccountSubscriber],
    [
      "an expired plan",
      (backend) => addAccountSubscriber(backend, { plan: "premium", planExpiresAt: NOW }),
    ],
  ])("%s gets two items and a count", async (_, addSubscriber) => {
    const backend = startBackend();
    await addSubscriber(backend);
    const [{ text, html }] = await sendNewsletter(backend);
    for (const part of [text, html]) {
      expect(part.match(/Headline \d/g)).toEqual(["Headline 1", "Headline 2"]);
      expect(part).not.toMatch(/item 3|article-3/);
      expect(part).toContain("4 more items");
    }
  });

  test("a paid plan gets every item", async () => {
    const backend = startBackend();
    await addAccountSubscriber(backend, { plan: "premium" });
    const [{ text, html }] = await sendNewsletter(backend);
    for (const part of [text, html]) expect(part.match(/Headline \d/g)).toHaveLength(6);
  });

  test("the list of posts holds only the last day's blog articles", async () => {
    const backend = startBackend();
    await addAccountSubscriber(backend);
    await addArticle(backend, { title: "Inside a wiper", isBlog: true });
    await addArticle(backend, { title: "Older botnets", isBlog: true, publishedAt: "2027-01-05" });
    await addArticle(backend, { title: "Paid news of Acme" });
    const [{ text, html }] = await sendNewsletter(backend);
    for (const part of [text, html])
      expect(part.match(/Inside a wiper|Older botnets|Paid news/g)).toEqual(["Inside a wiper"]);
  });

  test("nothing is mailed while the edition is unpublished", async () => {
    const backend = startBackend();
    await addAccountSubscriber(backend);
    await addEdition(backend, { date: "2027-01-07", status: "draft" });
    await runJobAndTasks(backend, "newsletter");
    expect(backend.mails).toEqual([]);
  });
});

describe("unsubscribing", () => {
  const ONE_CLICK_BODY = new URLSearchParams("List-Unsubscribe=One-Click");

  async function receiveUnsubscribePath(backend) {
    const [{ headers }] = await sendNewsletter(backend);
    return extractPath(headers["List-Unsubscribe"]);
  }

  test("each mail has the RFC 8058 headers and the same link in both parts", async () => {
    const backend = startBackend();
    await addAccountSubscriber(backend);
    const [{ headers, text, html }] = await sendNewsletter(backend);
    expect(headers).toEqual({
      "List-Unsubscribe": `<https://functions.example.test/newsletter${extractPath(text)}>`,
      "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
    });
    expect(extractPath(html)).toBe(extractPath(text));
  });

  test("a GET changes nothing", async () => {
    const backend = startBackend();
    await addAccountSubscriber(backend);
    expect((await getPath(backend, await receiveUnsubscribePath(backend))).status).toBe(200);
    expect(await sendNewsletter(backend, { afterMs: DAY_MS })).toHaveLength(1);
  });

  test("a POST with an altered signature changes nothing", async () => {
    const backend = startBackend();
    await addAccountSubscriber(backend);
    const path = await receiveUnsubscribePath(backend);
    expect((await postPath(backend, path.slice(0, -1), ONE_CLICK_BODY)).status).toBe(404);
    expect(await sendNewsletter(backend, { afterMs: DAY_MS })).toHaveLength(1);
  });

  test.each([
    ["an account", addAccountSubscriber],
    ["a signed-out subscriber", addSignedOutSubscriber],
  ])("a repeatable one-click POST unsubscribes %s", async (_, addSubscriber) => {
    const backend = startBackend();
    await addSubscriber(backend);
    const path = await receiveUnsubscribePath(backend);
    expect((await postPath(backend, path, ONE_CLICK_BODY)).status).toBe(200);
    expect((await postPath(backend, path, ONE_CLICK_BODY)).status).toBe(200);
    expect(await sendNewsletter(backend, { afterMs: DAY_MS })).toEqual([]);
  });

  test("sign-in codes still arrive afterwards", async () => {
    const backend = startBackend();
    await addAccountSubscriber(backend);
    await postPath(backend, await receiveUnsubscribePath(backend), ONE_CLICK_BODY);
    await backend.call("requestPasscode", { email: EMAIL });
    expect(backend.mails).toMatchObject([
      { to: EMAIL, subject: expect.stringContaining("sign-in code") },
    ]);
  });

  test("an earlier confirmation link stops working", async () => {
    const backend = startBackend();
    const confirmationPath = await requestSubscription(backend);
    await postPath(backend, confirmationPath);
    await postPath(backend, await receiveUnsubscribePath(backend), ONE_CLICK_BODY);
    expect((await postPath(backend, confirmationPath)).status).toBe(404);
  });

  test("account deletion removes the address from every document", async () => {
    const backend = startBackend();
    const user = await addAccountSubscriber(backend);
    await requestSubscription(backend);
    await sendNewsletter(backend);
    await backend.call("deleteAccount", {}, user);
    expect(await documentsHolding(backend, EMAIL)).toEqual([]);
  });
});

describe("sending", () => {
  const getSortedRecipients = (mails) => mails.map(({ to }) => to).sort();

  async function addSubscribers({ ctx }, count) {
    const emails = range(count).map((index) => `reader${index}@example.test`);
    await Promise.all(
      emails.map((email) => subscribe(ctx, { email, timezone: "UTC", briefingHour: 12 })),
    );
    return emails.sort();
  }

  test("a list of several pages mails every address once", async () => {
    const backend = startBackend();
    const emails = await addSubscribers(backend, USERS_PER_TASK + 1);
    expect(getSortedRecipients(await sendNewsletter(backend))).toEqual(emails);
  });

  test("a second run mails nobody again", async () => {
    const backend = startBackend();
    await addSubscribers(backend, 3);
    expect(await sendNewsletter(backend)).toHaveLength(3);
    expect(await sendNewsletter(backend, { afterMs: JOB_INTERVAL_MS })).toEqual([]);
  });

  test("concurrent tasks mail nobody twice", async () => {
    const backend = startBackend();
    const emails = await addSubscribers(backend, 3);
    await addEdition(backend, { date: "2027-01-07" });
    await backend.runJob("newsletter");
    await backend.runJob("newsletter");
    await Promise.all([backend.runTasks(), backend.runTasks()]);
    expect(getSortedRecipients(backend.mails)).toEqual(emails);
  });

  test("a rejected mail fails neither the task nor the other mails", async () => {
    const backend = startBackend();
    await addSubscribers(backend, 8);
    vi.spyOn(backend.ctx.mail, "send").mockRejectedValueOnce(new Error("550 Unknown recipient"));
    expect(await sendNewsletter(backend)).toHaveLength(7);
  });

  test("the next run repeats only an interrupted mail, under the same Message-ID", async () => {
    const backend = startBackend();
    await addSubscribers(backend, 3);
    const send = vi.spyOn(backend.ctx.mail, "send").mockRejectedValueOnce(new Error("Timeout"));
    await sendNewsletter(backend);
    const [{ to, messageId }] = send.mock.calls[0];
    expect(await sendNewsletter(backend, { afterMs: JOB_INTERVAL_MS })).toMatchObject([
      { to, messageId },
    ]);
  });

  test("each edition has its own Message-ID", async () => {
    const backend = startBackend();
    await addSubscribers(backend, 1);
    const [first] = await sendNewsletter(backend);
    const [second] = await sendNewsletter(backend, { afterMs: DAY_MS });
    expect(second.messageId).not.toBe(first.messageId);
  });
});
