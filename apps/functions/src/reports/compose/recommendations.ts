import { formatCount } from "@dawnwatch/shared/format";
import { shorten } from "@dawnwatch/shared/shorten";
import { FRAMEWORKS } from "@dawnwatch/shared/vocabulary";
import { compact, orderBy, sortBy, sumBy } from "es-toolkit";
import { composeItemText } from "../../briefings/compose/item-text";
import { formatList } from "../format";
import {
  MAX_HEADLINES,
  MAX_LENGTH,
  MAX_SECTION_ITEMS,
  type StoredRecommendation,
} from "../report-text";
import type { ExploitedProduct } from "./flaws-to-fix";
import type { SelectedEvent } from "./key-events";
import { createCveEvent, type DistinctSelector, type MonthEvent } from "./month-events";
import { PLAYBOOK } from "./playbook";
import { TOPICS, type Topic } from "./topics";

const MAX_NAMED_PRODUCTS = 3;

interface MonthFindings {
  events: MonthEvent[];
  keyEvents: SelectedEvent[];
  /** By descending urgency. */
  products: ExploitedProduct[];
}

interface TopicEvidence {
  topic: Topic;
  hasKeyEvent: boolean;
  storyCount: number;
  products: ExploitedProduct[];
  citedEvents: MonthEvent[];
}

/**
 * Every key event's topic gets its action, and the best-scoring other topics fill the list, which
 * is then sorted by deadline.
 */
export function selectRecommendations(
  findings: MonthFindings,
  takeDistinct: DistinctSelector,
): StoredRecommendation[] {
  const candidates = collectEvidence(findings, takeDistinct).filter(
    ({ citedEvents }) => citedEvents.length > 0,
  );
  const ranked = orderBy(candidates, ["hasKeyEvent", scoreEvidence], ["desc"]);
  const selected = ranked.slice(0, MAX_SECTION_ITEMS);
  return sortBy(selected, [({ topic }) => PLAYBOOK[topic].deadlineDays]).map(toRecommendation);
}

function collectEvidence(
  { events, keyEvents, products }: MonthFindings,
  takeDistinct: DistinctSelector,
): TopicEvidence[] {
  const productEvents = products.map((product) => ({ ...createCveEvent(product.cve), product }));
  const rankedEvents = orderBy([...events, ...productEvents], ["score"], ["desc"]);
  return TOPICS.map((topic) => {
    const hasPrimaryTopic = ({ topics }: MonthEvent): boolean => topics[0] === topic;
    return {
      topic,
      hasKeyEvent: keyEvents.some(hasPrimaryTopic),
      storyCount: events.filter(({ topics }) => topics.includes(topic)).length,
      products: productEvents.filter(hasPrimaryTopic).map(({ product }) => product),
      citedEvents: takeDistinct(
        [...keyEvents, ...rankedEvents].filter(hasPrimaryTopic),
        MAX_HEADLINES,
      ),
    };
  });
}

/** Uses only the cited events: by story count, the same topics would win every month. */
function scoreEvidence({ citedEvents }: TopicEvidence): number {
  return sumBy(citedEvents, ({ score }) => score);
}

function toRecommendation(evidence: TopicEvidence): StoredRecommendation {
  const { action, owner, deadlineDays, question, clauses } = PLAYBOOK[evidence.topic];
  return {
    text: action,
    rationale: composeRationale(evidence),
    owner,
    timeFrame: `Within ${deadlineDays} days`,
    question,
    events: evidence.citedEvents.map(toCitation),
    clauses: FRAMEWORKS.flatMap((framework) =>
      clauses[framework].map((clause) => ({ framework, clause })),
    ),
  };
}

function composeRationale({ storyCount, products }: TopicEvidence): string {
  const cveCount = sumBy(products, ({ otherCves }) => 1 + otherCves.length);
  const counts = compact([
    storyCount > 0 && formatCount(storyCount, "story", "stories"),
    cveCount > 0 && formatCount(cveCount, "newly exploited flaw"),
  ]);
  const productNames = compact(products.map(({ name }) => name)).slice(0, MAX_NAMED_PRODUCTS);
  const reason = `Prompted by ${formatList(counts)} this month.`;
  return productNames.length > 0 ? `${reason} Start with ${formatList(productNames)}.` : reason;
}

function toCitation({ story }: MonthEvent): StoredRecommendation["events"][number] {
  const itemText = composeItemText(story);
  const [firstArticle] = story.articles;
  return {
    title: shorten(itemText?.headline ?? firstArticle?.title ?? "", MAX_LENGTH.title),
    articleId: itemText?.articleId ?? firstArticle?.id ?? null,
    cveId: story.cves[0]?.id ?? null,
  };
}
