import { FREE_BRIEFING_ITEMS } from "@dawnwatch/shared/plans";
import type { Edition } from "../edition";
import type { Material } from "../edition-input";
import { learnNames } from "../stories/names";
import { gatherStories } from "../stories/story";
import { findCandidates } from "./candidates";
import { chooseItems } from "./choose";
import { takeawayOf } from "./takeaway";
import { titleOf } from "./title";
import { badgesOf } from "./item-text";

export function composeEdition(material: Material): Pick<Edition, "title" | "items"> {
  const stories = gatherStories(material.articles, material.cves);
  const chosen = chooseItems(findCandidates(material, stories));
  return {
    // Free readers see the title, so it tells of their items alone.
    title: titleOf(chosen.slice(0, FREE_BRIEFING_ITEMS), learnNames(material.articles)),
    items: chosen.map((candidate, index) => ({
      order: index + 1,
      ...candidate.wording,
      ...badgesOf(candidate.story),
      takeaway: takeawayOf(candidate, material.date),
    })),
  };
}
