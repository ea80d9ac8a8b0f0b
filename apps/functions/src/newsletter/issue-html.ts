import { html } from "hono/html";
import {
  FOOTER_TEXT,
  POSTS_HEADING,
  type Badge,
  type Issue,
  type IssueItem,
  type IssuePost,
  type Link,
} from "./issue";
import {
  buildStyle,
  BUTTON_STYLE,
  renderDocument,
  renderFootnote,
  renderHeading,
  type Html,
} from "./layout";

const STYLES = {
  card: buildStyle("text", "margin:12px 0;padding:16px;border-radius:16px", "card"),
  caption: buildStyle("muted", "margin:0 0 4px;font-size:14px"),
  order: buildStyle("accent", ""),
  subheading: buildStyle("text", "margin:0 0 8px;font-size:18px;line-height:1.3"),
  text: buildStyle("text", "margin:0 0 12px"),
  takeaway: buildStyle(
    "text",
    "margin:0 0 12px;padding:10px 12px;border-radius:10px;font-size:15px;font-weight:600",
    "page",
  ),
  headlineLink: buildStyle("text", "text-decoration:none"),
  postLink: buildStyle("accent", "text-decoration:none"),
  mutedLink: buildStyle("muted", ""),
};
const BADGE_CSS =
  "display:inline-block;margin:0 2px 4px 0;padding:2px 8px;border-radius:6px;font-size:13px;font-weight:600";

export function renderIssueHtml(issue: Issue, unsubscribeUrl: string): Promise<string> {
  const { title, dateline, items, lockedNote, action, posts } = issue;
  const unsubscribeLink = renderLink(
    { text: "Unsubscribe", url: unsubscribeUrl },
    STYLES.mutedLink,
  );
  const content = html`<p ${STYLES.caption}>${dateline}</p>
    ${renderHeading(title)} ${items.map(renderItem)}
    <div style="margin:24px 0 36px;text-align:center">
      ${lockedNote && html`<h2 ${STYLES.subheading}>${lockedNote}</h2>`}
      ${renderLink(action, BUTTON_STYLE)}
    </div>
    ${posts.length > 0 && html`<h2 ${STYLES.subheading}>${POSTS_HEADING}</h2>`}
    ${posts.map(renderPost)} ${renderFootnote(html`${FOOTER_TEXT} ${unsubscribeLink}`)}`;
  return renderDocument(title, content, items[0]?.text);
}

function renderItem(item: IssueItem): Html {
  return html`<div ${STYLES.card}>
    <p ${STYLES.caption}><b ${STYLES.order}>${item.order}</b> · ${item.category}</p>
    <h2 ${STYLES.subheading}>${renderLink(item.headline, STYLES.headlineLink)}</h2>
    <p ${STYLES.caption}>${item.badges.map(renderBadge)}</p>
    <p ${STYLES.text}>${item.text}</p>
    ${item.takeaway && html`<p ${STYLES.takeaway}>${item.takeaway}</p>`}
    <p ${STYLES.caption}>
      ${renderLink(item.credit, STYLES.mutedLink)},
      <span style="white-space:nowrap">${item.publishedOn}</span>
    </p>
  </div>`;
}

function renderBadge({ text, color }: Badge): Html {
  return html`<span ${buildStyle(color, BADGE_CSS, `${color}Tint`)}>${text}</span> `;
}

function renderPost(post: IssuePost): Html {
  return html`<p ${STYLES.text}>
    ${renderLink(post, STYLES.postLink)}<br />
    <span ${STYLES.caption}>${post.sourceName}</span>
  </p>`;
}

function renderLink({ text, url }: Link, style: Html): Html {
  return html`<a href="${url}" ${style}>${text}</a>`;
}
