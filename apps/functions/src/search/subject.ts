import type { Subject } from "../platform/subject";

export const search = { calls: {} } satisfies Subject;
