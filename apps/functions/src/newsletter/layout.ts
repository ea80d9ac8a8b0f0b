import { html, raw } from "hono/html";

/** Markup in which every value was escaped as it was put in. */
export type Html = ReturnType<typeof html>;

/** The app's colours. Mail clients keep only inline styles, so light is inline and dark overrides. */
const INKS = {
  text: { light: "#000000", dark: "#ffffff" },
  muted: { light: "#5c5c66", dark: "#a0a0a8" },
  accent: { light: "#00686b", dark: "#3fd0c9" },
  page: { light: "#ffffff", dark: "#000000" },
  card: { light: "#f4f4f6", dark: "#141416" },
  critical: { light: "#b3201a", dark: "#ff7b72" },
  high: { light: "#964400", dark: "#ffa657" },
  medium: { light: "#6f5a00", dark: "#e3c54a" },
  low: { light: "#2a5c99", dark: "#8fb8e8" },
};
export type Ink = keyof typeof INKS;

const DARK_RULES = Object.entries(INKS)
  .map(
    ([ink, { dark }]) => `.${ink}{color:${dark}!important}.on-${ink}{background:${dark}!important}`,
  )
  .join("");
const DARK_STYLE = raw(`<style>@media (prefers-color-scheme:dark){${DARK_RULES}}</style>`);
const BODY = "margin:0;font:16px/1.5 -apple-system,'Segoe UI',Roboto,Arial,sans-serif";

/** The attributes of an element that is written in `ink`, on `ground` if given. */
export function styled(ink: Ink, css: string, ground?: Ink): Html {
  const fill = ground ? `background:${INKS[ground].light};` : "";
  const classes = ground ? `${ink} on-${ground}` : ink;
  return raw(`class="${classes}" style="color:${INKS[ink].light};${fill}${css}"`);
}

export const BUTTON = styled(
  "page",
  "display:inline-block;padding:12px 24px;border:0;border-radius:24px;font:inherit;font-weight:600;text-decoration:none;cursor:pointer",
  "accent",
);

export function heading(text: string): Html {
  return html`<h1 ${styled("text", "margin:0 0 12px;font-size:26px;line-height:1.2")}>${text}</h1>`;
}

export function paragraph(content: string | Html): Html {
  return html`<p ${styled("text", "margin:0 0 20px")}>${content}</p>`;
}

export function footnote(content: string | Html): Html {
  return html`<p ${styled("muted", "margin:28px 0 0;font-size:14px")}>${content}</p>`;
}

/** The frame of the newsletter's mails and web pages. */
export async function renderDocument(title: string, content: Html): Promise<string> {
  const page = await html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width,initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <title>${title}</title>
        ${DARK_STYLE}
      </head>
      <body ${styled("text", BODY, "page")}>
        <table
          role="presentation"
          align="center"
          style="width:100%;max-width:600px;table-layout:fixed"
        >
          <tr>
            <td role="main" style="padding:28px 16px 40px;overflow-wrap:break-word">
              <p ${styled("accent", "margin:0 0 24px;font-size:20px;font-weight:700")}>Dawnwatch</p>
              ${content}
            </td>
          </tr>
        </table>
      </body>
    </html>`;
  return page.toString();
}
