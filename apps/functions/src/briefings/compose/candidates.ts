import { DAY_MS } from "@dawnwatch/shared/time";
import { compact } from "es-toolkit";
import type { EditionInput } from "../edition-input";
import { hasExploitationHeadline } from "../stories/exploitation";
import { scoreImportance } from "../stories/importance";
import { hasSharedId, type EventMatcher } from "../stories/same-event";
import {
  createStory,
  getListingTime,
  getReportTimes,
  type NewsItem,
  type Story,
} from "../stories/story";
import { createCatalogStories, linkCatalogEntries } from "./catalog-entries";
import { detectEscalation, type EscalationKind } from "./escalation";
import { composeItemText, type ItemText } from "./item-text";
import { coversStory, listPreviousCoverage, type Coverage } from "./previous-coverage";

/** A quiet day uses unpublished stories up to this age. */
const MAX_AGE_DAYS = 6;
const NEW_CATALOG_ENTRY_BONUS = 1;
const PENALTIES = { noReportInLastDay: 1, perDayOfAge: 0.5 };

export interface Candidate {
  story: Story;
  itemText: ItemText;
  score: number;
  /** Set if the edition of `previousDate` covered the story before it escalated. */
  escalation: { kind: EscalationKind; previousDate: string } | null;
}

/** The recent stories and catalog entries that no previous edition covered, or that escalated. */
export function findCandidates(
  input: EditionInput,
  stories: Story[],
  isSameEvent: EventMatcher,
): Candidate[] {
  const isRecent = (story: Story): boolean =>
    getReportTimes(story).some((time) => getAgeDays(time, input) <= MAX_AGE_DAYS);
  const catalogStories = createCatalogStories(input.cves.values()).filter(isRecent);
  const allCoverage = listPreviousCoverage(input, stories);

  const linkEntries = (story: Story): Story =>
    linkCatalogEntries(story, catalogStories, isSameEvent);

  return [...stories.filter(isRecent), ...catalogStories].map(linkEntries).flatMap((story) => {
    const coverage = allCoverage.filter((previous) => coversStory(previous, story, isSameEvent));
    if (coverage.length === 0) {
      // A late article does not make an old story new.
      if (getStoryAgeDays(story, input) > MAX_AGE_DAYS) return [];
      return createCandidate(story, null, input) ?? [];
    }

    const escalation = detectEscalation(story, coverage);
    if (!escalation) return [];
    const { kind, articles } = escalation;
    // A match by text similarity is too uncertain to cite the previous item.
    const cited = coverage.find((previous) => hasSharedId(previous.story, story));
    const update = articles.length > 0 ? linkEntries(createUpdate(articles, cited, input)) : story;
    return createCandidate(update, cited ? { kind, previousDate: cited.date } : null, input) ?? [];
  });
}

/** The story of `articles`. If they cite no CVE, it keeps that of the `previous` item. */
function createUpdate(
  articles: NewsItem[],
  previous: Coverage | undefined,
  input: EditionInput,
): Story {
  const update = createStory(articles, input.cves);
  const previousCveId = previous?.item.cveId;
  if (update.cveIds.length > 0 || !previousCveId) return update;
  return { ...update, cveIds: [previousCveId], cves: compact([input.cves.get(previousCveId)]) };
}

function createCandidate(
  story: Story,
  escalation: Candidate["escalation"],
  input: EditionInput,
): Candidate | null {
  const itemText = composeItemText(story);
  if (!itemText) return null;
  return {
    story,
    itemText,
    escalation,
    score: scoreImportance(story) + scoreRecency(story, input),
  };
}

function scoreRecency(story: Story, input: EditionInput): number {
  const reportAges = getReportTimes(story).map((time) => getAgeDays(time, input));
  const hasNewCatalogEntry = story.cves.some(
    (cve) => cve.exploitedSince && getAgeDays(getListingTime(cve), input) <= MAX_AGE_DAYS,
  );
  return (
    (hasNewCatalogEntry ? NEW_CATALOG_ENTRY_BONUS : 0) -
    (Math.min(...reportAges) > 1 ? PENALTIES.noReportInLastDay : 0) -
    Math.floor(getStoryAgeDays(story, input)) * PENALTIES.perDayOfAge
  );
}

/** Measured from the first report of attacks if there is one, else from the first report. */
function getStoryAgeDays(story: Story, input: EditionInput): number {
  const attackReport = story.exploited && story.articles.find(hasExploitationHeadline);
  if (attackReport) return getAgeDays(attackReport.publishedAt, input);
  return Math.max(...getReportTimes(story).map((time) => getAgeDays(time, input)));
}

function getAgeDays(time: string, { dueAt }: EditionInput): number {
  return Math.max(0, (dueAt.getTime() - Date.parse(time)) / DAY_MS);
}
