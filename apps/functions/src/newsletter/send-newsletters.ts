import type { User } from "@dawnwatch/shared/models/account";
import type { ArticleLink } from "@dawnwatch/shared/models/article";
import { planInForce } from "@dawnwatch/shared/plans";
import { addMs, DAY_MS, MINUTE_MS } from "@dawnwatch/shared/time";
import pMap from "p-map";
import { readCurrentEdition } from "../briefings/current-edition";
import { editionForPlan } from "../briefings/edition-for-plan";
import { feedQuery } from "../news/feed-query";
import { queueRounds, takeReaders, type Round, type Rounds } from "../notifications/due-readers";
import { users } from "../platform/callers";
import { readAll } from "../platform/collections";
import type { Context } from "../platform/context";
import { guardedWrite } from "../platform/guarded-write";
import type { JobWork } from "../platform/jobs";
import { composeIssue, type Issue } from "./issue";
import { dailyMail } from "./mails";
import { newsletterQueue, type MailingList } from "./queues";
import { addressIdOf, mailings, subscribers, type Subscriber } from "./subscribers";

const MAILS_AT_ONCE = 4;
const BLOG_POSTS = 10;
/** A send that was cut off is left to the next run after this long. */
const RETRY_AFTER_MS = 5 * MINUTE_MS;
/** Unsubscribe links work for this long after the last mail. */
const MAILING_LIFE_MS = 90 * DAY_MS;

const rounds: Rounds<MailingList, User | Subscriber> = {
  queue: newsletterQueue,
  lists: { accounts: (ctx) => users(ctx).where("newsletterOptIn", "==", true), subscribers },
};

export const queueNewsletters: JobWork = async (ctx) => ({
  rounds: await queueRounds(ctx, rounds),
});

/** A failed mail holds up no other, and then fails the task, whose retry sends only what is left. */
export async function sendNewsletters(ctx: Context, round: Round<MailingList>): Promise<void> {
  const edition = await readCurrentEdition(ctx);
  if (!edition) return;
  const [readers, posts] = await Promise.all([takeReaders(ctx, rounds, round), readBlogPosts(ctx)]);
  await pMap(
    readers,
    (reader) => {
      const plan = planInForce("plan" in reader ? reader : null, ctx.realNow());
      const issue = composeIssue(editionForPlan(edition, plan), posts, ctx.config.appUrl);
      return mailOnce(ctx, reader.email, edition.date, issue);
    },
    { concurrency: MAILS_AT_ONCE, stopOnError: false },
  );
}

function readBlogPosts(ctx: Context): Promise<ArticleLink[]> {
  const from = addMs(ctx.contentNow(), -DAY_MS).toISOString();
  return readAll(feedQuery(ctx, { from }, "free").orderBy("publishedAt", "desc").limit(BLOG_POSTS));
}

async function mailOnce(ctx: Context, email: string, date: string, issue: Issue): Promise<void> {
  const ref = mailings(ctx).doc(addressIdOf(email));
  const now = ctx.realNow();
  const claimed = await guardedWrite(ref, (last) => {
    const isUnfinished = last?.retryAt && new Date(last.retryAt) <= now;
    if (last && last.edition >= date && !isUnfinished) return undefined;
    const retryAt = addMs(now, RETRY_AFTER_MS).toISOString();
    return { email, edition: date, retryAt, purgeAt: addMs(now, MAILING_LIFE_MS) };
  });
  if (!claimed) return;
  try {
    await ctx.mail.send(await dailyMail(ctx, email, date, issue));
  } catch (error) {
    await ref.update({ retryAt: now.toISOString() });
    throw error;
  }
  await ref.update({ retryAt: null });
}
