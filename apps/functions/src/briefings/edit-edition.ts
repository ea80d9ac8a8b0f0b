import { BriefingItem } from "@dawnwatch/shared/models/briefing";
import { CveId, DocumentId } from "@dawnwatch/shared/models/common";
import { pick } from "es-toolkit";
import { z } from "zod";
import { articles } from "../news/stored-article";
import { readAll } from "../platform/collections";
import type { Context } from "../platform/context";
import { guardedWrite } from "../platform/guarded-write";
import { refusal } from "../platform/refusals";
import { selectFields } from "../platform/select-fields";
import { readSettings } from "../platform/settings";
import { cves } from "../vulnerabilities/stored-cve";
import { getBadges, getArticleCredit, getCveCredit } from "./compose/item-text";
import { EDITION_ITEMS, editions, createNotFoundError, getInitialStatus, Edition } from "./edition";
import { estimateReadMinutes } from "./reading-time";
import { createStory, createCveStory } from "./stories/story";

const Text = z.string().trim().min(1);

// Derived fields are accepted and ignored, so that an edition can be read, edited and sent back.
const ItemRewrite = z.strictObject({
  ...BriefingItem.partial().shape,
  headline: Text.max(300),
  text: Text.max(2000),
  takeaway: Text.max(600).nullish(),
  articleId: DocumentId.nullish(),
  cveId: CveId.nullish(),
});

export const Rewrite = z.strictObject({
  ...Edition.partial().shape,
  title: Text.max(300),
  /** In reading order. Without them, only the title changes. */
  items: z.array(ItemRewrite).min(1).max(EDITION_ITEMS.max).optional(),
});

/** Replaces the text of the edition of `date`, and creates the edition if there is none. */
export async function rewriteEdition(
  ctx: Context,
  date: string,
  { title, items: itemRewrites }: z.infer<typeof Rewrite>,
): Promise<Edition> {
  const settings = await readSettings(ctx);
  const rewrittenItems =
    itemRewrites &&
    (await Promise.all(itemRewrites.map((item, index) => resolveItem(ctx, item, index))));
  const now = ctx.contentNow().toISOString();
  const defaults = {
    id: date,
    date,
    status: getInitialStatus(settings),
    draftedAt: now,
    cutoff: now,
    articleCount: 0,
  };
  return guardedWrite(editions(ctx).doc(date), (current) => {
    const items = rewrittenItems ?? current?.items;
    if (!items)
      throw refusal("invalid-argument", "items: A new edition needs items", { field: "items" });
    return {
      ...defaults,
      ...current,
      title,
      items,
      readMinutes: estimateReadMinutes(title, items),
      rewritten: true,
    };
  });
}

/** Takes the credit, and any badge that `rewrite` omits, from the linked article or CVE. */
async function resolveItem(
  ctx: Context,
  { articleId, cveId = null, takeaway = null, ...rewrite }: z.infer<typeof ItemRewrite>,
  index: number,
): Promise<BriefingItem> {
  const createFieldError = (name: string, cause: string): Error =>
    refusal("invalid-argument", `items.${index}.${name}: ${cause}`, {
      field: `items.${index}.${name}`,
    });
  const cve = cveId ? (await cves(ctx).doc(cveId).get()).data() : undefined;
  const operatorFields = {
    ...pick(rewrite, ["headline", "text", "category", "severity", "sector", "zeroDay"]),
    order: index + 1,
    cveId,
    takeaway,
    kev: cve?.kev ?? false,
  };
  if (!articleId) {
    if (!cveId) throw createFieldError("articleId", "Link the item to an article or a CVE");
    if (!cve) throw createFieldError("cveId", `There is no record of ${cveId}`);
    return { ...getCveCredit(cve), ...getBadges(createCveStory(cve)), ...operatorFields };
  }
  const article = (await articles(ctx).doc(articleId).get()).data();
  if (!article?.visible)
    throw createFieldError("articleId", "Readers cannot open an article with this id");
  const story = createStory([article], new Map(cve && [[cve.id, cve]]));
  return {
    ...getArticleCredit(article),
    ...getBadges(story),
    sourceCount: await readSourceCount(ctx, article.storyId),
    ...operatorFields,
  };
}

async function readSourceCount(ctx: Context, storyId: string): Promise<number> {
  const members = await readAll(
    selectFields(articles(ctx).where("storyId", "==", storyId), ["lead", "otherSourceCount"]),
  );
  return 1 + (members.find((member) => member.lead)?.otherSourceCount ?? 0);
}

export async function setEditionStatus(
  ctx: Context,
  date: string,
  status: Edition["status"],
): Promise<Edition> {
  return guardedWrite(editions(ctx).doc(date), (current) => {
    if (!current) throw createNotFoundError(date);
    return { ...current, status };
  });
}
