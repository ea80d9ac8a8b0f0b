import { compact } from "es-toolkit";
import { POSTS_HEADING, WHY_SENT, type Issue } from "./issue";

export function issueText(issue: Issue, unsubscribeUrl: string): string {
  const { title, dateline, items, locked, action, posts } = issue;
  const paragraphs = [
    [`Dawnwatch · ${dateline}`, title],
    ...items.map(({ order, headline, labels, text, takeaway, credit }) => [
      `${order}. ${headline.text}`,
      labels.map((label) => label.text).join(" · "),
      text,
      takeaway,
      `Source: ${credit.text}, ${credit.url}`,
    ]),
    [locked, `${action.text}: ${action.url}`],
    ...(posts.length > 0 ? [[POSTS_HEADING]] : []),
    ...posts.map((post) => [`${post.text} (${post.sourceName})`, post.url]),
    [WHY_SENT, `Unsubscribe: ${unsubscribeUrl}`],
  ];
  return `${paragraphs.map((lines) => compact(lines).join("\n")).join("\n\n")}\n`;
}
