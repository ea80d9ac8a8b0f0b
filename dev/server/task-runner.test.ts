import { setImmediate as nextTurn } from "node:timers/promises";
import { expect, test, vi } from "vitest";
import { createTaskRunner } from "./task-runner";

test("it keeps to a queue's concurrency, and is idle only after the tasks that tasks queue", async () => {
  const counts = { running: 0, most: 0, done: 0 };
  async function run(ctx, { depth }) {
    counts.most = Math.max(counts.most, ++counts.running);
    await nextTurn();
    for (let child = 0; child < depth; child++) runner.enqueue(ctx, "tree", { depth: depth - 1 });
    counts.running--;
    counts.done++;
  }
  const runner = createTaskRunner([{ queue: "tree", concurrency: 2, run }]);

  runner.enqueue({}, "tree", { depth: 3 });
  await runner.idle();

  expect(counts).toEqual({ running: 0, most: 2, done: 16 });
});

test("a task that throws is tried again", async () => {
  const run = vi.fn().mockRejectedValueOnce(new Error("Not now")).mockResolvedValue();
  const runner = createTaskRunner([{ queue: "flaky", concurrency: 1, run }]);

  runner.enqueue({}, "flaky", {});
  await runner.idle();

  expect(run).toHaveBeenCalledTimes(2);
});
