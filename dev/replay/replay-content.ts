import { addMs, DAY_MS } from "@dawnwatch/shared/time";
import type { Content } from "../stack/content";
import { dropOlder, readRecordings } from "./recordings";

const EDITION_DAYS = 3;

export const DEFAULT_REPLAY = { at: new Date("2026-08-15T13:00Z"), days: 60 };

export interface Replay {
  directory: string;
  at: Date;
  /** Of news before `at`. */
  days: number;
  /** Where the clock stands once the days from `at` have been played. */
  until?: Date;
}

export async function replayContent({ directory, at, days, until = at }: Replay): Promise<Content> {
  const data = dropOlder(await readRecordings(directory), at, days);
  if (!data.outlets.some(({ items }) => items.some((item) => new Date(item.publishedAt) <= until)))
    throw new Error(`${directory} holds no news from the ${days} days before ${at.toISOString()}.`);
  return {
    kind: "replay",
    clockOffsetMs: until.getTime() - Date.now(),
    local: { data, editionsFrom: addMs(at, -EDITION_DAYS * DAY_MS) },
  };
}
