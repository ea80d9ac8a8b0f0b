import { matchQueue } from "../content/match-marks";
import { worker, type Subject } from "../platform/subject";
import { fanOutQueue } from "./queues";

export const alerts = {
  calls: {
    listAlerts: async () => (await import("./list-alerts")).listAlerts,
    createAlert: async () => (await import("./edit-alerts")).createAlert,
    updateAlert: async () => (await import("./edit-alerts")).updateAlert,
    deleteAlert: async () => (await import("./edit-alerts")).deleteAlert,
    listAlertMatches: async () => (await import("./list-matches")).listAlertMatches,
    listForYou: async () => (await import("./list-matches")).listForYou,
    suggestCompanies: async () => (await import("./suggest-companies")).suggestCompanies,
  },
  workers: [
    worker(
      matchQueue,
      { timeoutSeconds: 300, concurrency: 10 },
      async () => (await import("./match-batch")).matchBatch,
    ),
    worker(
      fanOutQueue,
      { timeoutSeconds: 300, concurrency: 50 },
      async () => (await import("./run-fan-out")).runFanOut,
    ),
  ],
} satisfies Subject;
