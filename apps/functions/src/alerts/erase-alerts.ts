import type { User } from "@dawnwatch/shared/models/account";
import { deleteAll } from "../platform/collections";
import type { Context } from "../platform/context";
import { dropUnfollowedKeys } from "./alert-index";
import { changeAlerts, followers } from "./followers";
import { matches } from "./matches";
import { notices } from "./notices";

export async function eraseAlerts(ctx: Context, user: Pick<User, "id">): Promise<void> {
  // The alerts go first, so that no match is added behind the deletion.
  await changeAlerts(ctx, user.id, () => []);
  await Promise.all([
    deleteAll(matches(ctx).where("userId", "==", user.id)),
    deleteAll(notices(ctx).where("userId", "==", user.id)),
    dropUnfollowedKeys(ctx),
    followers(ctx).doc(user.id).delete(),
  ]);
}
