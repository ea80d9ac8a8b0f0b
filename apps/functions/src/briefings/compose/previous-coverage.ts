import type { BriefingItem } from "@dawnwatch/shared/models/briefing";
import { addDays } from "@dawnwatch/shared/time";
import { getCveAsOf, type EditionInput } from "../edition-input";
import { hasSharedId, type EventMatcher } from "../stories/same-event";
import { createCveStory, createStory, type Story } from "../stories/story";

const MAX_LISTING_DELAY_DAYS = 5;

/** An item of a previous edition. */
export interface Coverage {
  date: string;
  cutoff: string;
  item: BriefingItem;
  /** The item's story with all that is known now, which identifies the event. */
  story: Story;
  /** The same story as of `cutoff`. */
  storyAtCutoff: Story;
}

/** Newest edition first. */
export function listPreviousCoverage(input: EditionInput, stories: Story[]): Coverage[] {
  const storiesByArticleId = new Map(
    stories.flatMap((story) => story.articles.map((article) => [article.id, story])),
  );
  return input.previousEditions.flatMap(({ date, cutoff, items }) => {
    const cvesAtCutoff = new Map(
      Array.from(input.cves, ([id, cve]) => [id, getCveAsOf(cve, cutoff)]),
    );
    return items.flatMap((item) => {
      const story = storiesByArticleId.get(item.articleId ?? "");
      if (story) {
        const articles = story.articles.filter(
          ({ id, publishedAt }) => id === item.articleId || publishedAt <= cutoff,
        );
        return { date, cutoff, item, story, storyAtCutoff: createStory(articles, cvesAtCutoff) };
      }
      const cve = cvesAtCutoff.get(item.cveId ?? "");
      if (!cve) return [];
      return { date, cutoff, item, story: createCveStory(cve), storyAtCutoff: createCveStory(cve) };
    });
  });
}

export function coversStory(coverage: Coverage, story: Story, isSameEvent: EventMatcher): boolean {
  const { item } = coverage;
  // A named victim of a vulnerability is news even if the vulnerability is not.
  const isNewVictim = story.incident && story.companies.length > 0 && !coverage.story.incident;
  if (isNewVictim && item.category === "vulnerability") return false;
  const [cve] = story.cves;
  if (cve && `${item.cveId} ${item.text} ${item.takeaway}`.includes(cve.id)) return true;
  if (story.articles.length === 0 && !mayCoverCatalogEntry(coverage, story)) return false;
  if (hasSharedId(coverage.story, story)) return true;
  // Ransomware follows the first attacks on a CVE, so it cannot cover a report of those attacks.
  if (item.category === "ransomware" && story.category === "vulnerability") return false;
  return isSameEvent(coverage.storyAtCutoff, story);
}

/** Only a recent item with no CVE id of its own may stand for an entry whose id it lacks. */
function mayCoverCatalogEntry({ item, date }: Coverage, { cves: [entry] }: Story): boolean {
  return !item.cveId && (entry?.exploitedSince ?? "") <= addDays(date, MAX_LISTING_DELAY_DAYS);
}
