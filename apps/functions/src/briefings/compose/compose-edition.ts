import { FREE_BRIEFING_ITEMS } from "@dawnwatch/shared/plans";
import type { Edition } from "../edition";
import type { EditionInput } from "../edition-input";
import { createEventMatcher } from "../stories/same-event";
import { gatherStories, type Story } from "../stories/story";
import { findCandidates } from "./candidates";
import { describeIncidentContext } from "./incident-context";
import { getBadges } from "./item-text";
import { orderItems } from "./order-items";
import { selectItems } from "./select-items";
import { capitaliseFirstWord, countLetterCase, toMidSentenceCase } from "./sentence-case";
import { composeTakeaway } from "./takeaway";
import { composeTitle } from "./title";

export function composeEdition(input: EditionInput): Pick<Edition, "title" | "items"> {
  const stories = gatherStories(input.articles, input.cves);
  const isSameEvent = createEventMatcher(stories);
  const caseCounts = countLetterCase(input.articles);
  const candidates = findCandidates(input, stories, isSameEvent);
  const selected = orderItems(selectItems(candidates, isSameEvent), stories).map((candidate) => {
    const headline = toMidSentenceCase(candidate.itemText.headline, candidate.story, caseCounts);
    return { ...candidate, itemText: { ...candidate.itemText, headline } };
  });
  const describeContext = (story: Story): string | null => {
    const firstOfSector = selected.find(
      (item) => item.story.incident && item.story.sector === story.sector,
    );
    if (story !== firstOfSector?.story) return null;
    return describeIncidentContext(story, stories, { dueAt: input.dueAt, isSameEvent });
  };
  return {
    // Free readers see the title, so it uses only the items that they receive.
    title: composeTitle(selected.slice(0, FREE_BRIEFING_ITEMS)),
    items: selected.map((candidate, index) => ({
      order: index + 1,
      ...candidate.itemText,
      headline: capitaliseFirstWord(candidate.itemText.headline),
      ...getBadges(candidate.story),
      takeaway: composeTakeaway(candidate, input.date) ?? describeContext(candidate.story),
    })),
  };
}
