import type { Subject } from "../platform/subject";

export const reading = {
  calls: {
    getArticle: async () => (await import("./get-article")).getArticle,
    getCve: async () => (await import("./get-cve")).getCve,
    syncContent: async () => (await import("./sync/sync-content")).syncContent,
  },
} satisfies Subject;
