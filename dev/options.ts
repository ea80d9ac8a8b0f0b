import { parseArgs } from "node:util";
import { DateTime } from "luxon";
import { typedPath } from "./command";
import { DEFAULT_REPLAY, type Replay } from "./replay/replay-content";

export interface DevOptions {
  live: boolean;
  replay?: Replay;
  lan: boolean;
  app: boolean;
}

export function parseDevOptions(args: string[]): DevOptions {
  const text = { type: "string" } as const;
  const flag = { type: "boolean", default: false } as const;
  const { values } = parseArgs({
    args,
    options: {
      live: flag,
      lan: flag,
      "no-app": flag,
      replay: text,
      at: text,
      days: text,
      until: text,
    },
  });
  const { live, lan, "no-app": noApp, replay: directory, ...period } = values;
  const options = { live, lan, app: !noApp };
  if (directory === undefined) {
    const [replayOption] = Object.keys(period);
    if (replayOption) throw new Error(`--${replayOption} needs --replay DIR.`);
    return options;
  }
  if (live) throw new Error("Choose either --live or --replay.");

  const at = period.at === undefined ? DEFAULT_REPLAY.at : parseTime("--at", period.at);
  const until = period.until === undefined ? at : parseTime("--until", period.until);
  const days = Number(period.days ?? DEFAULT_REPLAY.days);
  if (!Number.isInteger(days) || days < 1 || days > 3650)
    throw new Error("--days takes a whole number from 1 to 3650.");
  if (until < at) throw new Error(`--until is before the replay's start, ${at.toISOString()}.`);
  return { ...options, replay: { directory: typedPath(directory), at, days, until } };
}

/** UTC unless it names a zone. A bare day means 13:00, when its briefing and EPSS file are out. */
function parseTime(option: string, text: string): Date {
  const [day, time = "13:00"] = text
    .trim()
    .toUpperCase()
    .split(/[T ](.*)/);
  const dateTime = DateTime.fromISO(`${day}T${time}`, { zone: "utc" });
  if (!dateTime.isValid) throw new Error(`${option} takes a time such as 2026-08-15T13:00Z.`);
  return dateTime.toJSDate();
}
