import { ARTICLE_LINE_HEIGHT } from "./article-html";

// Both are deliberately high, because an underestimate cuts off the last lines.
const CHARACTER_WIDTH_EM = 0.5;
const CHARACTERS_LOST_PER_WRAP = 4;

/** Estimates the content height, which a WebView cannot report with JavaScript disabled. */
export function estimateArticleHeight(bodyHtml: string, width: number, fontSize: number): number {
  const lineCapacity = width / (fontSize * CHARACTER_WIDTH_EM);
  const charactersPerLine = Math.max(1, lineCapacity - CHARACTERS_LOST_PER_WRAP);
  const blocks = bodyHtml
    .replace(/<pre>[^]*?<\/pre>/g, (codeBlock) => codeBlock.replaceAll("\n", "<br>"))
    .split(/<\/?(?:p|div|li|dt|dd|h\d|tr|pre|blockquote)>|<br ?\/?>/)
    .map((block) =>
      block
        .replace(/<[^>]*>/g, "")
        .replace(/\s+/g, " ")
        .trim(),
    )
    .filter(Boolean);
  const lines = blocks.reduce((sum, block) => sum + Math.ceil(block.length / charactersPerLine), 0);
  return Math.ceil((lines * ARTICLE_LINE_HEIGHT + blocks.length) * fontSize);
}
