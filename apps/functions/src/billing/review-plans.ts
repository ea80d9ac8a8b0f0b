import { planInForce } from "@dawnwatch/shared/plans";
import pMap from "p-map";
import { readAll } from "../platform/collections";
import type { Context } from "../platform/context";
import type { JobWork } from "../platform/jobs";
import { askStore } from "./ask-store";
import { changeHoldings, recordPurchase } from "./change-holdings";
import type { StoredPurchase } from "./holdings";
import { confirmedStanding, unconfirmedStanding } from "./standing";
import { grants, purchases } from "./stored-holdings";

/** Few enough to end within the job's time even if the store hangs on each. */
const PER_RUN = 1000;
const IN_PARALLEL = { concurrency: 25, stopOnError: false };

/** Brings renewals, lapses, refunds and ended grants to accounts whose app is closed. */
export const reviewPlans: JobWork = async (ctx) => {
  const now = ctx.realNow().toISOString();
  const [ended, due] = await Promise.all([
    grants(ctx).where("planExpiresAt", "<=", now).limit(PER_RUN).get(),
    readAll(purchases(ctx).where("checkAt", "<=", now).limit(PER_RUN)),
  ]);
  await pMap(ended.docs, ({ id }) => dropEndedGrant(ctx, id), IN_PARALLEL);
  const reached = await pMap(due, (purchase) => recheck(ctx, purchase), IN_PARALLEL);
  const missed = reached.filter((wasReached) => !wasReached).length;
  if (missed > 0)
    throw new Error(`The store could not be reached for ${missed} of ${due.length} purchases`);
  return { purchasesChecked: due.length, grantsEnded: ended.size };
};

/** The account then falls back on what it has bought. */
function dropEndedGrant(ctx: Context, userId: string): Promise<unknown> {
  return changeHoldings(ctx, userId, (held, transaction) => {
    if (planInForce(held.grant, ctx.realNow()) === "free")
      transaction.delete(grants(ctx).doc(userId));
    return held;
  });
}

/** False if the store could not be reached. */
async function recheck(ctx: Context, stored: StoredPurchase): Promise<boolean> {
  const answer = ctx.purchaseCheck
    ? await askStore(ctx.purchaseCheck, stored.receipt)
    : "unreachable";
  if (answer === "unreachable") {
    await recordPurchase(ctx, { ...stored, ...unconfirmedStanding(stored, ctx.realNow()) });
    return false;
  }
  const current: StoredPurchase =
    answer === "not-genuine"
      ? { ...stored, status: "expired", autoRenews: false }
      : { ...stored, ...answer, id: stored.id };
  await recordPurchase(ctx, { ...current, ...confirmedStanding(current, ctx.realNow()) });
  return true;
}
