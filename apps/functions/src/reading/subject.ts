import type { Subject } from "../platform/subject";

export const reading = { calls: {} } satisfies Subject;
