import { difference } from "es-toolkit";
import { warn } from "firebase-functions/logger";
import pMap from "p-map";
import { PARALLEL_REQUESTS } from "../alerts/alert-index";
import { readAll } from "../platform/collections";
import type { Context } from "../platform/context";
import type { PushMessage } from "../platform/services";
import { devicesOf, dropDevice } from "./devices";
import { draftPush } from "./draft-push";
import { claimEntry, closeEntry, postponeEntry, type Claim } from "./outbox-entries";
import { sharedItemReader, type ItemReader } from "./shared-items";
import { toldBy } from "./untold-news";

/** One failing device holds back the reader's next push for no more tries than this. */
const TRIES_ONCE_DELIVERED = 3;

/** Sends what waits for these readers, as far as each one's cap allows. */
export async function sendPushes(ctx: Context, { userIds }: { userIds: string[] }): Promise<void> {
  const readItems = sharedItemReader(ctx);
  await pMap(
    userIds,
    async (userId) => {
      // A notice that came meanwhile found the outbox taken, so whoever frees it looks again.
      for (let claim; (claim = await claimEntry(ctx, userId));) await send(ctx, claim, readItems);
    },
    { concurrency: PARALLEL_REQUESTS, stopOnError: false },
  );
}

async function send(ctx: Context, claim: Claim, readItems: ItemReader): Promise<void> {
  const { id, tries, reachedTokens } = claim.entry;
  const tokens = (await readAll(devicesOf(ctx, claim.userId))).map(({ token }) => token);
  const draft = tokens.length > 0 ? await draftPush(ctx, claim, readItems) : null;
  if (!draft) return closeEntry(ctx, claim, null);

  const unreached = difference(tokens, reachedTokens);
  const outcomes = await Promise.all(
    unreached.map((token) => sendToDevice(ctx, { id, token, ...draft.text })),
  );
  const reached = [...reachedTokens, ...unreached.filter((_, i) => outcomes[i] === "sent")];
  const isDelivered = reached.length > 0;
  const givesUp = isDelivered && tries >= TRIES_ONCE_DELIVERED;
  if (outcomes.includes("failed") && !givesUp) return postponeEntry(ctx, claim, reached);
  return closeEntry(ctx, claim, isDelivered ? toldBy(draft.news) : null);
}

async function sendToDevice(
  ctx: Context,
  message: PushMessage,
): Promise<"sent" | "dead-token" | "failed" | undefined> {
  try {
    const outcome = await ctx.pushSender?.send(message);
    if (outcome === "dead-token") await dropDevice(ctx, message.token);
    return outcome;
  } catch (error) {
    warn(`Push ${message.id} failed: ${String(error)}`);
    return "failed";
  }
}
