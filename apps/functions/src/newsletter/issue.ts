import { appPaths, getLinkedPath } from "@dawnwatch/shared/app-paths";
import { formatCount, formatShortDay } from "@dawnwatch/shared/format";
import type { ArticleLink } from "@dawnwatch/shared/models/article";
import type { BriefingItem } from "@dawnwatch/shared/models/briefing";
import { SEVERITY_LABELS, type Severity } from "@dawnwatch/shared/severity";
import { CATEGORY_LABELS } from "@dawnwatch/shared/vocabulary";
import type { ReadableEdition } from "../briefings/edition-for-plan";
import { toSingleLine } from "../content/single-line";
import { formatDay } from "../reports/format";

export interface Link {
  text: string;
  url: string;
}

export interface Badge {
  text: string;
  color: Severity;
}

export interface IssueItem extends Pick<BriefingItem, "order" | "text" | "takeaway"> {
  category: string;
  badges: Badge[];
  headline: Link;
  credit: Link;
  publishedOn: string;
}

export interface IssuePost extends Link {
  sourceName: string;
}

/** The content of one day's mail, shared by its HTML and text parts. Every text is one line. */
export interface Issue {
  date: string;
  title: string;
  dateline: string;
  items: IssueItem[];
  /** Counts the items that the recipient's plan excludes. */
  lockedNote: string | null;
  action: Link;
  posts: IssuePost[];
}

export const POSTS_HEADING = "From the blogs";
export const FOOTER_TEXT =
  "You get this mail because you subscribed to the Dawnwatch daily briefing.";

export function composeIssue(
  edition: ReadableEdition,
  posts: ArticleLink[],
  appUrl: string,
): Issue {
  const { date, readMinutes, lockedCount } = edition;
  const isPreview = lockedCount > 0;
  const itemArticleIds = edition.items.map((item) => item.articleId);
  return {
    date,
    title: toSingleLine(edition.title),
    dateline: `${formatDay(date)} · ${isPreview ? "Free edition" : `${readMinutes} min read`}`,
    items: edition.items.map((item) =>
      toIssueItem(item, appUrl + (getLinkedPath(item) ?? appPaths.briefing(date))),
    ),
    lockedNote: isPreview
      ? `${formatCount(lockedCount, "more item")} in today’s full briefing`
      : null,
    action: isPreview
      ? { text: "Read it all with Premium", url: appUrl + appPaths.paywall }
      : { text: "Open in Dawnwatch", url: appUrl + appPaths.briefing(date) },
    posts: posts
      .filter((post) => !itemArticleIds.includes(post.id))
      .map((post) => ({
        text: toSingleLine(post.title),
        url: appUrl + appPaths.article(post.id),
        sourceName: toSingleLine(post.sourceName),
      })),
  };
}

function toIssueItem(item: BriefingItem, itemUrl: string): IssueItem {
  const otherSources =
    item.sourceCount > 1 ? ` and ${formatCount(item.sourceCount - 1, "other")}` : "";
  return {
    order: item.order,
    category: CATEGORY_LABELS[item.category],
    badges: getBadges(item),
    headline: { text: toSingleLine(item.headline), url: itemUrl },
    text: toSingleLine(item.text),
    takeaway: item.takeaway && toSingleLine(item.takeaway),
    credit: {
      text: toSingleLine(item.sourceName) + otherSources,
      url: normaliseHttpUrl(item.sourceUrl) ?? itemUrl,
    },
    publishedOn: formatShortDay(item.publishedAt),
  };
}

function getBadges({ severity, kev, zeroDay }: BriefingItem): Badge[] {
  const badges: Badge[] = [];
  if (severity) badges.push({ text: SEVERITY_LABELS[severity], color: severity });
  if (kev) badges.push({ text: "Known exploited", color: "critical" });
  if (zeroDay) badges.push({ text: "Zero-day", color: "critical" });
  return badges;
}

/** Null unless `url` is a valid http or https URL. */
function normaliseHttpUrl(url: string): string | null {
  return /^https?:\/\//i.test(url) && URL.canParse(url) ? new URL(url).href : null;
}
