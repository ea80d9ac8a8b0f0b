import { difference } from "es-toolkit";
import { warn } from "firebase-functions/logger";
import pMap from "p-map";
import { USER_CONCURRENCY } from "../alerts/queues";
import type { Context } from "../platform/context";
import type { PushMessage } from "../platform/services";
import { composePush } from "./compose-push";
import { deleteDevice, loadDevices } from "./devices";
import { createItemCache, type ItemLoader } from "./item-loader";
import { claimEntry, closeEntry, postponeEntry, type Claim } from "./outbox-entries";

/** Sends the pending notices of `userIds`, up to each user's hourly cap. */
export async function sendPushes(ctx: Context, { userIds }: { userIds: string[] }): Promise<void> {
  const itemCache = createItemCache(ctx);
  const drainOutbox = async (userId: string): Promise<void> => {
    // Other tasks skip a user whose entry is open, so the task that closes it must claim again.
    let claim = await claimEntry(ctx, userId);
    while (claim) {
      await sendClaim(ctx, claim, itemCache.getLoader(claim.notices));
      claim = await claimEntry(ctx, userId);
    }
  };
  await pMap(userIds, drainOutbox, { concurrency: USER_CONCURRENCY, stopOnError: false });
}

async function sendClaim(ctx: Context, claim: Claim, itemLoader: ItemLoader): Promise<void> {
  const { userId, entry, isLastAttempt } = claim;
  const tokens = (await loadDevices(ctx, userId)).map(({ token }) => token);
  const push = tokens.length > 0 ? await composePush(ctx, claim, itemLoader) : null;
  if (!push) return closeEntry(ctx, claim, null);

  const remainingTokens = difference(tokens, entry.deliveredTokens);
  const outcomes = await Promise.all(
    remainingTokens.map((token) => sendToDevice(ctx, { id: entry.id, token, ...push.text })),
  );
  const deliveredTokens = [
    ...entry.deliveredTokens,
    ...remainingTokens.filter((_, index) => outcomes[index] === "sent"),
  ];
  if (outcomes.includes("failed") && !isLastAttempt)
    return postponeEntry(ctx, claim, deliveredTokens);
  return closeEntry(ctx, claim, deliveredTokens.length > 0 ? push.events : null);
}

async function sendToDevice(
  ctx: Context,
  message: PushMessage,
): Promise<"sent" | "dead-token" | "failed" | undefined> {
  try {
    const outcome = await ctx.pushSender?.send(message);
    if (outcome === "dead-token") await deleteDevice(ctx, message.token);
    return outcome;
  } catch (error) {
    warn(`Push ${message.id} failed: ${String(error)}`);
    return "failed";
  }
}
