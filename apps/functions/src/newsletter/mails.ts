import { html } from "hono/html";
import type { Context } from "../platform/context";
import type { MailMessage } from "../platform/services";
import type { Issue } from "./issue";
import { issueHtml } from "./issue-html";
import { issueText } from "./issue-text";
import { BUTTON, footnote, heading, paragraph, renderDocument } from "./layout";
import { unsubscribeUrl } from "./links";
import { addressIdOf, CONFIRMATION_HOURS } from "./subscribers";

export async function dailyMail(
  ctx: Pick<Context, "config">,
  to: string,
  date: string,
  issue: Issue,
): Promise<MailMessage> {
  const url = unsubscribeUrl(ctx, to);
  return {
    to,
    subject: `Dawnwatch: ${issue.title}`.replace(/[\s\p{Cc}]+/gu, " "),
    text: issueText(issue, url),
    html: await issueHtml(issue, url),
    messageId: `<${date}.${addressIdOf(to)}@${new URL(ctx.config.appUrl).hostname}>`,
    // RFC 8058: mail clients unsubscribe by a POST to this address.
    headers: {
      "List-Unsubscribe": `<${url}>`,
      "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
    },
  };
}

export async function confirmationMail(to: string, url: string): Promise<MailMessage> {
  const subject = "Confirm your Dawnwatch subscription";
  const offer = "Confirm this address to get the day’s essential cybersecurity news in one mail.";
  const terms = `The link works for ${CONFIRMATION_HOURS} hours. If you did not ask for it, ignore this message and you will not be subscribed.`;
  const button = html`<a href="${url}" ${BUTTON}>Confirm subscription</a>`;
  return {
    to,
    subject,
    text: `${offer}\n\n${url}\n\n${terms}\n`,
    html: await renderDocument(
      subject,
      html`${heading("One step left")} ${paragraph(offer)} ${button} ${footnote(terms)}`,
    ),
  };
}
