import { Article } from "@dawnwatch/shared/models/article";
import { ArticleRow } from "@dawnwatch/shared/models/article-row";
import { CveId, DocumentId } from "@dawnwatch/shared/models/common";
import { uniq } from "es-toolkit";
import { z } from "zod";
import { MAX_CVE_IDS, MAX_TITLE_LENGTH } from "../news/article-draft";
import { THEMES } from "../news/classify/themes";
import { MAX_BODY_BYTES } from "../news/text/readable-text";
import { MAX_SUMMARY_LENGTH } from "../news/text/summarise";
import { Line, WebAddress, WrittenDate } from "./news-fields";

const hiding = {
  promo: z.boolean().describe("Hidden as an advert or off topic"),
  withdrawn: z.boolean().describe("Hidden by the operator"),
};
export const OperatorRow = ArticleRow.extend(hiding);
export const OperatorArticle = Article.extend({
  ...hiding,
  corrected: z.array(z.string()).describe("The fields that polling no longer changes"),
});

const Item = z.strictObject({
  title: Line(MAX_TITLE_LENGTH),
  summary: z.string().max(MAX_BODY_BYTES),
  sourceName: Line(80),
  sourceUrl: WebAddress,
  publishedAt: WrittenDate.nullish(),
});
const BodyHtml = z.string().max(MAX_BODY_BYTES);

export const NewArticle = Item.extend({
  bodyHtml: BodyHtml.nullish(),
  isBlog: z.boolean().nullish(),
});

export const Correction = Item.extend({
  ...ArticleRow.pick({ category: true, severity: true, incident: true, isBlog: true }).shape,
  ...hiding,
  summary: Line(MAX_SUMMARY_LENGTH),
  bodyHtml: BodyHtml,
  publishedAt: WrittenDate,
  companies: z.array(Line(80)).max(20).overwrite(uniq),
  sectors: ArticleRow.shape.sectors.overwrite(uniq),
  tags: z.array(z.enum(THEMES)).overwrite(uniq),
  cveIds: z.array(CveId).max(MAX_CVE_IDS).overwrite(uniq),
  storyId: DocumentId.nullable().describe("Another article's story, or null to stand alone"),
}).partial();

/** Fields of a labelled file that the preview has no use for are ignored. */
export const PreviewItem = z.object({
  ...Item.shape,
  title: z.string().max(MAX_SUMMARY_LENGTH),
  tags: z.array(z.string().max(200)).max(200).optional(),
  author: z.string().max(200).optional(),
});
export const Preview = OperatorArticle.pick({
  category: true,
  severity: true,
  promo: true,
  incident: true,
  companies: true,
  sectors: true,
  cveIds: true,
  storyId: true,
});
