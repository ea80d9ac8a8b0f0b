import type { Subject } from "../platform/subject";

export const admin = { calls: {} } satisfies Subject;
