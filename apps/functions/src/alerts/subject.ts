import type { Subject } from "../platform/subject";

export const alerts = { calls: {} } satisfies Subject;
