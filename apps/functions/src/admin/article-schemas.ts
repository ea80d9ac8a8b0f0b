import { Article } from "@dawnwatch/shared/models/article";
import { ArticleRow } from "@dawnwatch/shared/models/article-row";
import { CveId, DocumentId } from "@dawnwatch/shared/models/common";
import { SEVERITIES } from "@dawnwatch/shared/severity";
import { CATEGORIES, SECTORS } from "@dawnwatch/shared/vocabulary";
import { uniq } from "es-toolkit";
import { z } from "zod";
import { MAX_CVE_IDS, MAX_TITLE_LENGTH } from "../news/article-draft";
import { THEMES } from "../news/classify/themes";
import { MAX_BODY_BYTES } from "../news/text/clean-html";
import { MAX_SUMMARY_LENGTH } from "../news/text/summarise";
import { createEnumSchema, createLineSchema, DateText, WebUrl } from "./news-fields";

const visibilityFields = {
  promo: z.boolean().describe("Hidden as an advert or off topic"),
  withdrawn: z.boolean().describe("Hidden by the operator"),
};
export const OperatorRow = ArticleRow.extend(visibilityFields);
export const OperatorArticle = Article.extend({
  ...visibilityFields,
  corrected: z.array(z.string()).describe("The fields that polling no longer changes"),
});

const Item = z.strictObject({
  title: createLineSchema(MAX_TITLE_LENGTH),
  summary: z.string().max(MAX_BODY_BYTES),
  sourceName: createLineSchema(80),
  sourceUrl: WebUrl,
  publishedAt: DateText.nullish(),
});
const BodyHtml = z.string().max(MAX_BODY_BYTES);

export const NewArticle = Item.extend({
  bodyHtml: BodyHtml.nullish(),
  isBlog: z.boolean().nullish(),
});

export const Correction = Item.extend({
  ...ArticleRow.pick({ incident: true, isBlog: true }).shape,
  ...visibilityFields,
  category: createEnumSchema(CATEGORIES),
  severity: createEnumSchema(SEVERITIES),
  summary: createLineSchema(MAX_SUMMARY_LENGTH),
  bodyHtml: BodyHtml,
  publishedAt: DateText,
  companies: z.array(createLineSchema(80)).max(20).overwrite(uniq),
  sectors: z.array(createEnumSchema(SECTORS)).overwrite(uniq),
  tags: z.array(createEnumSchema(THEMES)).overwrite(uniq),
  cveIds: z.array(CveId).max(MAX_CVE_IDS).overwrite(uniq),
  storyId: DocumentId.nullable().describe("Another article's story, or null to stand alone"),
}).partial();

/** Not strict, so that rows of a labelled data set can be sent unchanged. */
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
