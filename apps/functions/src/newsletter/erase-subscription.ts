import type { User } from "@dawnwatch/shared/models/account";
import type { Context } from "../platform/context";
import { addressIdOf, mailings } from "./subscribers";
import { unsubscribe } from "./unsubscribe";

export async function eraseSubscription(ctx: Context, user: Pick<User, "email">): Promise<void> {
  await unsubscribe(ctx, user.email);
  await mailings(ctx).doc(addressIdOf(user.email)).delete();
}
