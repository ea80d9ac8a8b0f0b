import type { Context } from "@dawnwatch/functions/platform/context";
import type { Worker } from "@dawnwatch/functions/platform/subject";
import { retry, Semaphore } from "es-toolkit";

const RETRIES = { retries: 4, delay: (earlierFailures: number) => earlierFailures * 1000 };

export interface TaskRunner {
  enqueue(ctx: Context, queue: string, payload: unknown): void;
  /** Settles when no task is left, counting those that tasks queue. */
  idle(): Promise<void>;
}

/** Stands in for Cloud Tasks: payloads as JSON, each queue's concurrency, and five attempts. */
export function createTaskRunner(workers: Worker[]): TaskRunner {
  const queues = new Map(
    workers.map((worker) => [worker.queue, { worker, slots: new Semaphore(worker.concurrency) }]),
  );
  const unfinished = new Set<Promise<unknown>>();
  return {
    enqueue(ctx, name, payload) {
      const queue = queues.get(name);
      if (!queue) throw new Error(`The queue ${name} has no worker`);
      const json = JSON.stringify(payload);
      const task = retry(async () => {
        await queue.slots.acquire();
        await queue.worker.run(ctx, JSON.parse(json)).finally(() => queue.slots.release());
      }, RETRIES)
        .catch((error: unknown) => console.error(`A task of ${name} failed for good:`, error))
        .finally(() => unfinished.delete(task));
      unfinished.add(task);
    },
    async idle() {
      while (unfinished.size > 0) await Promise.all(unfinished);
    },
  };
}
