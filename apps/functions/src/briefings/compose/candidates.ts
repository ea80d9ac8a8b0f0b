import { DAY_MS } from "@dawnwatch/shared/time";
import { getCveAsOf, type Material } from "../edition-input";
import { scoreImportance } from "../stories/importance";
import { isSameEvent } from "../stories/same-event";
import { storyOf, createCveStory, type Story } from "../stories/story";
import { composeItemText, type Wording } from "./item-text";

/** A quiet day reaches back this far for stories not yet told. */
const REACH_DAYS = 6;
const POINTS_LOST = { notFromLastDay: 1.5, eachDaySinceItBroke: 0.5, toldBefore: 1 };

export interface Candidate {
  story: Story;
  wording: Wording;
  score: number;
  /** The date of the edition that told it before it escalated. */
  toldOn: string | null;
}

interface Told {
  /** As it stood then. */
  story: Story;
  date: string;
  cutoff: string;
}

/** The stories and newly exploited flaws that could be items: new, or escalated since last told. */
export function findCandidates(material: Material, stories: Story[]): Candidate[] {
  const told = toldStories(material, stories);
  const flaws = [...material.cves.values()].filter((cve) => cve.exploitedSince).map(createCveStory);
  const daysOld = (moment: string | undefined): number =>
    Math.max(0, (material.dueAt.getTime() - Date.parse(moment ?? "")) / DAY_MS);

  return [...stories, ...flaws].flatMap((whole) => {
    if (daysOld(momentsOf(whole).at(-1)) > REACH_DAYS) return [];
    const tellings = told.filter((one) => isSameEvent(one.story, whole));
    const story = tellings.length > 0 ? escalationOf(whole, tellings, material) : whole;
    const wording = story && composeItemText(story);
    if (!wording) return [];
    const moments = momentsOf(story);
    const score =
      scoreImportance(story) -
      (daysOld(moments.at(-1)) > 1 ? POINTS_LOST.notFromLastDay : 0) -
      Math.floor(daysOld(moments[0])) * POINTS_LOST.eachDaySinceItBroke -
      (tellings.length > 0 ? POINTS_LOST.toldBefore : 0);
    return { story, wording, score, toldOn: tellings[0]?.date ?? null };
  });
}

/** When it was in the news, oldest first. Catalogs give only a day, and add to it in the evening. */
function momentsOf({ articles, cves }: Story): string[] {
  return articles.length > 0
    ? articles.map((article) => article.publishedAt)
    : cves.map((cve) => `${cve.exploitedSince}T18:00:00.000Z`);
}

/** Latest first. */
function toldStories({ earlier, cves }: Material, stories: Story[]): Told[] {
  const storyOfArticle = new Map(
    stories.flatMap((story) => story.articles.map((article) => [article.id, story])),
  );
  return earlier.flatMap(({ date, cutoff, items }) => {
    const known = new Map(Array.from(cves, ([id, cve]) => [id, getCveAsOf(cve, cutoff)]));
    return items.flatMap(({ articleId, cveId }) => {
      const articles = storyOfArticle
        .get(articleId ?? "")
        ?.articles.filter(({ id, publishedAt }) => id === articleId || publishedAt <= cutoff);
      if (articles) return { story: storyOf(articles, known), date, cutoff };
      const cve = known.get(cveId ?? "");
      return cve ? { story: createCveStory(cve), date, cutoff } : [];
    });
  });
}

/** The story since it was last told, if attacks have begun, turned to ransomware or proved larger. */
function escalationOf(whole: Story, tellings: Told[], { cves }: Material): Story | null {
  const since = whole.articles.filter((one) => tellings.every((t) => one.publishedAt > t.cutoff));
  if (since.length === 0 && whole.articles.length > 0) return null;
  const now = since.length > 0 ? storyOf(since, cves) : whole;
  const isNew = (holds: (story: Story) => boolean): boolean =>
    holds(now) && !tellings.some(({ story }) => holds(story));
  const escalated =
    isNew((story) => story.exploited) ||
    isNew((story) => story.exploited && story.category === "ransomware") ||
    (now.incident && now.scale >= 2 && isNew((story) => story.scale >= now.scale));
  return escalated ? now : null;
}
