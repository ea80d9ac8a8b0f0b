import type { User } from "@dawnwatch/shared/models/account";
import type { ArticleLink } from "@dawnwatch/shared/models/article";
import { planInForce } from "@dawnwatch/shared/plans";
import { addMs, DAY_MS, MINUTE_MS } from "@dawnwatch/shared/time";
import pMap from "p-map";
import { readPublishedEdition } from "../briefings/current-edition";
import { editionForPlan } from "../briefings/edition-for-plan";
import { feedQuery } from "../news/feed-query";
import {
  enqueueDailyTasks,
  processRecipientPage,
  type DailyDelivery,
  type DailyTask,
} from "../notifications/daily-delivery";
import { users } from "../platform/callers";
import { readAll } from "../platform/collections";
import type { Context } from "../platform/context";
import { guardedWrite } from "../platform/guarded-write";
import type { JobWork } from "../platform/jobs";
import { selectFields } from "../platform/select-fields";
import { composeIssue, type Issue } from "./issue";
import { buildDailyMail } from "./mails";
import { newsletterQueue, type MailingList } from "./queues";
import { addressIdOf, mailings, subscribers, type Subscriber } from "./subscribers";

/** A full page ends within the task's timeout even if every SMTP connection times out. */
const MAIL_CONCURRENCY = 5;
const MAX_BLOG_POSTS = 10;
/** After this long, another run may repeat a send that was interrupted. */
const SEND_LEASE_MS = 5 * MINUTE_MS;
/** Unsubscribe links work for this long after the last mail. */
const MAILING_TTL_MS = 90 * DAY_MS;

const delivery: DailyDelivery<MailingList, User | Subscriber> = {
  queue: newsletterQueue,
  lists: { accounts: (ctx) => users(ctx).where("newsletterOptIn", "==", true), subscribers },
};

export const queueNewsletters: JobWork = async (ctx) => ({
  tasks: await enqueueDailyTasks(ctx, delivery),
});

export async function sendNewsletters(ctx: Context, task: DailyTask<MailingList>): Promise<void> {
  const edition = await readPublishedEdition(ctx, task.editionDate);
  if (!edition) return;
  const posts = await readBlogPosts(ctx);
  const sendToRecipient = (recipient: User | Subscriber): Promise<void> => {
    const plan = planInForce("plan" in recipient ? recipient : null, ctx.realNow());
    const issue = composeIssue(editionForPlan(edition, plan), posts, ctx.config.appUrl);
    return sendIssueOnce(ctx, recipient.email, issue);
  };
  await processRecipientPage(ctx, delivery, task, (recipients) =>
    pMap(recipients, sendToRecipient, { concurrency: MAIL_CONCURRENCY, stopOnError: false }),
  );
}

function readBlogPosts(ctx: Context): Promise<ArticleLink[]> {
  const from = addMs(ctx.contentNow(), -DAY_MS).toISOString();
  const query = feedQuery(ctx, { from }, "free")
    .orderBy("publishedAt", "desc")
    .limit(MAX_BLOG_POSTS);
  return readAll(selectFields(query, ["id", "title", "sourceName", "sourceUrl", "publishedAt"]));
}

async function sendIssueOnce(ctx: Context, email: string, issue: Issue): Promise<void> {
  const ref = mailings(ctx).doc(addressIdOf(email));
  const now = ctx.realNow();
  const claimed = await guardedWrite(ref, (last) => {
    const isNewEdition = !last || last.edition < issue.date;
    const isRetryDue =
      last?.edition === issue.date && last.retryAt && new Date(last.retryAt) <= now;
    if (!isNewEdition && !isRetryDue) return undefined;
    const retryAt = addMs(now, SEND_LEASE_MS).toISOString();
    return { email, edition: issue.date, retryAt, purgeAt: addMs(now, MAILING_TTL_MS) };
  });
  if (!claimed) return;
  await ctx.mail.send(await buildDailyMail(ctx, email, issue));
  await ref.update({ retryAt: null });
}
