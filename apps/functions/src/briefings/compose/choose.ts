import { maxBy } from "es-toolkit";
import { EDITION_ITEMS } from "../edition";
import { isSameEvent } from "../stories/same-event";
import type { Candidate } from "./candidates";

/** Past the fifth item, a story must be worth this to lengthen the read. */
const WORTH_A_PLACE = 3;
const POINTS_LOST = { eachOfSameCategory: 1.25, eachOnSameCompany: 1 };

/** The best first. Each pick lowers the worth of what is like it, which mixes the categories. */
export function chooseItems(candidates: Candidate[]): Candidate[] {
  const chosen: Candidate[] = [];
  const worthOf = ({ story: { category, companies, exploited }, score }: Candidate): number => {
    const sameCategory = chosen.filter(({ story }) => story.category === category);
    const sameCompany = chosen.filter(
      ({ story }) => companies[0] && story.companies[0] === companies[0],
    );
    return (
      score -
      // Variety is a poor reason to leave out an attack under way.
      sameCategory.length * POINTS_LOST.eachOfSameCategory * (exploited ? 0.5 : 1) -
      sameCompany.length * POINTS_LOST.eachOnSameCompany
    );
  };

  let left = candidates;
  while (chosen.length < EDITION_ITEMS.max) {
    const best = maxBy(left, worthOf);
    if (!best || (chosen.length >= EDITION_ITEMS.min && worthOf(best) < WORTH_A_PLACE)) break;
    chosen.push(best);
    left = left.filter((other) => other !== best && !isSameEvent(best.story, other.story));
  }
  return chosen;
}
