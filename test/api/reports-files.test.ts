import { draftReport } from "@dawnwatch/functions/reports/draft-report";
import { describe, expect, test } from "vitest";
import { startBackend } from "../support/backend";
import { readPdf, readPptx } from "../support/report-files";

const FILES_URL = "https://functions.example.test/reportFiles";

async function startWithEmptyReport() {
  const backend = startBackend();
  await draftReport(backend.ctx, "2026-12");
  return backend;
}

async function downloadEmptyReport(format) {
  const backend = await startWithEmptyReport();
  const user = await backend.addUser("professional");
  const report = await backend.call("getReport", { month: "2026-12" }, user);
  return backend.request("reportFiles", report[`${format}Url`].replace(FILES_URL, ""), { user });
}

describe.each([
  { format: "pdf", readFile: readPdf, contentType: "application/pdf" },
  {
    format: "pptx",
    readFile: readPptx,
    contentType: "application/vnd.openxmlformats-officedocument.presentationml.presentation",
  },
])("the $format URL", ({ format, readFile, contentType }) => {
  test("serves a private attachment with its length, for download progress", async () => {
    const response = await downloadEmptyReport(format);

    expect(Object.fromEntries(response.headers)).toMatchObject({
      "content-type": contentType,
      "content-length": `${(await response.arrayBuffer()).byteLength}`,
      "content-disposition": `attachment; filename="dawnwatch-report-2026-12.${format}"`,
      "cache-control": "private, no-store",
    });
  });

  test("serves a file that explains an empty month", async () => {
    const response = await downloadEmptyReport(format);

    const { text } = await readFile(await response.arrayBuffer());

    expect(text).toContain("No news was collected in this period");
    expect(text).not.toMatch(/Key event|Recommendations|undefined|NaN/);
  });
});

describe.each([
  {
    caller: "a signed-out caller",
    addCaller: () => undefined,
    status: 401,
    code: "unauthenticated",
  },
  {
    caller: "a deleted account",
    addCaller: () => ({ id: "deleted" }),
    status: 401,
    code: "unauthenticated",
  },
  {
    caller: "a Premium user",
    addCaller: (backend) => backend.addUser("premium"),
    status: 403,
    code: "permission-denied",
  },
  {
    caller: "an expired Professional user",
    addCaller: (backend) =>
      backend.addUser("professional", { planExpiresAt: "2027-01-01T00:00:00.000Z" }),
    status: 403,
    code: "permission-denied",
  },
])("$caller", ({ addCaller, status, code }) => {
  test("is refused the report callables", async () => {
    const backend = await startWithEmptyReport();
    const user = await addCaller(backend);

    await expect(backend.call("listReports", {}, user)).rejects.toMatchObject({ code });
    await expect(backend.call("getReport", { month: "2026-12" }, user)).rejects.toMatchObject({
      code,
    });
  });

  test("is refused the files", async () => {
    const backend = await startWithEmptyReport();
    const user = await addCaller(backend);

    expect((await backend.request("reportFiles", "/2026-12.pdf", { user })).status).toBe(status);
    expect((await backend.request("reportFiles", "/2026-12.pptx", { user })).status).toBe(status);
  });
});

test.each(["/2020-01.pdf", "/2026-12.docx", "/2026-12", "/a%2Fb.pdf"])(
  "%s is not found",
  async (path) => {
    const backend = await startWithEmptyReport();
    const user = await backend.addUser("professional");

    expect((await backend.request("reportFiles", path, { user })).status).toBe(404);
  },
);

describe("CORS", () => {
  const headers = { origin: "https://app.example.test" };

  test("the preflight allows the Authorization header", async () => {
    const response = await startBackend().request("reportFiles", "/2026-12.pdf", {
      method: "OPTIONS",
      headers,
    });

    expect(response.headers.get("access-control-allow-headers")).toBe("Authorization");
  });

  test("a browser can read an error response", async () => {
    const response = await startBackend().request("reportFiles", "/2026-12.pdf", { headers });

    expect(response.status).toBe(401);
    expect(response.headers.get("access-control-allow-origin")).toBe("*");
  });
});
