import { editions } from "@dawnwatch/functions/briefings/edition";
import { range } from "es-toolkit";

/** Stores an edition as given. Each of `items` overrides the fields of a plain item. */
export async function addEdition({ ctx }, { date, items = range(6).map(() => ({})), ...fields }) {
  const edition = {
    id: date,
    date,
    title: "A Norvane zero-day, and ransomware at Halden Health",
    readMinutes: 3,
    status: "published",
    rewritten: false,
    draftedAt: ctx.contentNow().toISOString(),
    cutoff: ctx.contentNow().toISOString(),
    articleCount: items.length,
    ...fields,
    items: items.map((item, index) => ({
      order: index + 1,
      headline: `Headline ${index + 1}`,
      text: `The text of item ${index + 1}.`,
      takeaway: null,
      articleId: `article-${index + 1}`,
      cveId: null,
      isBlog: false,
      category: "threat",
      severity: "medium",
      sector: null,
      kev: false,
      zeroDay: false,
      sourceName: "Wire Report",
      sourceUrl: `https://wire.example.test/${index + 1}`,
      publishedAt: ctx.contentNow().toISOString(),
      sourceCount: 1,
      ...item,
    })),
  };
  await editions(ctx).doc(date).set(edition);
  return edition;
}
