import type { Subject } from "../platform/subject";

export const news = {
  calls: { listArticles: async () => (await import("./list-articles")).listArticles },
} satisfies Subject;
