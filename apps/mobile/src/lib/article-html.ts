import { appPaths } from "@dawnwatch/shared/app-paths";
import { findCveMentions } from "@dawnwatch/shared/cve-ids";
import type { Theme } from "@/constants/theme";

export const ARTICLE_FONT_SIZE = 17;
export const ARTICLE_LINE_HEIGHT = 1.55;

interface ArticleHtmlOptions {
  theme: Theme;
  appUrl: string;
  /** In CSS pixels, including the user's font scale. */
  fontSize: number;
  fontFaces?: string;
}

/** Wraps the sanitized `bodyHtml` in a document whose CSP blocks scripts and remote resources. */
export function buildArticleHtml(
  bodyHtml: string,
  { theme, appUrl, fontSize, fontFaces = "" }: ArticleHtmlOptions,
): string {
  const { colors, scheme } = theme;
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; font-src 'self'; base-uri 'none'; form-action 'none'">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Article</title>
<style>
  ${fontFaces}
  html { color-scheme: ${scheme}; background: ${colors.background}; -webkit-text-size-adjust: none; }
  body { display: flow-root; margin: 0; color: ${colors.text}; overflow-wrap: break-word; font: ${fontSize}px/${ARTICLE_LINE_HEIGHT} Inter, system-ui, sans-serif; }
  body > :first-child { margin-top: 0; }
  body > :last-child { margin-bottom: 0; }
  h1, h2, h3, h4, h5, h6 { font-size: 1.1em; line-height: 1.3; margin: 1.4em 0 0.5em; }
  a[href] { color: ${colors.accent}; }
  hr { border: 0; border-top: 1px solid ${colors.line}; }
  dd { margin-left: 1.3em; }
  ul, ol { padding-left: 1.3em; }
  blockquote { margin: 1em 0; padding-left: 1em; border-left: 3px solid ${colors.line}; color: ${colors.muted}; }
  pre { padding: 12px; border-radius: 12px; background: ${colors.card}; white-space: pre-wrap; }
  pre, code, table { font-size: 0.88em; }
  table { display: block; overflow-x: auto; border-collapse: collapse; }
  /* Without a limit, one file hash takes the whole width from the other columns. */
  th, td { max-width: 45vw; padding: 6px 10px; border: 1px solid ${colors.line}; text-align: left; vertical-align: top; }
  td > :first-child { margin-top: 0; }
  td > :last-child { margin-bottom: 0; }
</style>
<body>${linkCveIds(bodyHtml, appUrl)}</body>
</html>`;
}

/** The sanitizer escapes `<` and `>` in text and attributes, so a regex can tokenize `html`. */
function linkCveIds(html: string, appUrl: string): string {
  let insideLink = false;
  return html.replace(/<[^>]*>|[^<]+/g, (token) => {
    if (/^<\/?a[\s>]/.test(token)) insideLink = token[1] !== "/";
    if (insideLink || token.startsWith("<")) return token;
    return findCveMentions(token).reduceRight(
      (text, { id, start, end }) =>
        `${text.slice(0, start)}<a href="${appUrl}${appPaths.cve(id)}">${text.slice(start, end)}</a>${text.slice(end)}`,
      token,
    );
  });
}
