import type { BriefingItem } from "@dawnwatch/shared/models/briefing";

/** Below the usual 240, because the text is dense with names and numbers. */
const WORDS_PER_MINUTE = 200;

export function estimateReadMinutes(title: string, items: BriefingItem[]): number {
  const texts = items.flatMap(({ headline, text, takeaway }) => [headline, text, takeaway ?? ""]);
  const words = [title, ...texts].join(" ").match(/\S+/g) ?? [];
  return Math.ceil(words.length / WORDS_PER_MINUTE);
}
