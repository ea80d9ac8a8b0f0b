import { gzipSync } from "node:zlib";
import fc from "fast-check";
import { expect, test } from "vitest";
import { readEpssFile } from "./epss-file";
import { newestScore } from "./epss-table";

const HEAD =
  "#model_version:v2026.06.15,score_date:2027-01-07T12:00:00+0000\ncve,epss,percentile\n";

test("every score is found again exactly, and no other", async () => {
  const fraction = fc.integer({ min: 0, max: 1e5 }).map((n) => n / 1e5);
  const id = fc
    .oneof(fc.integer({ min: 1000, max: 2100 }), fc.integer({ min: 1000, max: 2e6 }))
    .map((n) => `CVE-2027-${n}`);
  const rows = fc.uniqueArray(fc.tuple(id, fraction, fraction), {
    selector: ([key]) => key,
    minLength: 2,
  });
  await fc.assert(
    fc.asyncProperty(rows, async ([absent, ...present]) => {
      const { table } = await readEpssFile(gzipSync(HEAD + present.join("\n")));
      for (const [key, epss, epssPercentile] of present)
        expect(newestScore(table, key)).toEqual({ epss, epssPercentile, epssDate: "2027-01-07" });
      expect(newestScore(table, absent[0]).epss).toBeNull();
    }),
  );
});

test("a bad row costs only itself, and an empty cell is not 0", async () => {
  const rows = [
    "CVE-2027-1001,1e-05,0.01",
    "CVE-2027-1002,,0.5",
    "CVE-2027-1003,42,0.5",
    "oops",
    "",
  ];
  const file = await readEpssFile(gzipSync((HEAD + rows.join("\n")).replaceAll("\n", "\r\n")));
  expect(file).toMatchObject({ rows: 1, skipped: 3 });
  expect(newestScore(file.table, "CVE-2027-1001").epss).toBe(0.00001);
});

test.each([
  ["unexpected end of file", gzipSync(`${HEAD}CVE-2027-1001,0.42,0.9\n`).subarray(0, -6)],
  ["no scores", gzipSync(HEAD)],
  ["no score_date", gzipSync("cve,epss,percentile\nCVE-2027-1001,0.42,0.9\n")],
  ["no epss column", gzipSync(HEAD.replace("epss", "score"))],
  ["Max Record Size", gzipSync(HEAD + "9".repeat(5e6))],
  ["rows like", gzipSync(HEAD + "a,b,c\n".repeat(1e5))],
])("a file is refused with %j", async (cause, file) => {
  await expect(readEpssFile(file)).rejects.toThrow(cause);
});
