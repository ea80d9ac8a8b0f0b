import { appPaths } from "@dawnwatch/shared/app-paths";
import type { ArticleLink } from "@dawnwatch/shared/models/article";
import type { BriefingItem } from "@dawnwatch/shared/models/briefing";
import { SEVERITY_LABELS } from "@dawnwatch/shared/severity";
import { CATEGORY_LABELS } from "@dawnwatch/shared/vocabulary";
import { compact } from "es-toolkit";
import type { ReadableEdition } from "../briefings/edition-for-plan";
import { formatCount, formatDay } from "../reports/format";
import type { Ink } from "./layout";

export interface Link {
  text: string;
  url: string;
}

export interface IssueItem extends Pick<BriefingItem, "order" | "text" | "takeaway"> {
  labels: { text: string; ink: Ink }[];
  headline: Link;
  credit: Link;
}

/** All that one day's mail says, which its HTML and text parts each lay out. */
export interface Issue {
  title: string;
  dateline: string;
  items: IssueItem[];
  /** What the reader's plan leaves out. */
  locked: string | null;
  action: Link;
  posts: (Link & { sourceName: string })[];
}

export const POSTS_HEADING = "From the blogs";
export const WHY_SENT = "You get this mail because you subscribed to the Dawnwatch daily briefing.";

export function composeIssue(
  edition: ReadableEdition,
  posts: ArticleLink[],
  appUrl: string,
): Issue {
  const { title, date, readMinutes, lockedCount } = edition;
  const editionPath = appPaths.briefing(date);
  const pathOf = ({ articleId, cveId }: BriefingItem): string =>
    (articleId && appPaths.article(articleId)) || (cveId && appPaths.cve(cveId)) || editionPath;
  return {
    title,
    dateline: `${formatDay(date)} · ${lockedCount > 0 ? "Free edition" : `${readMinutes} min read`}`,
    items: edition.items.map((item) => issueItem(item, appUrl + pathOf(item))),
    locked:
      lockedCount > 0 ? `${formatCount(lockedCount, "more item")} in today’s full briefing` : null,
    action:
      lockedCount > 0
        ? { text: "Read it all with Premium", url: appUrl + appPaths.paywall }
        : { text: "Open in Dawnwatch", url: appUrl + editionPath },
    posts: posts.map((post) => ({
      text: post.title,
      url: appUrl + appPaths.article(post.id),
      sourceName: post.sourceName,
    })),
  };
}

function issueItem(item: BriefingItem, url: string): IssueItem {
  const { order, text, takeaway, severity, sourceName, sourceUrl, sourceCount } = item;
  return {
    order,
    text,
    takeaway,
    labels: compact<IssueItem["labels"][number] | false | null>([
      { text: CATEGORY_LABELS[item.category], ink: "muted" },
      severity && { text: SEVERITY_LABELS[severity], ink: severity },
      item.kev && { text: "Known exploited", ink: "critical" },
      item.zeroDay && { text: "Zero-day", ink: "critical" },
    ]),
    headline: { text: item.headline, url },
    credit: {
      text:
        sourceCount > 1 ? `${sourceName} and ${formatCount(sourceCount - 1, "other")}` : sourceName,
      url: /^https?:\/\//i.test(sourceUrl) ? sourceUrl : url,
    },
  };
}
