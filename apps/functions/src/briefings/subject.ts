import type { Subject } from "../platform/subject";

export const briefings = { calls: {} } satisfies Subject;
