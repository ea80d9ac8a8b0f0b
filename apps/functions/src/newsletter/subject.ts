import type { Subject } from "../platform/subject";

export const newsletter = { calls: {} } satisfies Subject;
