import { job, type Subject } from "../platform/subject";
import { FILES_ENDPOINT } from "./file-urls";

export const reports = {
  calls: {
    listReports: async () => (await import("./read-reports")).listReports,
    getReport: async () => (await import("./read-reports")).getReport,
  },
  jobs: [
    job(
      { name: "report", everyMinutes: 60, timeoutSeconds: 300 },
      async () => (await import("./report-job")).draftLastMonth,
    ),
  ],
  endpoints: [
    {
      name: FILES_ENDPOINT,
      timeoutSeconds: 60,
      load: async () => (await import("./files-app")).createFilesApp,
    },
  ],
} satisfies Subject;
