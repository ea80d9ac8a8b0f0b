import { draftReport } from "@dawnwatch/functions/reports/draft-report";
import { describe, expect, test } from "vitest";
import { startBackend } from "../support/backend";
import { addStory } from "../support/report-month";

async function startAsOperator() {
  const backend = startBackend();
  const user = await backend.addUser("professional", { role: "operator" });
  return {
    ...backend,
    async sendRequest(method, path, json) {
      const response = await backend.request("admin", `/reports/${path}`, { method, json, user });
      return { status: response.status, body: await response.json() };
    },
    listPublished: async () => (await backend.call("listReports", {}, user)).items,
    getPdfStatus: async () =>
      (await backend.request("reportFiles", "/2026-12.pdf", { user })).status,
  };
}

async function startWithDraft() {
  const operator = await startAsOperator();
  const { body: draft } = await operator.sendRequest("POST", "2026-12/draft");
  return { ...operator, draft };
}

const createRewrite = (...clauses) => ({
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

describe("publishing", () => {
  test("a draft is hidden from readers", async () => {
    const { listPublished, getPdfStatus } = await startWithDraft();

    expect(await listPublished()).toEqual([]);
    expect(await getPdfStatus()).toBe(404);
  });

  test("publishing shows the rewritten text to readers", async () => {
    const { sendRequest, listPublished } = await startWithDraft();
    await sendRequest("PUT", "2026-12", { highlights: [" Patch the\n gateways. "] });

    await sendRequest("POST", "2026-12/publish");

    expect(await listPublished()).toMatchObject([{ highlights: ["Patch the gateways."] }]);
  });

  test("withdrawing hides the report and its files", async () => {
    const { sendRequest, listPublished, getPdfStatus } = await startWithDraft();
    await sendRequest("POST", "2026-12/publish");

    await sendRequest("POST", "2026-12/withdraw");

    expect(await listPublished()).toEqual([]);
    expect(await getPdfStatus()).toBe(404);
  });

  test("a month without a report cannot be published", async () => {
    const { sendRequest } = await startAsOperator();

    expect((await sendRequest("POST", "2026-12/publish")).status).toBe(404);
  });
});

describe("drafting", () => {
  test.each(["2027-02", "2026-13"])("the month %s is refused", async (month) => {
    const { sendRequest } = await startAsOperator();

    expect(await sendRequest("POST", `${month}/draft`)).toMatchObject({
      status: 400,
      body: { error: { field: "month" } },
    });
  });

  test("a published report is not replaced", async () => {
    const { sendRequest } = await startWithDraft();
    await sendRequest("POST", "2026-12/publish");

    expect((await sendRequest("POST", "2026-12/draft", { discardRewrite: true })).status).toBe(409);
  });

  test("a rewritten report is not replaced by default", async () => {
    const { sendRequest } = await startWithDraft();
    await sendRequest("PUT", "2026-12", { title: "A hard December" });

    expect((await sendRequest("POST", "2026-12/draft")).status).toBe(409);
  });

  test("discardRewrite replaces a rewritten report", async () => {
    const { sendRequest, draft } = await startWithDraft();
    await sendRequest("PUT", "2026-12", { title: "A hard December" });

    expect((await sendRequest("POST", "2026-12/draft", { discardRewrite: true })).body).toEqual(
      draft,
    );
  });

  test("automatic drafting does not overwrite a rewrite", async () => {
    const { sendRequest, ctx } = await startWithDraft();
    const rewritten = await sendRequest("PUT", "2026-12", { title: "A hard December" });

    await draftReport(ctx, "2026-12");

    expect(await sendRequest("GET", "2026-12")).toEqual(rewritten);
  });
});

describe("rewriting", () => {
  const BRIEF = {
    title: "Parliament adopts a law",
    text: "It takes effect in May.",
    sourceName: "Harbour Wire",
    sourceUrl: "https://news.example.test/law",
    publishedAt: "2026-12-02",
  };

  test("a whole draft can be edited and sent back", async () => {
    const operator = await startAsOperator();
    await addStory(operator, "2026-12-01", "Ostra left orders exposed", {
      category: "breach",
      incident: true,
    });
    const { body: draft } = await operator.sendRequest("POST", "2026-12/draft");
    const edited = { ...draft, title: "A hard December" };

    const { body } = await operator.sendRequest("PUT", "2026-12", edited);

    expect(body).toEqual({ ...edited, rewritten: true });
  });

  test("clause spellings are normalised", async () => {
    const { sendRequest } = await startWithDraft();
    const rewrite = createRewrite(
      ["ISO/IEC 27001:2022", "a.8.8"],
      ["nis 2", "Article 21 (2) (e)"],
      ["NIS2", "21(2)(E)"],
      ["dora", "Art.8(7)"],
    );

    const { body } = await sendRequest("PUT", "2026-12", rewrite);

    expect(body.recommendations[0].clauses).toEqual([
      { framework: "ISO27001", clause: "A.8.8" },
      { framework: "NIS2", clause: "Art. 21(2)(e)" },
      { framework: "DORA", clause: "Art. 8(7)" },
    ]);
  });

  test.each([
    ["ISO 27001 A.9.1", ["ISO27001", "A.9.1"]],
    ["ISO 27001 8.2", ["ISO27001", "8.2"]],
    ["NIS 2 Art. 12(2)", ["NIS2", "Art. 12(2)"]],
    ["DORA constructor", ["DORA", "constructor"]],
  ])("the unknown clause %s is refused by name", async (clauseName, clause) => {
    const { sendRequest } = await startWithDraft();

    const { status, body } = await sendRequest("PUT", "2026-12", createRewrite(clause));

    expect(status).toBe(400);
    expect(body.error.message).toContain(`${clauseName} is not on the clause list`);
  });

  test.each([
    ["highlights", { highlights: [] }],
    ["status", { status: "published" }],
    ["recommendations.0.clauses.0.framework", createRewrite(["SOC2", "CC7.1"])],
    ["policy.0.sourceUrl", { policy: [{ ...BRIEF, sourceUrl: "javascript:void(0)" }] }],
    ["policy.0.publishedAt", { policy: [{ ...BRIEF, publishedAt: "soon" }] }],
  ])("an invalid %s is refused and changes nothing", async (field, changes) => {
    const { sendRequest, draft } = await startWithDraft();

    const response = await sendRequest("PUT", "2026-12", changes);

    expect(response).toMatchObject({ status: 400, body: { error: { field } } });
    expect((await sendRequest("GET", "2026-12")).body).toEqual(draft);
  });

  test("the figures are read-only", async () => {
    const { sendRequest, draft } = await startWithDraft();

    const { body } = await sendRequest("PUT", "2026-12", {
      figures: { ...draft.figures, articleCount: 9 },
    });

    expect(body.error.message).toBe("figures: This field is read-only");
  });

  test("a misspelled field is refused by name", async () => {
    const { sendRequest } = await startWithDraft();

    const { body } = await sendRequest("PUT", "2026-12", { hilights: ["Patch now."] });

    expect(body.error.message).toContain("hilights");
  });
});
