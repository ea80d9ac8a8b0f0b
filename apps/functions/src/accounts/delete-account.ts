import type { User } from "@dawnwatch/shared/models/account";
import pMap from "p-map";
import { eraseAlerts } from "../alerts/erase-alerts";
import { eraseHoldings } from "../billing/stored-holdings";
import { eraseSubscription } from "../newsletter/erase-subscription";
import { eraseNotifications } from "../notifications/erase-notifications";
import { users } from "../platform/callers";
import type { CallHandler } from "../platform/calls";
import { collection, deleteAll, readAll } from "../platform/collections";
import type { Context } from "../platform/context";
import type { JobWork } from "../platform/jobs";
import { deleteAuthUser } from "./auth-users";
import { passcodes, passkeyChallenges } from "./challenges";
import { passkeysOf } from "./stored-passkey";

/** Accounts whose deletion has begun and not ended, by user id. */
const deletions = collection<User>("deletions");

export const deleteAccount: CallHandler<"deleteAccount"> = async (ctx, _, { user }) => {
  await deletions(ctx).doc(user.id).set(user);
  await erase(ctx, user);
  return {};
};

/** Finishes what a crash left, for readers who never try again. */
export const finishDeletions: JobWork = async (ctx) => {
  const begun = await readAll(deletions(ctx).limit(100));
  await pMap(begun, (user) => erase(ctx, user), { concurrency: 5, stopOnError: false });
  return { finished: begun.length };
};

/** Each step can run twice. The User record goes last, so that its owner can call again till then. */
async function erase(ctx: Context, user: User): Promise<void> {
  // Alerts first, so that nothing makes new pushes.
  await eraseAlerts(ctx, user);
  await Promise.all([
    eraseNotifications(ctx, user),
    eraseSubscription(ctx, user),
    eraseHoldings(ctx, user.id),
    deleteAll(passkeysOf(ctx, user.id)),
    deleteAll(passkeyChallenges(ctx).where("userId", "==", user.id)),
    deleteAll(passcodes(ctx).where("email", "==", user.email)),
  ]);
  await deleteAuthUser(ctx, user.id);
  await ctx.db.batch().delete(users(ctx).doc(user.id)).delete(deletions(ctx).doc(user.id)).commit();
}
