import type { Subject } from "../platform/subject";

export const vulnerabilities = { calls: {} } satisfies Subject;
