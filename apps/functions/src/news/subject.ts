import type { Subject } from "../platform/subject";

export const news = { calls: {} } satisfies Subject;
