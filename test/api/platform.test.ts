import { guardedWrite } from "@dawnwatch/functions/platform/guarded-write";
import { jobRecords, runLeased } from "@dawnwatch/functions/platform/jobs";
import { spendAllowance } from "@dawnwatch/functions/platform/rate-limits";
import { expect, test } from "vitest";
import { NOW, startBackend } from "../support/backend";

const times = (count, run) => Array.from({ length: count }, run);

test("racing guarded writes lose no update", async () => {
  const ref = startBackend().ctx.db.doc("counters/one");
  await Promise.all(
    times(20, () => guardedWrite(ref, (current) => ({ count: (current?.count ?? 0) + 1 }))),
  );
  expect((await ref.get()).data()).toEqual({ count: 20 });
});

test("a rate limit admits exactly its allowance, and more once the window has passed", async () => {
  const { ctx, advance } = startBackend();
  const spend = () => spendAllowance(ctx, { name: "sends", uses: 3, windowMs: 60_000 }, "ana");
  const results = await Promise.allSettled(times(10, spend));
  expect(results.filter((result) => result.status === "fulfilled")).toHaveLength(3);
  await expect(spend()).rejects.toMatchObject({ code: "resource-exhausted" });
  advance(60_000);
  await expect(spend()).resolves.toBeUndefined();
});

test("a job runs once at a time, and resumes from its cursor after a failure", async () => {
  const { ctx } = startBackend();
  const job = { id: "count", timeoutSeconds: 60 };
  let overlapping;
  const first = await runLeased(ctx, job, async (_, run) => {
    await run.saveCursor(7);
    overlapping = await runLeased(ctx, job, async () => ({}));
    throw new Error("The provider went away");
  });
  expect(overlapping).toEqual({ status: "busy" });
  expect(first).toEqual({ status: "failed", error: "The provider went away" });

  const second = await runLeased(ctx, job, async (_, run) => ({ from: run.cursor }));
  expect(second).toEqual({ status: "done", counts: { from: 7 } });
  expect((await jobRecords(ctx).doc("count").get()).data()).toMatchObject({
    lastSuccessAt: NOW,
    errorCount: 0,
    lease: null,
  });
});
