import type { Subject } from "../platform/subject";

export const billing = { calls: {} } satisfies Subject;
