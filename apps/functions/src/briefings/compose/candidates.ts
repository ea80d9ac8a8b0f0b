import { DAY_MS } from "@dawnwatch/shared/time";
import { pick } from "es-toolkit";
import type { EditionInput } from "../edition-input";
import { hasExploitationHeadline } from "../stories/exploitation";
import { scoreImportance } from "../stories/importance";
import { hasSharedId, type EventMatcher } from "../stories/same-event";
import { createStory, getListingTime, getReportTimes, type Story } from "../stories/story";
import { createCatalogStories, linkCatalogEntries } from "./catalog-entries";
import { detectEscalation, type EscalationKind } from "./escalation";
import { composeItemText, type ItemText } from "./item-text";
import { coversStory, listPreviousCoverage, type Coverage } from "./previous-coverage";

/** A quiet day uses unpublished stories up to this age. */
const MAX_AGE_DAYS = 6;
const NEW_CATALOG_ENTRY_BONUS = 1;
const PENALTIES = { noReportInLastDay: 1, perDayOfAge: 0.6 };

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

  return [...stories.filter(isRecent), ...catalogStories].flatMap((unlinkedStory) => {
    const story = linkCatalogEntries(unlinkedStory, catalogStories, isSameEvent);
    const coverage = allCoverage.filter((previous) => coversStory(previous, story, isSameEvent));
    const candidate =
      coverage.length === 0
        ? createCandidate(story, null, input)
        : createUpdateCandidate(story, coverage, input);
    return candidate ?? [];
  });
}

/** A candidate from the articles that report an escalation of `story`, or null if there is none. */
function createUpdateCandidate(
  story: Story,
  coverage: Coverage[],
  input: EditionInput,
): Candidate | null {
  const escalation = detectEscalation(story, coverage);
  if (!escalation) return null;
  const { kind, articles } = escalation;
  const update =
    articles.length > 0
      ? { ...createStory(articles, input.cves), ...pick(story, ["cves", "cveIds", "zeroDay"]) }
      : story;
  // A match by text similarity is too uncertain to cite the previous edition.
  const previousDate = coverage.find((previous) => hasSharedId(previous.story, story))?.date;
  return createCandidate(update, previousDate ? { kind, previousDate } : null, input);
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
  // The first report of attacks makes an older vulnerability story new again.
  const attackReport = story.exploited && story.articles.find(hasExploitationHeadline);
  const ageDays = attackReport
    ? getAgeDays(attackReport.publishedAt, input)
    : Math.max(...reportAges);
  const hasNewCatalogEntry = story.cves.some(
    (cve) => cve.exploitedSince && getAgeDays(getListingTime(cve), input) <= MAX_AGE_DAYS,
  );
  return (
    (hasNewCatalogEntry ? NEW_CATALOG_ENTRY_BONUS : 0) -
    (Math.min(...reportAges) > 1 ? PENALTIES.noReportInLastDay : 0) -
    Math.min(Math.floor(ageDays), MAX_AGE_DAYS) * PENALTIES.perDayOfAge
  );
}

function getAgeDays(time: string, { dueAt }: EditionInput): number {
  return Math.max(0, (dueAt.getTime() - Date.parse(time)) / DAY_MS);
}
