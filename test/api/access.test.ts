import { draftReport } from "@dawnwatch/functions/reports/draft-report";
import { CALL_NAMES } from "@dawnwatch/shared/contract";
import { expect, test } from "vitest";
import { addArticle } from "../support/articles";
import { NOW, startBackend } from "../support/backend";
import { addCve } from "../support/cves";
import { addEdition } from "../support/editions";

/** A word found only in content that must be paid for. */
const PAID = "zebrafish";
const CVE_ID = "CVE-2027-90001";
const UNKNOWN = { id: "unknown" };
const NO_ANSWER = { challengeId: "unknown", code: "000000", response: {}, name: "Phone" };

/**
 * Who may use each callable, and the inputs to try. It repeats the product's rules on purpose, so
 * that a slip in the contract fails here. The calls are made in this order.
 */
const callsOn = ({ blogId = "", paidId = "" }) => ({
  getBriefing: ["anyone", {}, { date: "2027-01-07" }],
  listBriefings: ["anyone", {}],
  listArticles: ["anyone", {}, { filters: { categories: ["ransomware"] } }],
  getArticle: ["anyone", { id: blogId }, { id: paidId }],
  search: [
    "anyone",
    { query: "norvane", scope: "articles" },
    { query: PAID, scope: "articles" },
    { query: "norvane", scope: "cves" },
    { query: CVE_ID, scope: "cves" },
  ],
  syncContent: ["anyone", {}, { since: "2027-01-06T00:00:00.000Z" }],
  requestPasscode: ["anyone", { email: "ana@example.com" }],
  verifyPasscode: ["anyone", NO_ANSWER],
  beginPasskeySignIn: ["anyone", {}],
  finishPasskeySignIn: ["anyone", NO_ANSWER],
  subscribeNewsletter: ["anyone", { email: "ana@example.com" }],
  unregisterDevice: ["anyone", { token: "device" }],
  listCves: ["premium", {}],
  listNewlyExploited: ["premium", {}],
  getCve: ["premium", { id: CVE_ID }],
  getIndicators: ["premium", {}],
  createAlert: ["premium", { type: "company", value: "Norvane", push: true }],
  listAlerts: ["premium", {}],
  updateAlert: ["premium", UNKNOWN],
  deleteAlert: ["premium", UNKNOWN],
  listAlertMatches: ["premium", { alertId: "unknown" }],
  listForYou: ["premium", {}],
  suggestCompanies: ["premium", { prefix: "no" }],
  listReports: ["professional", {}],
  getReport: ["professional", { month: "2026-12" }],
  getAccount: ["signed in", {}],
  syncPurchase: ["signed in", { receipt: "unknown" }],
  registerDevice: ["signed in", { token: "device", platform: "ios" }],
  beginPasskeyRegistration: ["signed in", {}],
  finishPasskeyRegistration: ["signed in", NO_ANSWER],
  deletePasskey: ["signed in", UNKNOWN],
  deleteAccount: ["signed in", {}],
});

const IN = "let in";
const FREE = { anyone: IN, "signed in": IN, premium: 403, professional: 403 };

async function deletedUser(backend) {
  const user = await backend.addUser("professional");
  await backend.call("deleteAccount", {}, user);
  return user;
}

const CALLERS = [
  [
    "signed-out",
    () => undefined,
    { anyone: IN, "signed in": 401, premium: 401, professional: 401 },
  ],
  ["deleted", deletedUser, { anyone: 401, "signed in": 401, premium: 401, professional: 401 }],
  ["free", ({ addUser }) => addUser("free"), FREE],
  ["expired", ({ addUser }) => addUser("professional", { planExpiresAt: NOW }), FREE],
  ["Premium", ({ addUser }) => addUser("premium"), { ...FREE, premium: IN }],
  [
    "Professional",
    ({ addUser }) => addUser("professional"),
    { ...FREE, premium: IN, professional: IN },
  ],
];

/** Paid text wherever free content could draw it in: the same story, a cited CVE, locked items. */
async function addContent(backend) {
  await addCve(backend, {
    id: CVE_ID,
    vendor: "Norvane",
    product: PAID,
    description: PAID,
    kev: true,
  });
  const news = { summary: `The ${PAID} gang struck.`, category: "ransomware", cveIds: [CVE_ID] };
  const paid = await addArticle(backend, { ...news, title: `Norvane hit by ${PAID} ransomware` });
  const blog = await addArticle(backend, {
    ...news,
    title: "Lessons from the Norvane attack",
    summary: "What defenders can learn.",
    sourceName: "Harbour Labs",
    isBlog: true,
    storyId: paid.storyId,
  });
  const locked = { headline: PAID, text: PAID, takeaway: PAID };
  await addEdition(backend, { date: "2027-01-07", items: [{}, {}, locked, locked, locked] });
  await backend.runJob("indicators");
  await draftReport(backend.ctx, "2026-12");
  return { blogId: blog.id, paidId: paid.id };
}

/** A refusal for any other cause, such as an unknown id, comes from past the door. */
function verdictOf(error) {
  const status = error.httpErrorCode?.status;
  if (!status) throw error;
  return status === 401 || status === 403 ? status : IN;
}

test("the table holds every callable of the contract", () => {
  expect(Object.keys(callsOn({})).sort()).toEqual(CALL_NAMES.toSorted());
});

test.each(CALLERS)("every callable gives %s callers their due and no more", async (_, add, due) => {
  const backend = startBackend();
  const calls = callsOn(await addContent(backend));
  const user = await add(backend);
  const holdingPaidText = new Set();

  for (const [name, [audience, ...inputs]] of Object.entries(calls)) {
    for (const input of inputs) {
      const [verdict, reply] = await backend.call(name, input, user).then(
        (output) => [IN, output],
        (error) => [verdictOf(error), error.toJSON()],
      );
      // Later inputs ask a free callable for paid things, which it may refuse or leave out.
      if (input === inputs[0]) expect.soft(verdict, name).toBe(due[audience]);
      if (JSON.stringify(reply).toLowerCase().includes(PAID)) holdingPaidText.add(name);
    }
  }

  const readingCalls = ["getBriefing", "listArticles", "getArticle", "search", "syncContent"];
  expect([...holdingPaidText]).toEqual(
    due.premium === IN ? expect.arrayContaining(readingCalls) : [],
  );
});
