import { isEqual } from "es-toolkit";
import type { Context } from "../platform/context";
import { guardedWrite } from "../platform/guarded-write";
import { readSettings } from "../platform/settings";
import { composeEdition } from "./compose/compose-edition";
import { editions, getInitialStatus, type Edition } from "./edition";
import { getDraftingTime, getEditionDate } from "./edition-day";
import { readEditionInput } from "./edition-input";
import { estimateReadMinutes } from "./reading-time";

interface DraftOptions {
  /** By default now or, for a past edition, its drafting time. */
  cutoff?: string;
  discardRewrite?: boolean;
}

/**
 * Drafts the edition of `date` by rule. A new one is published if the settings say so, and an
 * existing one keeps its status. Returns undefined if there are no items or no changes.
 */
export async function draftEdition(
  ctx: Context,
  date: string,
  options: DraftOptions = {},
): Promise<Edition | undefined> {
  const settings = await readSettings(ctx);
  const now = ctx.contentNow();
  const dueAt = getDraftingTime(date, settings);
  const isPast = date < getEditionDate(now, settings);
  const cutoff = options.cutoff ?? (isPast ? dueAt : now).toISOString();
  const input = await readEditionInput(ctx, { date, dueAt, cutoff });
  const text = composeEdition(input);
  if (text.items.length === 0) return undefined;

  return guardedWrite(editions(ctx).doc(date), (current): Edition | undefined => {
    if (current?.rewritten && !options.discardRewrite) return undefined;
    const drafted = { ...text, rewritten: false, articleCount: input.articles.length };
    if (current && isEqual({ ...current, ...drafted }, current)) return undefined;
    return {
      ...drafted,
      id: date,
      date,
      readMinutes: estimateReadMinutes(text.title, text.items),
      status: current?.status ?? getInitialStatus(settings),
      draftedAt: current?.draftedAt ?? now.toISOString(),
      cutoff,
    };
  });
}
