import { guardedWrite } from "@dawnwatch/functions/platform/guarded-write";
import { jobRecords, runLeased } from "@dawnwatch/functions/platform/jobs";
import { spendAllowance } from "@dawnwatch/functions/platform/rate-limits";
import { spendAllowances } from "@dawnwatch/functions/platform/refundable-allowances";
import { range } from "es-toolkit";
import { describe, expect, test } from "vitest";
import { NOW, startBackend } from "../support/backend";

test("concurrent guarded writes lose no update", async () => {
  const ref = startBackend().ctx.db.doc("counters/one");
  await Promise.all(
    range(20).map(() => guardedWrite(ref, (current) => ({ count: (current?.count ?? 0) + 1 }))),
  );
  expect((await ref.get()).data()).toEqual({ count: 20 });
});

describe("a rate limit", () => {
  const ONCE_A_MINUTE = { name: "sends", uses: 1, windowMs: 60_000 };
  const RATE_LIMITED = { code: "resource-exhausted" };

  test("admits exactly `uses` of 10 concurrent calls", async () => {
    const { ctx } = startBackend();
    const limit = { ...ONCE_A_MINUTE, uses: 3 };
    const results = await Promise.allSettled(range(10).map(() => spendAllowance(ctx, limit, "a")));
    expect(results.filter(({ status }) => status === "fulfilled")).toHaveLength(3);
  });

  test("admits another call once `windowMs` has passed", async () => {
    const { ctx, advance } = startBackend();
    await spendAllowance(ctx, ONCE_A_MINUTE, "a");
    advance(59_999);
    await expect(spendAllowance(ctx, ONCE_A_MINUTE, "a")).rejects.toMatchObject(RATE_LIMITED);
    advance(1);
    await expect(spendAllowance(ctx, ONCE_A_MINUTE, "a")).resolves.toBeUndefined();
  });

  test("that rejects a call refunds the call's other allowances", async () => {
    const { ctx } = startBackend();
    await spendAllowance(ctx, ONCE_A_MINUTE, "exhausted");
    const allowances = ["unused", "exhausted"].map((key) => [ONCE_A_MINUTE, key]);
    await expect(spendAllowances(ctx, allowances)).rejects.toMatchObject(RATE_LIMITED);
    await expect(spendAllowance(ctx, ONCE_A_MINUTE, "unused")).resolves.toBeUndefined();
  });
});

describe("a leased job", () => {
  const JOB = { id: "count", timeoutSeconds: 60 };
  const doNothing = async () => ({});

  async function failAtCursor7(_, run) {
    await run.saveCursor(7);
    throw new Error("Connection reset");
  }

  test("is busy while another run holds the lease", async () => {
    const { ctx } = startBackend();
    let secondOutcome;
    await runLeased(ctx, JOB, async () => {
      secondOutcome = await runLeased(ctx, JOB, doNothing);
    });
    expect(secondOutcome).toEqual({ status: "busy" });
  });

  test("cannot save its cursor after its lease expired and another run took it", async () => {
    const { ctx, advance } = startBackend();
    const outcome = await runLeased(ctx, JOB, async (_, run) => {
      advance(JOB.timeoutSeconds * 1000);
      await runLeased(ctx, JOB, doNothing);
      await run.saveCursor(7);
    });
    expect(outcome).toEqual({ status: "failed", error: "Another run took over the job" });
  });

  test("resumes from the cursor of a failed run", async () => {
    const { ctx } = startBackend();
    await runLeased(ctx, JOB, failAtCursor7);
    const outcome = await runLeased(ctx, JOB, async (_, run) => ({ cursor: run.cursor }));
    expect(outcome).toEqual({ status: "done", counts: { cursor: 7 } });
  });

  test("resets its error count on success", async () => {
    const { ctx } = startBackend();
    await runLeased(ctx, JOB, failAtCursor7);
    await runLeased(ctx, JOB, doNothing);
    expect((await jobRecords(ctx).doc(JOB.id).get()).data()).toMatchObject({
      lastSuccessAt: NOW,
      lastError: "Connection reset",
      errorCount: 0,
    });
  });
});
