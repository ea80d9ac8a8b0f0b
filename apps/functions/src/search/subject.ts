import type { Subject } from "../platform/subject";

export const search = {
  calls: { search: async () => (await import("./search")).search },
} satisfies Subject;
