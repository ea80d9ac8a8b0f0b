import { randomUUID } from "node:crypto";
import { CALL_NAMES, contract } from "@dawnwatch/shared/contract";
import { unzipSync } from "fflate";
import { beforeAll, expect, test } from "vitest";
import { functionsUrl, originOf } from "../../dev/addresses";
import { bearer, call, postCall, signIn } from "../../dev/stack/client";

// Over real HTTP, on the dev stack that `npm test -- emulators` starts.

const tokens = {};
beforeAll(async () => {
  for (const name of ["free", "premium", "professional", "operator"])
    tokens[name] = await signIn(`${name}@example.test`);
});

function admin(method, path, idToken, body) {
  const headers = { "content-type": "application/json", ...bearer(idToken) };
  return fetch(`${functionsUrl()}/admin${path}`, { method, headers, body: JSON.stringify(body) });
}

async function newPremiumReader() {
  const email = `${randomUUID()}@example.test`;
  const idToken = await signIn(email);
  const grant = await admin("PUT", "/plans", tokens.operator, {
    email,
    plan: "premium",
    expiresAt: null,
  });
  expect(grant.status).toBe(200);
  return idToken;
}

test("every callable answers under its own name, with 401 if it needs a session", async () => {
  for (const name of CALL_NAMES) {
    const { status } = await postCall(name, {});
    expect(contract[name].needsSession ? [401] : [200, 400], name).toContain(status);
  }
});

test("a reader who signs in with the code from the inbox gets their plan's briefing", async () => {
  const preview = await call("getBriefing", {}, tokens.free);
  const whole = await call("getBriefing", {}, tokens.premium);

  expect(preview.items).toHaveLength(2);
  expect(whole.items).toHaveLength(2 + preview.lockedCount);
  expect(whole).toMatchObject({ lockedCount: 0, preparing: false });
});

test("a plan refusal is a 403 that names the plan", async () => {
  const reply = await postCall("listCves", {}, tokens.free);

  expect(reply.status).toBe(403);
  expect((await reply.json()).error.details.leastPlan).toBe("premium");
});

test("the eleventh alert is a 409", async () => {
  const idToken = await newPremiumReader();
  const alert = (number) => ({ type: "term", value: `term ${number}`, push: false });
  for (let number = 1; number <= 10; number++) await call("createAlert", alert(number), idToken);

  const reply = await postCall("createAlert", alert(11), idToken);

  expect(reply.status).toBe(409);
  expect((await reply.json()).error.message).toBe("Limit reached");
});

test("the admin API lets only an operator in", async () => {
  expect((await admin("GET", "/sources")).status).toBe(401);
  expect((await admin("GET", "/sources", tokens.professional)).status).toBe(403);
  expect((await admin("GET", "/sources", tokens.operator)).status).toBe(200);
});

test("an operator's article reaches a follower's device through the task runner", async () => {
  const idToken = await newPremiumReader();
  const token = randomUUID();
  const company = `Firm${token.slice(0, 8)}`;
  await call("registerDevice", { token, platform: "ios" }, idToken);
  await call("createAlert", { type: "company", value: company, push: true }, idToken);

  const reply = await admin("POST", "/articles", tokens.operator, {
    title: `${company} discloses a data breach`,
    summary: "Customer records were stolen.",
    sourceName: "Test Wire",
    sourceUrl: `https://wire.example/${token}`,
  });
  const { id } = await reply.json();

  const pushes = async () => (await fetch(`${originOf("inbox")}/push?token=${token}`)).json();
  await expect.poll(pushes, { timeout: 30_000 }).toMatchObject([{ token, url: `/article/${id}` }]);
});

test("a report's files download whole, for Professional alone", async () => {
  const [report] = (await call("listReports", {}, tokens.professional)).items;
  const download = (url, idToken) => fetch(url, { headers: bearer(idToken) });

  const pdf = await (await download(report.pdfUrl, tokens.professional)).text();
  const pptx = await (await download(report.pptxUrl, tokens.professional)).arrayBuffer();

  expect(pdf).toMatch(/^%PDF-.*%%EOF\s*$/s);
  expect(unzipSync(new Uint8Array(pptx))).toHaveProperty(["ppt/presentation.xml"]);
  expect((await download(report.pdfUrl, tokens.premium)).status).toBe(403);
  expect((await download(report.pdfUrl)).status).toBe(401);
});

test("concurrent calls to different functions each reach their own function", async () => {
  // Without a session or input, getAccount answers 401 and search 400.
  const names = Array.from({ length: 400 }, (_, index) => (index % 2 ? "getAccount" : "search"));

  const responses = await Promise.all(names.map((name) => postCall(name, {})));

  const expectedStatuses = names.map((name) => (name === "getAccount" ? 401 : 400));
  expect(responses.map((response) => response.status)).toEqual(expectedStatuses);
});
