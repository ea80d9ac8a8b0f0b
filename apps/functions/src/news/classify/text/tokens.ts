import { findWords } from "@dawnwatch/shared/words";

/** The lead is the summary's first sentence. */
export type Part = "title" | "lead" | "rest";

/** The kind of separator between a token and the previous one. */
type Gap = "space" | "hyphen" | "ampersand" | "possessive" | "comma" | "clause" | "sentence";

export interface Token {
  /** `text` without case or accents. */
  word: string;
  text: string;
  /** The characters between the previous token and this one. */
  separator: string;
  gap: Gap;
  /** True for a capital letter at any index: "Acme", "eBay". */
  hasCapital: boolean;
  /** "42", "1.5M", "3rd". */
  isNumber: boolean;
  part: Part;
}

/** A range of token indexes; `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

// An article states its subject first, so these limits bound the work without losing it.
const MAX_TITLE_LENGTH = 300;
const MAX_SUMMARY_LENGTH = 450;

const NUMBER = /^\d[\d.]*(?:k|m|b|bn|[gt]b|st|nd|rd|th)?$/;
const ABBREVIATION = /^(?:[a-z](?:\.[a-z])*|inc|corp|co|ltd|st|mr|ms|dr|vs|no|gov|sen|rep)$/;

function classifyGap(separator: string, previous: Token | undefined): Gap {
  if (!previous) return "sentence";
  if (separator === " ") return "space";
  if (/^\.?[-_\u2010\u2011]$/.test(separator)) return "hyphen";
  if (/^['’][sS]\s/.test(separator)) return "possessive";
  if (/[.!?…]/.test(separator) && !ABBREVIATION.test(previous.word)) return "sentence";
  if (/[-:;|–—([]/.test(separator)) return "clause";
  if (/[,/]/.test(separator)) return "comma";
  return separator.includes("&") ? "ampersand" : "space";
}

function tokenise(passage: string, firstPart: Part): Token[] {
  const source = passage.replaceAll("%", " percent");
  const tokens: Token[] = [];
  let part = firstPart;
  let offset = 0;
  for (const { word, start, end } of findWords(source)) {
    const separator = source.slice(offset, start);
    const previous = tokens.at(-1);
    offset = end;
    if (separator === "," && previous?.isNumber && /^\d{3}$/.test(word)) {
      previous.word += word;
      continue;
    }
    const gap = classifyGap(separator, previous);
    if (part === "lead" && previous && gap === "sentence") part = "rest";
    const text = source.slice(start, end);
    const hasCapital = text !== word && text !== text.toLowerCase();
    tokens.push({ word, text, separator, gap, hasCapital, isNumber: NUMBER.test(word), part });
  }
  return tokens;
}

/** The title's tokens, then the summary's. "780,000" is one token, and "%" is "percent". */
export function tokeniseArticle({ title, summary }: { title: string; summary: string }): Token[] {
  return [
    ...tokenise(title.slice(0, MAX_TITLE_LENGTH), "title"),
    ...tokenise(summary.slice(0, MAX_SUMMARY_LENGTH), "lead"),
  ];
}

export function startsClause({ gap }: Token): boolean {
  return gap === "sentence" || gap === "clause";
}

export function isQuoted({ separator }: Token): boolean {
  return /['‘"“]$/.test(separator);
}

export function isInTitle({ part }: { part: Part }): boolean {
  return part === "title";
}

/** The opening is the title and the lead, which state the main subject. */
export function isInOpening({ part }: { part: Part }): boolean {
  return part !== "rest";
}

/** Up to `maxLength` tokens from index `start`, ending where the next clause starts. */
export function sliceClause(tokens: Token[], start: number, maxLength: number): Token[] {
  const slice = tokens.slice(start, start + maxLength);
  const clauseStart = slice.findIndex(startsClause);
  return clauseStart < 0 ? slice : slice.slice(0, clauseStart);
}
