import { users } from "../platform/callers";
import { deleteAll } from "../platform/collections";
import type { Context } from "../platform/context";
import { addressIdOf, subscribers, subscriptionRequests } from "./subscribers";

/** Ends the newsletter for an address, however it subscribed. Old confirmation links die too. */
export async function unsubscribe(ctx: Context, email: string): Promise<void> {
  const accounts = await users(ctx).where("email", "==", email).get();
  await Promise.all([
    ...accounts.docs.map(({ ref }) => ref.update({ newsletterOptIn: false })),
    subscribers(ctx).doc(addressIdOf(email)).delete(),
    deleteAll(subscriptionRequests(ctx).where("email", "==", email)),
  ]);
}
