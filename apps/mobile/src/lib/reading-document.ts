import { appPaths } from "@dawnwatch/shared/app-paths";
import { findCveMentions } from "@dawnwatch/shared/cve-ids";
import type { Theme } from "@/constants/theme";

export const READING_FONT_SIZE = 17;
export const READING_LINE_HEIGHT = 1.55;

interface ReadingOptions {
  theme: Theme;
  appUrl: string;
  /** In CSS pixels, with the reader's text size applied. */
  fontSize: number;
  fontFaces?: string;
}

/** The page around an article's sanitised body. Its policy lets nothing run, and nothing load from outside. */
export function readingDocument(
  bodyHtml: string,
  { theme, appUrl, fontSize, fontFaces = "" }: ReadingOptions,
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
  body { display: flow-root; margin: 0; color: ${colors.text}; overflow-wrap: break-word; font: ${fontSize}px/${READING_LINE_HEIGHT} Inter, system-ui, sans-serif; }
  body > :first-child { margin-top: 0; }
  body > :last-child { margin-bottom: 0; }
  h1, h2, h3, h4, h5, h6 { font-size: 1.1em; line-height: 1.3; margin: 1.4em 0 0.5em; }
  a { color: ${colors.accent}; }
  ul, ol { padding-left: 1.3em; }
  blockquote { margin: 1em 0; padding-left: 1em; border-left: 3px solid ${colors.line}; color: ${colors.muted}; }
  pre { padding: 12px; border-radius: 12px; background: ${colors.card}; white-space: pre-wrap; }
  pre, code, table { font-size: 0.88em; }
  table { display: block; overflow-x: auto; border-collapse: collapse; }
  th, td { padding: 6px 10px; border: 1px solid ${colors.line}; text-align: left; vertical-align: top; }
</style>
<body>${linkCveIds(bodyHtml, appUrl)}</body>
</html>`;
}

/** The sanitiser escapes every other `<` and `>`, so tags can be told from text by them alone. */
function linkCveIds(html: string, appUrl: string): string {
  let insideLink = false;
  return html.replace(/<[^>]*>|[^<]+/g, (piece) => {
    if (/^<\/?a[\s>]/.test(piece)) insideLink = piece[1] !== "/";
    if (insideLink || piece.startsWith("<")) return piece;
    return findCveMentions(piece).reduceRight(
      (text, { id, start, end }) =>
        `${text.slice(0, start)}<a href="${appUrl}${appPaths.cve(id)}">${text.slice(start, end)}</a>${text.slice(end)}`,
      piece,
    );
  });
}

/** Generous, since text past the estimate would have to be scrolled to inside the view. */
const CHARACTER_WIDTH_EM = 0.53;

/** With scripts off, a page cannot report its height, so the first layout starts from this. */
export function estimateReadingHeight(bodyHtml: string, width: number, fontSize: number): number {
  const charactersPerLine = width / (fontSize * CHARACTER_WIDTH_EM);
  const blocks = bodyHtml
    .split(/<\/(?:p|li|h\d|tr|pre|blockquote)>|<br ?\/?>/)
    .map((block) => block.replace(/<[^>]*>/g, "").trim())
    .filter(Boolean);
  const lines = blocks.reduce((sum, block) => sum + Math.ceil(block.length / charactersPerLine), 0);
  return Math.ceil((lines * READING_LINE_HEIGHT + blocks.length) * fontSize);
}
