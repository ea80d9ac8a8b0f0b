import { jobRecords } from "@dawnwatch/functions/platform/jobs";
import { addMs, HOUR_MS } from "@dawnwatch/shared/time";
import { describe, expect, test, vi } from "vitest";
import { NOW, startBackend } from "../support/backend";
import { addCve } from "../support/cves";
import { signIn } from "../support/sign-in";
import { startLocalServer } from "../support/local-server";

const ANA = "ana@example.com";

async function startAdmin(options) {
  const backend = startBackend(options);
  const operator = await backend.addUser("premium", { role: "operator" });
  async function send(line, json, init) {
    const [method, path] = line.split(" ");
    const response = await backend.request("admin", path, {
      method,
      json,
      user: operator,
      ...init,
    });
    return { status: response.status, body: await response.json() };
  }
  return { backend, operator, send };
}

async function documentedRoutes(send) {
  const { body } = await send("GET /openapi.json");
  return Object.entries(body.paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
}

test("the OpenAPI document describes the routes and their schemas", async () => {
  const { send } = await startAdmin();
  expect(await documentedRoutes(send)).toEqual(
    expect.arrayContaining([
      ...["GET /sources", "POST /sources", "PATCH /sources/{id}", "DELETE /sources/{id}"],
      ...["POST /sources/{id}/poll", "POST /jobs/{name}", "POST /classify"],
      ...["POST /articles", "PATCH /articles/{id}", "DELETE /articles/{id}"],
      ...["POST /cves", "PATCH /cves/{id}", "GET /briefings/{date}", "GET /reports/{month}"],
      ...["PUT /plans", "GET /settings", "PATCH /settings"],
    ]),
  );
  const { paths } = (await send("GET /openapi.json")).body;
  expect(paths["/plans"].put.requestBody.content["application/json"].schema).toMatchObject({
    required: ["email", "plan"],
    properties: { plan: { enum: ["free", "premium", "professional"] } },
  });
});

test("every route answers 403 to a non-operator and 401 with no session", async () => {
  const { backend, send } = await startAdmin();
  const reader = await backend.addUser("professional");
  for (const line of ["GET /openapi.json", ...(await documentedRoutes(send))]) {
    expect((await send(line, undefined, { user: reader })).status, line).toBe(403);
    expect((await send(line, undefined, { user: undefined })).status, line).toBe(401);
  }
  expect((await send("GET /audit")).body.items).toEqual([]);
});

test("a bad request changes nothing, and its error names the cause", async () => {
  const { send } = await startAdmin();
  const before = await send("GET /settings");
  const grant = (fields) => JSON.stringify({ email: ANA, plan: "premium", ...fields });
  for (const [line, body, status, cause, field] of [
    ["PATCH /settings", '{"publishHourUtc": 5, "epssThreshold": 10}', 400, "<=1", "epssThreshold"],
    ["PATCH /settings", '{"publishHour": 5}', 400, '"publishHour"'],
    ["PATCH /settings", '{"publishHourUtc": 5,}', 400, "position 21"],
    ["PATCH /settings", Buffer.from('{"é": 1}', "latin1"), 400, "UTF-8"],
    ["PATCH /settings", "[".repeat(100_000) + "]".repeat(100_000), 400, "32 levels"],
    ["POST /classify", JSON.stringify({ items: Array(50_001).fill({}) }), 400, "50000 items"],
    ["PATCH /settings", " ".repeat(1_000_001), 413, "1 MB"],
    ["PUT /plans", grant({ email: "ana" }), 400, "valid email", "email"],
    ["PUT /plans", grant({ expiresAt: "01/02/2028" }), 400, "YYYY-MM-DD", "expiresAt"],
    ["PUT /plans", grant({ expiresAt: "2028-02-01T00:00:00" }), 400, "zone", "expiresAt"],
    ["GET /audit?cursor=x", undefined, 400, "cursor", "cursor"],
    ["POST /jobs/kevv", undefined, 404, "kev, ", "name"],
    ["DELETE /settings", undefined, 404, "openapi.json"],
  ]) {
    expect(await send(line, undefined, { body })).toEqual({
      status,
      body: { error: { message: expect.stringContaining(cause), field } },
    });
  }
  expect(await send("GET /settings")).toEqual(before);
});

describe("PUT /plans", () => {
  test.each([
    ["2027-12-31", "2027-12-31T23:59:59.999Z"],
    ["9999-12-31", "9999-12-31T23:59:59.999Z"],
    ["2027-06-01T09:00:00+02:00", "2027-06-01T07:00:00.000Z"],
    [null, null],
  ])("grants a plan until %s to someone who has yet to sign in", async (expiresAt, expiry) => {
    const { backend, send } = await startAdmin();
    await send("PUT /plans", { email: " Ana@Example.com ", plan: "professional", expiresAt });
    await backend.runJob("plans");
    expect(await signIn(backend, ANA)).toMatchObject({
      plan: "professional",
      planExpiresAt: expiry,
    });
  });

  test("cannot set a role", async () => {
    const { send } = await startAdmin();
    const reply = await send("PUT /plans", { email: ANA, plan: "free", role: "operator" });
    expect(reply.status).toBe(400);
  });
});

test("a new EPSS threshold retags stored CVEs and leaves other settings alone", async () => {
  const { backend, operator, send } = await startAdmin();
  await addCve(backend, { id: "CVE-2027-90001", epss: 0.42 });
  const isTagged = async () =>
    (await backend.call("listCves", {}, operator)).items[0].likelyExploited;
  expect(await isTagged()).toBe(true);
  await send("PATCH /settings", { publishHourUtc: 6 });
  expect((await send("PATCH /settings", { epssThreshold: 0.5 })).body).toMatchObject({
    epssThreshold: 0.5,
    publishHourUtc: 6,
  });
  await backend.runTasks();
  expect(await isTagged()).toBe(false);
});

describe("jobs", () => {
  const healthOf = async (send, job) =>
    (await send("GET /jobs")).body.items.find(({ name }) => name === job);

  test("one runs on request, and turns stale when its runs stop", async () => {
    const { backend, send } = await startAdmin();
    expect((await send("POST /jobs/deletions")).body).toEqual({
      status: "done",
      counts: { finished: 0 },
    });
    expect(await healthOf(send, "deletions")).toMatchObject({ lastSuccessAt: NOW, stale: false });
    backend.advance(HOUR_MS);
    expect(await healthOf(send, "deletions")).toMatchObject({ stale: true });
  });

  test("a failure is in the reply and in the job's health", async () => {
    const kevUrl = await startLocalServer((_, response) => response.writeHead(403).end());
    const { send } = await startAdmin({ providers: { kevUrl } });
    const cause = expect.stringContaining("403");
    expect(await send("POST /jobs/kev")).toEqual({
      status: 503,
      body: { error: { message: cause } },
    });
    expect(await healthOf(send, "kev")).toMatchObject({ lastError: cause, errorCount: 1 });
  });

  test("a request waits for the run in progress, then does its own", async () => {
    const { backend, send } = await startAdmin();
    const record = jobRecords(backend.ctx).doc("deletions");
    await record.set({ lease: { holder: "schedule", until: addMs(NOW, HOUR_MS).toISOString() } });
    const reply = send("POST /jobs/deletions");
    await vi.waitFor(
      async () => expect((await send("GET /audit")).body.items).toMatchObject([{ status: null }]),
      20_000,
    );
    expect(await healthOf(send, "deletions")).toMatchObject({ running: true, lastSuccessAt: null });
    await record.update({ lease: null });
    expect((await reply).body.status).toBe("done");
  });
});

test("the audit log says who changed what and how it went, newest first", async () => {
  const { backend, operator, send } = await startAdmin();
  await send("PUT /plans", { email: ANA, plan: "premium" });
  await send("GET /settings");
  backend.advance(1000);
  await send("POST /jobs/unknown");
  expect((await send("GET /audit")).body.items).toMatchObject([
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
