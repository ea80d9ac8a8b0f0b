import { severityRank } from "@dawnwatch/shared/severity";
import { sumBy } from "es-toolkit";
import type { Theme } from "../../news/classify/themes";
import { isNewsHeadline } from "./best-excerpt";
import { reportsExploitation } from "./exploitation";
import type { NewsItem, Story } from "./story";

/** Attacks of these kinds reach many organisations at once. */
const HIGH_EXPOSURE_THEMES: Theme[] = ["Edge device", "Supply chain", "OT"];
const SECURITY_AGENCY = /\b(?:CISA|FBI|NSA|NCSC|ENISA|CERT|Europol)\b/;
const PRODUCT_NEWS =
  /\b(?:launch(?:es)?|unveils|introduces|previews|rolls out|releases?|released|adds|expands|raises|acquires|to acquire|features?|outage)\b/i;
const TOOL_NEWS = /\b(?:tool|framework|scanner)\b/i;
const AI_NEWS =
  /\b(?:AI (?:agent|model|assistant|browser|coding)s?|LLMs?|Claude|ChatGPT|GPT|OpenAI|Gemini)\b/i;
/** Crime against individuals, which a security team cannot act on. */
const PERSONAL_HARM =
  /\b(?:sextortion|sexual|nudes?|explicit|girls|child(?:ren)?|teens?|romance|CSAM)\b/i;

/** From below 0 for a product announcement to about 13 for a zero-day that every outlet reports. */
export function scoreImportance(story: Story): number {
  const { articles, category } = story;
  const holdsForMost = (predicate: (article: NewsItem) => boolean): boolean =>
    articles.length > 0 && articles.filter(predicate).length >= articles.length / 2;
  const isAboutExploitation = articles.length === 0 || articles.some(reportsExploitation);
  const isMinor =
    story.sourceCount === 1 &&
    severityRank(story.severity) < severityRank("high") &&
    !story.incident &&
    !story.exploited;
  const criteria: [weight: number, value: number | boolean][] = [
    [2, Math.log2(story.sourceCount)],
    // Only a catalog entry can lack a severity.
    [0.75, severityRank(story.severity ?? "high")],
    [1, story.exploited],
    [2.5, story.exploited && isAboutExploitation],
    [0.5, story.zeroDay],
    [0.75, story.incident],
    // Outside an incident, the scale is potential harm, such as a product's install base.
    [story.incident ? 0.6 : 0.2, story.scale],
    [0.5, category === "ransomware"],
    [0.75, holdsForMost(({ tags }) => tags.some((tag) => HIGH_EXPOSURE_THEMES.includes(tag)))],
    [0.75, !story.exploited && holdsForMost(({ title }) => SECURITY_AGENCY.test(title))],
    [-0.75, isMinor],
    [-1.5, isMinor && holdsForMost(({ title }) => TOOL_NEWS.test(title))],
    // Outlets cover laboratory results on AI models more widely than their risk warrants.
    [
      -0.75,
      !story.incident && !story.exploited && holdsForMost(({ title }) => AI_NEWS.test(title)),
    ],
    [-1, category === "publication" && !holdsForMost(({ tags }) => tags.includes("Policy"))],
    [-2, category === "publication" && holdsForMost(({ title }) => PRODUCT_NEWS.test(title))],
    [-2, !story.incident && holdsForMost(({ title }) => PERSONAL_HARM.test(title))],
    [-1, articles.length > 0 && !articles.some(({ title }) => isNewsHeadline(title))],
  ];
  return sumBy(criteria, ([weight, value]) => weight * Number(value));
}
