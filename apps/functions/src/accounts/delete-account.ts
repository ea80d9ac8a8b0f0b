import type { User } from "@dawnwatch/shared/models/account";
import { pick } from "es-toolkit";
import pMap from "p-map";
import { eraseAlerts } from "../alerts/erase-alerts";
import { deletePlanSources } from "../billing/stored-plan-sources";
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

type UserKeys = Pick<User, "id" | "email">;

const MAX_DELETIONS_PER_RUN = 100;

/** Unfinished account deletions, by user id. */
const deletions = collection<UserKeys>("deletions");

export const deleteAccount: CallHandler<"deleteAccount"> = async (ctx, _, { user }) => {
  await deletions(ctx)
    .doc(user.id)
    .set(pick(user, ["id", "email"]));
  await runDeletion(ctx, user);
  return {};
};

/** Completes deletions that crashed and that the user did not retry. */
export const finishDeletions: JobWork = async (ctx) => {
  const unfinished = await readAll(deletions(ctx).limit(MAX_DELETIONS_PER_RUN));
  await pMap(unfinished, (user) => runDeletion(ctx, user), { concurrency: 5, stopOnError: false });
  return { finished: unfinished.length };
};

/** Idempotent. The user document outlives the data, so that its owner can retry after a crash. */
async function runDeletion(ctx: Context, user: UserKeys): Promise<void> {
  const userRef = users(ctx).doc(user.id);
  // Once the document is deleted, `user.email` may belong to a new account.
  if ((await userRef.get()).exists) {
    await Promise.all([deleteDataByUserId(ctx, user), deleteDataByEmail(ctx, user)]);
    await deleteAuthUser(ctx, user.id);
    await userRef.delete();
  }
  // Calls were admitted until the document was deleted, and may have stored more.
  await deleteDataByUserId(ctx, user);
  await deletions(ctx).doc(user.id).delete();
}

async function deleteDataByUserId(ctx: Context, user: Pick<User, "id">): Promise<void> {
  // Alerts first, so that no new push is queued.
  await eraseAlerts(ctx, user);
  await Promise.all([
    eraseNotifications(ctx, user),
    deletePlanSources(ctx, user.id),
    deleteAll(passkeysOf(ctx, user.id)),
    deleteAll(passkeyChallenges(ctx).where("userId", "==", user.id)),
  ]);
}

async function deleteDataByEmail(ctx: Context, user: Pick<User, "email">): Promise<void> {
  await Promise.all([
    eraseSubscription(ctx, user),
    deleteAll(passcodes(ctx).where("email", "==", user.email)),
  ]);
}
