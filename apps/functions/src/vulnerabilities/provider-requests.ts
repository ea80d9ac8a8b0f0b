import { addMs } from "@dawnwatch/shared/time";
import { collection } from "../platform/collections";
import type { Context } from "../platform/context";
import { download, DownloadError, type Download, type DownloadOptions } from "../platform/download";
import { guardedWrite } from "../platform/guarded-write";

type Provider = "nvd" | "kev" | "euvd" | "epss";

/** Stored because jobs and tasks share no memory. Both times are on the real clock. */
const throttles = collection<{ retryAt?: string; nextSlotAt?: string }>("providerThrottles");

/** Downloads `url`, unless a Retry-After that any run received from `provider` is still in force. */
export async function downloadFromProvider(
  ctx: Context,
  provider: Provider,
  url: string,
  options: DownloadOptions,
): Promise<Download | null> {
  const throttle = throttles(ctx).doc(provider);
  const retryAt = (await throttle.get()).data()?.retryAt;
  if (retryAt && new Date(retryAt) > ctx.realNow())
    throw new Error(`The provider's Retry-After blocks requests until ${retryAt}`);
  try {
    return await download(url, options);
  } catch (error) {
    const delayMs = getRetryAfterMs(error);
    if (delayMs > 0)
      await throttle.set({ retryAt: addMs(ctx.realNow(), delayMs).toISOString() }, { merge: true });
    throw error;
  }
}

/** The remaining delay of the response's Retry-After header, or 0 if it had none. */
export function getRetryAfterMs(error: unknown): number {
  return error instanceof DownloadError && error.retryAt ? error.retryAt.getTime() - Date.now() : 0;
}

/** Reserves a start time `intervalMs` after the last reserved one, and returns the delay until it. */
export async function reserveRequestSlot(
  ctx: Context,
  provider: Provider,
  intervalMs: number,
): Promise<number> {
  if (intervalMs === 0) return 0;
  const { nextSlotAt } = await guardedWrite(throttles(ctx).doc(provider), (throttle) => {
    const slotMs = Math.max(ctx.realNow().getTime(), new Date(throttle?.nextSlotAt ?? 0).getTime());
    return { ...throttle, nextSlotAt: new Date(slotMs + intervalMs).toISOString() };
  });
  return Math.max(0, Date.parse(nextSlotAt) - intervalMs - ctx.realNow().getTime());
}
