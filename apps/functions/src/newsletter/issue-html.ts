import { html } from "hono/html";
import { POSTS_HEADING, WHY_SENT, type Issue, type IssueItem, type Link } from "./issue";
import { BUTTON, footnote, heading, renderDocument, styled, type Html, type Ink } from "./layout";

const CARD = styled("text", "margin:12px 0;padding:16px;border-radius:16px", "card");
const SMALL = styled("muted", "margin:0 0 4px;font-size:14px");
const SUBHEADING = styled("text", "margin:0 0 8px;font-size:18px;line-height:1.3");
const PROSE = styled("text", "margin:0 0 10px");
const TAKEAWAY = styled("accent", "margin:0 0 10px;font-weight:600");

export function issueHtml(issue: Issue, unsubscribeUrl: string): Promise<string> {
  const { title, dateline, items, locked, action, posts } = issue;
  return renderDocument(
    title,
    html`<p ${SMALL}>${dateline}</p>
      ${heading(title)} ${items.map(itemCard)}
      <div style="margin:24px 0 32px;text-align:center">
        ${locked && html`<h2 ${SUBHEADING}>${locked}</h2>`}
        <a href="${action.url}" ${BUTTON}>${action.text}</a>
      </div>
      ${posts.length > 0 && html`<h2 ${SUBHEADING}>${POSTS_HEADING}</h2>`} ${posts.map(postRow)}
      ${footnote(html`${WHY_SENT} ${link({ text: "Unsubscribe", url: unsubscribeUrl }, "muted")}`)}`,
  );
}

function itemCard({ order, labels, headline, text, takeaway, credit }: IssueItem): Html {
  const badges = labels.map(
    (label) => html` · <b ${styled(label.ink, "white-space:nowrap")}>${label.text}</b>`,
  );
  return html`<div ${CARD}>
    <p ${SMALL}><b ${styled("accent", "")}>${order}</b>${badges}</p>
    <h2 ${SUBHEADING}>${link(headline, "text", "text-decoration:none")}</h2>
    <p ${PROSE}>${text}</p>
    ${takeaway && html`<p ${TAKEAWAY}>${takeaway}</p>`}
    <p ${SMALL}>Source: ${link(credit, "muted")}</p>
  </div>`;
}

function postRow(post: Issue["posts"][number]): Html {
  return html`<p ${PROSE}>
    ${link(post, "accent", "font-weight:600;text-decoration:none")}<br />
    <span ${SMALL}>${post.sourceName}</span>
  </p>`;
}

function link({ text, url }: Link, ink: Ink, css = ""): Html {
  return html`<a href="${url}" ${styled(ink, css)}>${text}</a>`;
}
