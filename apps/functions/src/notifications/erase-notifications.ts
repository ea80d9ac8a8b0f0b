import type { User } from "@dawnwatch/shared/models/account";
import { deleteAll } from "../platform/collections";
import type { Context } from "../platform/context";
import { announcements } from "./announcements";
import { queryDevices } from "./devices";
import { outboxes } from "./outboxes";

export async function eraseNotifications(ctx: Context, user: Pick<User, "id">): Promise<void> {
  await Promise.all([deleteAll(queryDevices(ctx, user.id)), outboxes(ctx).doc(user.id).delete()]);
  // With its outbox gone, a push that is under way can record no announcement.
  await deleteAll(announcements(ctx).where("userId", "==", user.id));
}
