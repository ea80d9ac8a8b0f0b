import type { Queue } from "../../platform/services";

export const pollQueue: Queue<{ sourceId: string }> = "pollFeed";

export const POLL_EVERY_MINUTES = 5;
export const POLL_TIMEOUT_SECONDS = 180;

/** The job record that holds a source's lease, cursor and health. */
export function pollJobId(sourceId: string): string {
  return `feed-${sourceId}`;
}
