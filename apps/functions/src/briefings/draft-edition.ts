import { articles } from "../news/stored-article";
import { readAll } from "../platform/collections";
import type { Context } from "../platform/context";
import { readSettings } from "../platform/settings";
import { editions, type Edition } from "./edition";
import { draftingTimeOf } from "./edition-day";

/** Drafts the edition of `date` from what was out by its drafting time. */
export async function draftEdition(ctx: Context, date: string): Promise<Edition | undefined> {
  const settings = await readSettings(ctx);
  const leads = await readAll(
    articles(ctx)
      .where("lead", "==", true)
      .where("publishedAt", "<=", draftingTimeOf(date, settings).toISOString())
      .orderBy("publishedAt", "desc")
      .limit(6),
  );
  if (leads.length === 0) return undefined;
  const edition: Edition = {
    id: date,
    date,
    title: leads[0]?.title ?? "",
    readMinutes: 2,
    status: settings.autoPublishBriefings ? "published" : "draft",
    items: leads.map((lead, index) => ({
      order: index + 1,
      headline: lead.title,
      text: lead.summary,
      takeaway: null,
      articleId: lead.id,
      cveId: null,
      isBlog: lead.isBlog,
      category: lead.category,
      severity: lead.severity,
      sector: lead.sectors[0] ?? null,
      kev: false,
      zeroDay: false,
      sourceName: lead.sourceName,
      sourceUrl: lead.sourceUrl,
      sourceCount: lead.otherSourceCount + 1,
    })),
  };
  await editions(ctx).doc(date).set(edition);
  return edition;
}
