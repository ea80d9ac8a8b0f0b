import { FUNCTIONS_REGION } from "@dawnwatch/shared/region";
import type { Tasks } from "./services";

/** Each queue is the task queue function of the same name. */
export const cloudTasks: Tasks = {
  async enqueue(queue, payload) {
    const { getFunctions } = await import("firebase-admin/functions");
    await getFunctions()
      .taskQueue<object>(`locations/${FUNCTIONS_REGION}/functions/${queue}`)
      .enqueue(payload);
  },
};
