import { draftReport } from "@dawnwatch/functions/reports/draft-report";
import { expect, test } from "vitest";
import { startBackend } from "../support/backend";
import { addTwoMonths } from "../support/report-month";

async function start() {
  const backend = startBackend();
  const user = await backend.addUser("professional", { role: "operator" });
  return {
    ...backend,
    async send(method, path, json) {
      const response = await backend.request("admin", `/reports/${path}`, { method, json, user });
      return { code: response.status, ...(await response.json()) };
    },
    listed: async () => (await backend.call("listReports", {}, user)).items,
    fileStatus: async () => (await backend.request("reportFiles", "/2026-12.pdf", { user })).status,
  };
}

const advice = (...clauses) => ({
  recommendations: [
    {
      text: "Replace the old gateways",
      rationale: "They get no more fixes.",
      owner: "Head of IT",
      timeFrame: "By March",
      clauses: clauses.map(([framework, clause]) => ({ framework, clause })),
    },
  ],
});

test("the operator drafts, rewrites, publishes and withdraws, and no job undoes it", async () => {
  const backend = await start();
  const { send, listed, fileStatus } = backend;
  await addTwoMonths(backend);
  expect(await send("GET", "2026-12")).toMatchObject({ code: 404 });

  const { code, ...draft } = await send("POST", "2026-12/draft");
  expect(draft.status).toBe("draft");
  expect(await listed()).toEqual([]);
  expect(await fileStatus()).toBe(404);

  const edited = { ...draft, title: "A hard December" };
  expect(await send("PUT", "2026-12", edited)).toEqual({ code: 200, ...edited, rewritten: true });
  await send("PUT", "2026-12", { highlights: [" Patch the\n gateways. "] });
  await draftReport(backend.ctx, "2026-12");
  expect(await send("POST", "2026-12/draft")).toMatchObject({ code: 409 });

  await send("POST", "2026-12/publish");
  expect(await send("POST", "2026-12/draft", { discardRewrite: true })).toMatchObject({
    code: 409,
  });
  expect(await listed()).toMatchObject([
    { title: "A hard December", highlights: ["Patch the gateways."] },
  ]);
  expect(await fileStatus()).toBe(200);

  await send("POST", "2026-12/withdraw");
  await draftReport(backend.ctx, "2026-12");
  expect(await listed()).toEqual([]);
  expect(await fileStatus()).toBe(404);
  expect(await send("POST", "2026-12/draft", { discardRewrite: true })).toEqual({
    code: 200,
    ...draft,
  });
});

test("clauses are taken as people write them, and an unknown one is refused by name", async () => {
  const { send, listed, ctx } = await start();
  await draftReport(ctx, "2026-12");
  await send(
    "PUT",
    "2026-12",
    advice(
      ["ISO/IEC 27001:2022", "a.8.8"],
      ["nis 2", "Article 21 (2) (e)"],
      ["NIS2", "21(2)(E)"],
      ["dora", "Art.8(7)"],
    ),
  );
  const before = await listed();
  expect(before[0].recommendations[0].clause).toBe(
    "ISO 27001 A.8.8; NIS 2 Art. 21(2)(e); DORA Art. 8(7)",
  );

  for (const [framework, clause, name] of [
    ["ISO27001", "A.9.1", "ISO 27001 A.9.1"],
    ["ISO27001", "8.2", "ISO 27001 8.2"],
    ["NIS2", "Art. 12(2)", "NIS 2 Art. 12(2)"],
    ["DORA", "constructor", "DORA constructor"],
  ]) {
    expect(await send("PUT", "2026-12", advice(["DORA", "Art. 5"], [framework, clause]))).toEqual({
      code: 400,
      error: {
        field: "recommendations.0.clauses.1.clause",
        message: expect.stringContaining(`${name} is not on the clause list`),
      },
    });
  }
  expect(await listed()).toEqual(before);
});

test("other bad input is refused by its field and changes nothing", async () => {
  const { send } = await start();
  const draft = await send("POST", "2026-12/draft");
  const headline = {
    title: "A law",
    sourceName: "Wire",
    sourceUrl: "https://wire.example.test/",
    publishedAt: "2026-12-02",
  };

  for (const [field, method, path, json] of [
    ["month", "POST", "2027-02/draft"],
    ["month", "GET", "2026-13"],
    ["highlights", "PUT", "2026-12", { highlights: [] }],
    ["status", "PUT", "2026-12", { status: "published" }],
    ["figures", "PUT", "2026-12", { figures: { ...draft.figures, articleCount: 9 } }],
    ["recommendations.0.clauses.0.framework", "PUT", "2026-12", advice(["SOC2", "CC7.1"])],
    ["recommendations.0.clauses.0.framework", "PUT", "2026-12", advice(["N".repeat(50), "1"])],
    [
      "policy.0.sourceUrl",
      "PUT",
      "2026-12",
      { policy: [{ ...headline, sourceUrl: "javascript:void(0)" }] },
    ],
    ["policy.0.publishedAt", "PUT", "2026-12", { policy: [{ ...headline, publishedAt: "soon" }] }],
  ])
    expect(await send(method, path, json)).toMatchObject({ code: 400, error: { field } });
  expect((await send("PUT", "2026-12", { hilights: ["x"] })).error.message).toContain("hilights");
  expect(await send("GET", "2026-12")).toEqual(draft);
});
