import { html, raw } from "hono/html";

/** Markup whose interpolated values are escaped. */
export type Html = ReturnType<typeof html>;

/** The app's colours. Some mail clients keep only inline styles, so light is inline and dark overrides. */
const COLORS = {
  text: { light: "#000000", dark: "#ffffff" },
  muted: { light: "#5c5c66", dark: "#a0a0a8" },
  accent: { light: "#00686b", dark: "#3fd0c9" },
  page: { light: "#ffffff", dark: "#000000" },
  card: { light: "#f4f4f6", dark: "#141416" },
  critical: { light: "#b3201a", dark: "#ff7b72" },
  criticalTint: { light: "#eedfe0", dark: "#3a2425" },
  high: { light: "#964400", dark: "#ffa657" },
  highTint: { light: "#ebe2dd", dark: "#3a2b20" },
  medium: { light: "#6f5a00", dark: "#e3c54a" },
  mediumTint: { light: "#e7e5dd", dark: "#35301e" },
  low: { light: "#2a5c99", dark: "#8fb8e8" },
  lowTint: { light: "#e0e5ed", dark: "#282e38" },
};
type ColorName = keyof typeof COLORS;

const DARK_RULES = Object.entries(COLORS)
  .map(
    ([name, { dark }]) =>
      `.${name}{color:${dark}!important}.on-${name}{background:${dark}!important}`,
  )
  .join("");
const DARK_STYLE = raw(`<style>@media (prefers-color-scheme:dark){${DARK_RULES}}</style>`);
const BODY_CSS = "margin:0;font:16px/1.5 -apple-system,'Segoe UI',Roboto,Arial,sans-serif";

/** An element's `class` and `style` attributes. `css` is not escaped, so it must be a constant. */
export function buildStyle(color: ColorName, css: string, background?: ColorName): Html {
  const backgroundCss = background ? `background:${COLORS[background].light};` : "";
  const classes = background ? `${color} on-${background}` : color;
  return raw(`class="${classes}" style="color:${COLORS[color].light};${backgroundCss}${css}"`);
}

export const BUTTON_STYLE = buildStyle(
  "page",
  "display:inline-block;padding:12px 24px;border:0;border-radius:24px;font:inherit;font-weight:600;text-decoration:none;cursor:pointer",
  "accent",
);
const BODY_STYLE = buildStyle("text", BODY_CSS, "page");
const BRAND_STYLE = buildStyle("accent", "margin:0 0 24px;font-size:20px;font-weight:700");
const HEADING_STYLE = buildStyle("text", "margin:0 0 16px;font-size:26px;line-height:1.2");
const PARAGRAPH_STYLE = buildStyle("text", "margin:0 0 20px");
const FOOTNOTE_STYLE = buildStyle("muted", "margin:28px 0 0;font-size:14px");

export function renderHeading(text: string): Html {
  return html`<h1 ${HEADING_STYLE}>${text}</h1>`;
}

export function renderParagraph(text: string): Html {
  return html`<p ${PARAGRAPH_STYLE}>${text}</p>`;
}

export function renderFootnote(content: string | Html): Html {
  return html`<p ${FOOTNOTE_STYLE}>${content}</p>`;
}

/** The frame of all mails and web pages. Inboxes show `previewText` beside the subject. */
export async function renderDocument(
  title: string,
  content: Html,
  previewText?: string,
): Promise<string> {
  const document = await html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width,initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <meta name="format-detection" content="telephone=no,date=no" />
        <title>${title}</title>
        ${DARK_STYLE}
      </head>
      <body ${BODY_STYLE}>
        ${previewText && html`<div style="display:none">${previewText}</div>`}
        <table
          role="presentation"
          align="center"
          style="width:100%;max-width:600px;table-layout:fixed"
        >
          <tr>
            <td role="main" style="padding:28px 16px 40px;overflow-wrap:break-word">
              <p ${BRAND_STYLE}>Dawnwatch</p>
              ${content}
            </td>
          </tr>
        </table>
      </body>
    </html>`;
  return document.toString();
}
