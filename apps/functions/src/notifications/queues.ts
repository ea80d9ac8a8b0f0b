import type { Queue } from "../platform/services";
import type { Round } from "./due-readers";

export type DailyPush = "briefing" | "criticalSummary";

export const dailyPushQueue: Queue<Round<DailyPush>> = "prepareDailyPushes";
