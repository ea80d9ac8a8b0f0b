import { compact } from "es-toolkit";
import { FOOTER_TEXT, POSTS_HEADING, type Issue } from "./issue";

export function renderIssueText(issue: Issue, unsubscribeUrl: string): string {
  const { title, dateline, items, lockedNote, action, posts } = issue;
  const paragraphs = [
    [`Dawnwatch · ${dateline}`, title],
    ...items.map((item) => [
      `${item.order}. ${item.headline.text}`,
      [item.category, ...item.badges.map((badge) => badge.text)].join(" · "),
      item.text,
      item.takeaway,
      `Source: ${item.credit.text}, ${item.publishedOn}`,
      item.credit.url,
    ]),
    [lockedNote, `${action.text}: ${action.url}`],
    ...(posts.length > 0 ? [[POSTS_HEADING]] : []),
    ...posts.map((post) => [`${post.text} (${post.sourceName})`, post.url]),
    [FOOTER_TEXT, `Unsubscribe: ${unsubscribeUrl}`],
  ];
  return `${paragraphs.map((lines) => compact(lines).join("\n")).join("\n\n")}\n`;
}
