import type { MailMessage, PushMessage } from "@dawnwatch/functions/platform/services";
import { html, raw } from "hono/html";

type Html = ReturnType<typeof html>;

const SHOWN = 50;
const STYLE = `
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif }
  body { max-width: 46rem; margin: 2rem auto; padding: 0 1rem; overflow-wrap: anywhere }
  details, article { padding: .75rem 0; border-top: 1px solid #8885 }
  summary { cursor: pointer }
  small { display: block; opacity: .75 }
  iframe { width: 100%; height: 28rem; margin-top: .75rem; border: 0; border-radius: .5rem; background: #fff }
`;

export function inboxPage(mails: MailMessage[], pushes: PushMessage[]): Html {
  return html`<!doctype html>
    <html lang="en">
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>Dawnwatch dev inbox</title>
      <style>
        ${raw(STYLE)}
      </style>
      <h1>Dev inbox</h1>
      <p>What the local server has sent, newest first. <a href="/">Refresh</a></p>
      <h2>Mail</h2>
      ${list(mails, mailEntry, "No mail yet. Ask the app for a sign-in code.")}
      <h2>Pushes</h2>
      ${list(pushes, pushEntry, "No pushes yet.")}
    </html>`;
}

function list<Item>(
  items: Item[],
  entry: (item: Item, index: number) => Html,
  empty: string,
): Html {
  return items.length > 0 ? html`${items.slice(0, SHOWN).map(entry)}` : html`<p>${empty}</p>`;
}

function mailEntry(mail: MailMessage, index: number): Html {
  return html`<details ${index === 0 ? "open" : ""}>
    <summary><b>${mail.subject}</b><small>To ${mail.to}</small></summary>
    <iframe
      title="${mail.subject}"
      sandbox="allow-popups allow-popups-to-escape-sandbox"
      srcdoc="${`${mail.html}<base target="_blank">`}"
    ></iframe>
  </details>`;
}

function pushEntry(push: PushMessage): Html {
  return html`<article>
    <b>${push.title}</b>
    <div>${push.body}</div>
    <small>Opens ${push.url} on ${push.token}</small>
  </article>`;
}
