import { html } from "hono/html";
import type { Context } from "../platform/context";
import type { MailMessage } from "../platform/services";
import type { Issue } from "./issue";
import { renderIssueHtml } from "./issue-html";
import { renderIssueText } from "./issue-text";
import {
  BUTTON_STYLE,
  renderDocument,
  renderFootnote,
  renderHeading,
  renderParagraph,
} from "./layout";
import { unsubscribeUrl } from "./links";
import { addressIdOf, CONFIRMATION_HOURS } from "./subscribers";

export async function buildDailyMail(
  ctx: Pick<Context, "config">,
  to: string,
  issue: Issue,
): Promise<MailMessage> {
  const url = unsubscribeUrl(ctx, to);
  return {
    to,
    subject: `Dawnwatch: ${issue.title}`,
    text: renderIssueText(issue, url),
    html: await renderIssueHtml(issue, url),
    messageId: `<${issue.date}.${addressIdOf(to)}@${new URL(ctx.config.appUrl).hostname}>`,
    // RFC 8058: mail clients unsubscribe by a POST to this address.
    headers: {
      "List-Unsubscribe": `<${url}>`,
      "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
    },
  };
}

export async function buildConfirmationMail(to: string, url: string): Promise<MailMessage> {
  const subject = "Confirm your Dawnwatch subscription";
  const offer = "Confirm this address to get the day’s essential cybersecurity news in one mail.";
  const terms = `The link works for ${CONFIRMATION_HOURS} hours. If you did not ask for it, ignore this message and you will not be subscribed.`;
  const button = html`<a href="${url}" ${BUTTON_STYLE}>Confirm subscription</a>`;
  return {
    to,
    subject,
    text: `${offer}\n\n${url}\n\n${terms}\n`,
    html: await renderDocument(
      subject,
      html`${renderHeading("One step left")} ${renderParagraph(offer)} ${button}
      ${renderFootnote(terms)}`,
    ),
  };
}
