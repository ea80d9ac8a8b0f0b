import { findCveMentions } from "@dawnwatch/shared/cve-ids";
import { shorten } from "../../content/shorten";
import { endsSentence, wholeSentences } from "../sentences";
import { textBlocks, toParagraphs } from "./readable-text";

/** Anything longer is the article itself, of which only the opening is taken. */
export const MAX_SUMMARY_LENGTH = 1000;
const OPENING_LENGTH = 600;
const OPENING_BLOCKS = 60;
/** From here on, text with no full stop was cut by its feed; a shorter one is a standfirst. */
const CUT_OFF_LENGTH = 350;
const HEADING = /<(h\d)>[^]{0,300}?<\/\1>/g;

export function summarise(safeHtml: string): { text: string; html: string } {
  const blocks = textBlocks(safeHtml.replace(HEADING, ""), OPENING_BLOCKS);
  const text = blocks.join(" ");
  if (text.length > MAX_SUMMARY_LENGTH || blocks.length === OPENING_BLOCKS)
    return asParagraph(shorten(openingOf(blocks) || text, MAX_SUMMARY_LENGTH));
  if (text.length >= CUT_OFF_LENGTH && !endsSentence(text) && !text.endsWith("…"))
    return asParagraph(shorten(text, text.length - 1));
  return { text, html: text && safeHtml };
}

function asParagraph(text: string): { text: string; html: string } {
  return { text, html: toParagraphs(text) };
}

/** The first whole sentences, without cells or notes. An advisory's list of flaws counts too. */
function openingOf(blocks: string[]): string {
  let opening = "";
  for (const block of blocks.filter((text) => !text.startsWith("Note:"))) {
    const listsFlaw = !endsSentence(block) && findCveMentions(block)[0]?.start === 0;
    for (const sentence of listsFlaw ? [`${block}.`] : wholeSentences(block)) {
      // "1." in "1. EXECUTIVE SUMMARY", or a cell that holds only an id.
      if (!sentence.includes(" ")) continue;
      if (opening && opening.length + sentence.length > OPENING_LENGTH) return opening;
      opening = `${opening} ${sentence}`.trim();
    }
  }
  return opening;
}
