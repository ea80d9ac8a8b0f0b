import { addMs, HOUR_MS } from "@dawnwatch/shared/time";

const PUSHES_PER_HOUR = 10;

/** When the hour next has room for a push, or null if it has room now. */
export function cappedUntil(sentAt: string[], now: Date): Date | null {
  const oldest = sentAt.at(-PUSHES_PER_HOUR);
  const roomAt = oldest ? addMs(oldest, HOUR_MS) : now;
  return roomAt > now ? roomAt : null;
}

export function withPushSent(sentAt: string[], now: Date): string[] {
  return [...sentAt, now.toISOString()].slice(-PUSHES_PER_HOUR);
}
