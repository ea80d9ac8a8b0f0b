import { html } from "hono/html";
import { BUTTON_STYLE, renderDocument, renderHeading, renderParagraph } from "./layout";

/** With `button`, the page posts back to its own address. */
function page(title: string, text: string, button?: string): Promise<string> {
  const form =
    button && html`<form method="post"><button ${BUTTON_STYLE}>${button}</button></form>`;
  return renderDocument(title, html`${renderHeading(title)} ${renderParagraph(text)} ${form}`);
}

export const pages = {
  askToSubscribe: (email: string): Promise<string> =>
    page("Confirm your subscription", `We will send the daily briefing to ${email}.`, "Subscribe"),
  subscribed: (): Promise<string> =>
    page(
      "You are subscribed",
      "Your first briefing arrives within a day. Every mail has a link to unsubscribe.",
    ),
  askToUnsubscribe: (): Promise<string> =>
    page(
      "Stop the daily briefing?",
      "This ends the newsletter and nothing else. Sign-in codes still arrive.",
      "Unsubscribe",
    ),
  unsubscribed: (): Promise<string> =>
    page(
      "You are unsubscribed",
      "We will send no more briefings. You can subscribe again in the app, on Today.",
    ),
  expiredLink: (): Promise<string> =>
    page("This link has expired", "Subscribe again in the app, on Today, to get a new one."),
  brokenLink: (): Promise<string> =>
    page(
      "This link does not work",
      "It may have been cut short. Use the whole link from our latest mail.",
    ),
};
