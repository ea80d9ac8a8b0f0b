import { maxBy, sumBy } from "es-toolkit";
import { EDITION_ITEMS } from "../edition";
import { isPatchTuesdayRelease } from "../stories/patch-tuesday";
import type { EventMatcher } from "../stories/same-event";
import type { Story } from "../stories/story";
import type { Candidate } from "./candidates";

/** An edition that has its minimum of items takes only candidates with at least this score. */
const MIN_OPTIONAL_ITEM_SCORE = 3.5;
const PENALTIES = {
  sameCategory: 1.1,
  sameCategoryIfExploited: 0.6,
  sameCompany: 0.75,
  bothCatalogEntries: 1,
};

/** Greedy selection by score. Each selected item penalises similar ones, to mix the categories. */
export function selectItems(candidates: Candidate[], isSameEvent: EventMatcher): Candidate[] {
  const selected: Candidate[] = [];
  let remaining = candidates.filter((candidate) => !isCoveredByArticle(candidate, candidates));
  while (selected.length < EDITION_ITEMS.max) {
    if (selected.length === EDITION_ITEMS.min)
      remaining = remaining.filter(({ score }) => score >= MIN_OPTIONAL_ITEM_SCORE);
    const best = maxBy(
      remaining,
      ({ story, score }) => score - sumBy(selected, (item) => getPenalty(story, item.story)),
    );
    if (!best) break;
    selected.push(best);
    remaining = remaining.filter(
      (candidate) => candidate !== best && !isSameEvent(best.story, candidate.story),
    );
  }
  return selected;
}

/** An outlet's report on a catalog entry reads better than the CVE's description. */
function isCoveredByArticle({ story }: Candidate, candidates: Candidate[]): boolean {
  return (
    story.articles.length === 0 &&
    candidates.some((other) => other.story.cves[0] === story.cves[0] && replacesEntry(other))
  );
}

/** A report that predates the attacks cannot replace a catalog entry, except on Patch Tuesday. */
function replacesEntry({ story, itemText }: Candidate): boolean {
  return (
    isPatchTuesdayRelease(story) ||
    story.articles.some(({ id, exploitation }) => id === itemText.articleId && exploitation)
  );
}

function getPenalty(story: Story, selectedStory: Story): number {
  const [company] = story.companies;
  const categoryPenalty = story.exploited
    ? PENALTIES.sameCategoryIfExploited
    : PENALTIES.sameCategory;
  const areCatalogEntries = story.articles.length === 0 && selectedStory.articles.length === 0;
  return (
    (areCatalogEntries ? PENALTIES.bothCatalogEntries : 0) +
    (story.category === selectedStory.category ? categoryPenalty : 0) +
    (company && company === selectedStory.companies[0] ? PENALTIES.sameCompany : 0)
  );
}
