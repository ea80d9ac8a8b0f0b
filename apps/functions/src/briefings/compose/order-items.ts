import { orderBy } from "es-toolkit";
import type { Story } from "../stories/story";
import type { Candidate } from "./candidates";

const CATALOG_ENTRY_PENALTIES = { prominentVendor: 0.5, otherVendor: 2.5 };
const MIN_PROMINENT_VENDOR_STORIES = 2;

/**
 * Most important first. A catalog entry that no outlet reported leads only if its vendor is often in
 * `stories`, which is the best available proxy for how widely the product is deployed.
 */
export function orderItems(items: Candidate[], stories: Story[]): Candidate[] {
  const getRankingScore = ({ story, score }: Candidate): number => {
    if (story.articles.length > 0) return score;
    const vendorStories = stories.filter(({ companies }) =>
      companies.some((company) => story.companies.includes(company)),
    );
    return vendorStories.length >= MIN_PROMINENT_VENDOR_STORIES
      ? score - CATALOG_ENTRY_PENALTIES.prominentVendor
      : score - CATALOG_ENTRY_PENALTIES.otherVendor;
  };
  return orderBy(items, [getRankingScore], ["desc"]);
}
