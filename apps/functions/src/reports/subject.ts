import type { Subject } from "../platform/subject";

export const reports = { calls: {} } satisfies Subject;
