import { setTimeout as sleep } from "node:timers/promises";
import { addMs } from "@dawnwatch/shared/time";
import { collection } from "../platform/collections";
import type { Context } from "../platform/context";
import { download, DownloadError, type Download, type DownloadOptions } from "../platform/download";
import { guardedWrite } from "../platform/guarded-write";

export type Provider = "nvd" | "kev" | "euvd" | "epss";

/** Shared by all jobs and tasks, which share no memory. On the real clock. */
const gates = collection<{ closedUntil?: string; nextTurnAt?: string }>("providerGates");

/** A download that keeps to the provider's last Retry-After, whichever run was given it. */
export async function askProvider(
  ctx: Context,
  provider: Provider,
  url: string,
  options: DownloadOptions,
): Promise<Download | null> {
  const gate = gates(ctx).doc(provider);
  const closedUntil = (await gate.get()).data()?.closedUntil;
  if (closedUntil && new Date(closedUntil) > ctx.realNow())
    throw new Error(`The provider asked not to be called before ${closedUntil}`);
  try {
    return await download(url, options);
  } catch (error) {
    const waitMs = requestedWaitMs(error);
    if (waitMs > 0)
      await gate.set({ closedUntil: addMs(ctx.realNow(), waitMs).toISOString() }, { merge: true });
    throw error;
  }
}

function requestedWaitMs(error: unknown): number {
  return error instanceof DownloadError && error.retryAt ? error.retryAt.getTime() - Date.now() : 0;
}

/** Books the next moment that lies `pauseMs` after everyone else's, and waits for it. */
export async function waitForTurn(
  ctx: Context,
  provider: Provider,
  pauseMs: number,
): Promise<void> {
  if (pauseMs === 0) return;
  const { nextTurnAt } = await guardedWrite(gates(ctx).doc(provider), (gate) => {
    const turn = Math.max(ctx.realNow().getTime(), new Date(gate?.nextTurnAt ?? 0).getTime());
    return { ...gate, nextTurnAt: new Date(turn + pauseMs).toISOString() };
  });
  await sleep(Math.max(0, Date.parse(nextTurnAt) - pauseMs - ctx.realNow().getTime()));
}
