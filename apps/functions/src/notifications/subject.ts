import type { Subject } from "../platform/subject";

export const notifications = { calls: {} } satisfies Subject;
