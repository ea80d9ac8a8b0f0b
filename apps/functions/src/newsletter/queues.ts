import type { DailyTask } from "../notifications/daily-delivery";
import type { Queue } from "../platform/services";

export type MailingList = "accounts" | "subscribers";

export const newsletterQueue: Queue<DailyTask<MailingList>> = "sendNewsletters";
