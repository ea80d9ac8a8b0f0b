import { jobRecords } from "@dawnwatch/functions/platform/jobs";
import { addMs, HOUR_MS } from "@dawnwatch/shared/time";
import { describe, expect, test, vi } from "vitest";
import { NOW, startBackend } from "../support/backend";
import { addCve } from "../support/cves";
import { signIn } from "../support/sign-in";
import { startLocalServer } from "../support/local-server";

const EMAIL = "ana@example.com";

async function startAdmin(options) {
  const backend = startBackend(options);
  const operator = await backend.addUser("premium", { role: "operator" });
  async function sendRequest(route, json, init) {
    const [method, path] = route.split(" ");
    const response = await backend.request("admin", path, {
      method,
      json,
      user: operator,
      ...init,
    });
    return { status: response.status, body: await response.json() };
  }
  return { backend, operator, sendRequest };
}

async function listDocumentedRoutes(sendRequest) {
  const { body } = await sendRequest("GET /openapi.json");
  return Object.entries(body.paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
}

test("the OpenAPI document describes the routes and their schemas", async () => {
  const { sendRequest } = await startAdmin();
  expect(await listDocumentedRoutes(sendRequest)).toEqual(
    expect.arrayContaining([
      ...["GET /sources", "POST /sources", "PATCH /sources/{id}", "DELETE /sources/{id}"],
      ...["POST /sources/{id}/poll", "POST /jobs/{name}", "POST /classify"],
      ...["POST /articles", "PATCH /articles/{id}", "DELETE /articles/{id}"],
      ...["POST /cves", "PATCH /cves/{id}", "GET /briefings/{date}", "GET /reports/{month}"],
      ...["PUT /plans", "GET /settings", "PATCH /settings"],
    ]),
  );
  const { paths } = (await sendRequest("GET /openapi.json")).body;
  expect(paths["/plans"].put.requestBody.content["application/json"].schema).toMatchObject({
    required: ["email", "plan"],
    properties: { plan: { enum: ["free", "premium", "professional"] } },
  });
});

test("every route answers 403 to a non-operator and 401 with no session", async () => {
  const { backend, sendRequest } = await startAdmin();
  const reader = await backend.addUser("professional");
  for (const route of ["GET /openapi.json", ...(await listDocumentedRoutes(sendRequest))]) {
    expect((await sendRequest(route, undefined, { user: reader })).status, route).toBe(403);
    expect((await sendRequest(route, undefined, { user: undefined })).status, route).toBe(401);
  }
  expect((await sendRequest("GET /audit")).body.items).toEqual([]);
});

const encodeGrant = (fields) => JSON.stringify({ email: EMAIL, plan: "premium", ...fields });

test.each([
  ["PATCH /settings", 400, "<=1", '{"epssThreshold": 10}', "epssThreshold"],
  ["PATCH /settings", 400, "Unrecognized key", '{"publishHour": 5}', "publishHour"],
  ["PATCH /settings", 400, "position 21", '{"publishHourUtc": 5,}'],
  ["PATCH /settings", 400, "UTF-8", Buffer.from('{"é": 1}', "latin1")],
  ["PATCH /settings", 400, "32 levels", "[".repeat(100_000) + "]".repeat(100_000)],
  ["POST /classify", 400, "50000 items", JSON.stringify({ items: Array(50_001).fill({}) })],
  ["PATCH /settings", 413, "1 MB", " ".repeat(1_000_001)],
  ["PUT /plans", 400, "valid email", encodeGrant({ email: "ana" }), "email"],
  ["PUT /plans", 400, "professional", encodeGrant({ plan: "gold" }), "plan"],
  ["PUT /plans", 400, "YYYY-MM-DD", encodeGrant({ expiresAt: "01/02/2028" }), "expiresAt"],
  ["PUT /plans", 400, "zone", encodeGrant({ expiresAt: "2028-02-01T00:00:00" }), "expiresAt"],
  ["GET /audit?cursor=x", 400, "cursor", undefined, "cursor"],
  ["POST /jobs/kevv", 404, "kev, ", undefined, "name"],
  ["DELETE /settings", 404, "openapi.json"],
])("an invalid %s gets a %i that mentions %j", async (route, status, cause, body, field) => {
  const { sendRequest } = await startAdmin();
  expect(await sendRequest(route, undefined, { body })).toEqual({
    status,
    body: { error: { message: expect.stringContaining(cause), field } },
  });
});

test("a request with one invalid field changes no other", async () => {
  const { sendRequest } = await startAdmin();
  await sendRequest("PATCH /settings", { publishHourUtc: 5, epssThreshold: 10 });
  expect((await sendRequest("GET /settings")).body.publishHourUtc).toBe(4);
});

describe("PUT /plans", () => {
  test.each([
    ["2027-12-31", "2027-12-31T23:59:59.999Z"],
    ["9999-12-31", "9999-12-31T23:59:59.999Z"],
    ["2027-06-01T09:00:00+02:00", "2027-06-01T07:00:00.000Z"],
    [null, null],
  ])("grants a plan until %s to someone who has yet to sign in", async (expiresAt, expiry) => {
    const { backend, sendRequest } = await startAdmin();
    await sendRequest("PUT /plans", {
      email: " Ana@Example.com ",
      plan: "professional",
      expiresAt,
    });
    await backend.runJob("plans");
    expect(await signIn(backend, EMAIL)).toMatchObject({
      plan: "professional",
      planExpiresAt: expiry,
    });
  });

  test("accepts a plan name in any case", async () => {
    const { sendRequest } = await startAdmin();
    const { body } = await sendRequest("PUT /plans", { email: EMAIL, plan: " Premium" });
    expect(body.plan).toBe("premium");
  });

  test("cannot set a role", async () => {
    const { sendRequest } = await startAdmin();
    const reply = await sendRequest("PUT /plans", { email: EMAIL, plan: "free", role: "operator" });
    expect(reply.status).toBe(400);
  });
});

test("a new EPSS threshold retags stored CVEs and leaves other settings alone", async () => {
  const { backend, operator, sendRequest } = await startAdmin();
  await addCve(backend, { id: "CVE-2027-90001", epss: 0.42 });
  const isTagged = async () =>
    (await backend.call("listCves", {}, operator)).items[0].likelyExploited;
  expect(await isTagged()).toBe(true);
  await sendRequest("PATCH /settings", { publishHourUtc: 6 });
  expect((await sendRequest("PATCH /settings", { epssThreshold: 0.5 })).body).toMatchObject({
    epssThreshold: 0.5,
    publishHourUtc: 6,
  });
  await backend.runTasks();
  expect(await isTagged()).toBe(false);
});

describe("jobs", () => {
  const getJobHealth = async (sendRequest, job) =>
    (await sendRequest("GET /jobs")).body.items.find(({ name }) => name === job);

  test("one runs on request, and turns stale when its runs stop", async () => {
    const { backend, sendRequest } = await startAdmin();
    expect((await sendRequest("POST /jobs/deletions")).body).toEqual({
      status: "done",
      counts: { finished: 0 },
    });
    expect(await getJobHealth(sendRequest, "deletions")).toMatchObject({
      lastSuccessAt: NOW,
      stale: false,
    });
    backend.advance(HOUR_MS);
    expect(await getJobHealth(sendRequest, "deletions")).toMatchObject({ stale: true });
  });

  test("a failure is in the reply and in the job's health", async () => {
    const kevUrl = await startLocalServer((_, response) => response.writeHead(403).end());
    const { sendRequest } = await startAdmin({ providers: { kevUrl } });
    const cause = expect.stringContaining("403");
    expect(await sendRequest("POST /jobs/kev")).toEqual({
      status: 503,
      body: { error: { message: cause } },
    });
    expect(await getJobHealth(sendRequest, "kev")).toMatchObject({
      lastError: cause,
      errorCount: 1,
    });
  });

  test("a request waits for the run in progress, then does its own", async () => {
    const { backend, sendRequest } = await startAdmin();
    const record = jobRecords(backend.ctx).doc("deletions");
    await record.set({ lease: { holder: "schedule", until: addMs(NOW, HOUR_MS).toISOString() } });
    const reply = sendRequest("POST /jobs/deletions");
    await vi.waitFor(
      async () =>
        expect((await sendRequest("GET /audit")).body.items).toMatchObject([{ status: null }]),
      20_000,
    );
    expect(await getJobHealth(sendRequest, "deletions")).toMatchObject({
      running: true,
      lastSuccessAt: null,
    });
    await record.update({ lease: null });
    expect((await reply).body.status).toBe("done");
  });
});

test("the audit log says who changed what and how it went, newest first", async () => {
  const { backend, operator, sendRequest } = await startAdmin();
  await sendRequest("PUT /plans", { email: EMAIL, plan: "premium" });
  await sendRequest("GET /settings");
  backend.advance(1000);
  await sendRequest("POST /jobs/unknown");
  expect((await sendRequest("GET /audit")).body.items).toMatchObject([
    { request: "POST /jobs/unknown", status: 404 },
    {
      at: NOW,
      operatorEmail: operator.email,
      request: "PUT /plans",
      body: '{"email":"a…@example.com","plan":"premium"}',
      status: 200,
    },
  ]);
});
