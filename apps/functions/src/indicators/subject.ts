import type { Subject } from "../platform/subject";

export const indicators = { calls: {} } satisfies Subject;
