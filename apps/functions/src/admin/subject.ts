import type { Subject } from "../platform/subject";

export const admin = {
  endpoints: [
    {
      name: "admin",
      // It runs any job on request, so it gets what the hungriest needs.
      timeoutSeconds: 900,
      memory: "1GiB",
      load: async () => (await import("./admin-app")).createAdminApp,
    },
  ],
} satisfies Subject;
