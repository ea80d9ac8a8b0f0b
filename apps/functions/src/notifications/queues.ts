import type { Queue } from "../platform/services";
import type { DailyTask } from "./daily-delivery";

export type DailyPush = "briefing" | "criticalSummary";

export const dailyPushQueue: Queue<DailyTask<DailyPush>> = "prepareDailyPushes";
