import type { Endpoint, Job } from "../platform/subject";

/** The operator's API, which lists and runs `jobs`. */
export function createAdminEndpoint(jobs: Job[]): Endpoint {
  return {
    name: "admin",
    // It runs any job on request, so its limits cover the largest job's.
    timeoutSeconds: 900,
    memory: "1GiB",
    async load() {
      const { createAdminApp } = await import("./admin-app");
      return (ctx) => createAdminApp(ctx, jobs);
    },
  };
}
