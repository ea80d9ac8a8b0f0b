import type { Subject } from "../platform/subject";

export const accounts = { calls: {} } satisfies Subject;
