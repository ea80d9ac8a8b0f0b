import { setTimeout as sleep } from "node:timers/promises";
import { GrpcStatus } from "firebase-admin/firestore";

const MAX_ATTEMPTS = 40;
const LOST_RACE = new Set<unknown>([
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
]);

/** Starts `readAndWrite` over whenever a precondition shows that another writer came between. */
export async function retryLostRaces<Result>(readAndWrite: () => Promise<Result>): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await readAndWrite();
    } catch (error) {
      if (attempt === MAX_ATTEMPTS || !LOST_RACE.has((error as { code?: unknown }).code))
        throw error;
      await sleep(Math.random() * 10 * attempt);
    }
  }
}
