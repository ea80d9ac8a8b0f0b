import type { Round } from "../notifications/due-readers";
import type { Queue } from "../platform/services";

export type MailingList = "accounts" | "subscribers";

export const newsletterQueue: Queue<Round<MailingList>> = "sendNewsletters";
