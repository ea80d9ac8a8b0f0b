import { findWords } from "@dawnwatch/shared/words";

/** The lead is the summary's first sentence. */
export type Part = "title" | "lead" | "rest";

/** What stands between a word and the one before it. */
type Gap = "space" | "hyphen" | "ampersand" | "possessive" | "comma" | "clause" | "sentence";

export interface Token {
  /** Without case or accents. */
  word: string;
  written: string;
  /** The characters before it, as written. */
  before: string;
  gap: Gap;
  /** It has a capital letter anywhere: "Acme", "iRhythm". */
  capital: boolean;
  /** "42", "1.5M", "3rd". */
  number: boolean;
  part: Part;
}

/** A run of tokens; `end` is the index after its last. */
export interface Span {
  start: number;
  end: number;
}

// An article's subject is in its opening, and these bound the work for one article.
const MAX_TITLE_LENGTH = 300;
const MAX_SUMMARY_LENGTH = 450;

const NUMBER = /^\d[\d.]*(?:k|m|b|bn|[gt]b|st|nd|rd|th)?$/;
const ABBREVIATION = /^(?:\w|\w(?:\.\w)+|inc|corp|co|ltd|st|mr|ms|dr|vs|no|gov|sen|rep)$/;

function gapOf(before: string, previous: Token | undefined): Gap {
  if (!previous) return "sentence";
  if (before === " ") return "space";
  if (/^[-_\u2010\u2011]$/.test(before)) return "hyphen";
  if (/^['’][sS]\s/.test(before)) return "possessive";
  if (/[.!?…]/.test(before) && !ABBREVIATION.test(previous.word)) return "sentence";
  if (/[-:;|–—([]/.test(before)) return "clause";
  if (/[,/]/.test(before)) return "comma";
  return before.includes("&") ? "ampersand" : "space";
}

function tokenise(text: string, firstPart: Part): Token[] {
  const tokens: Token[] = [];
  let part = firstPart;
  let position = 0;
  for (const { word, start, end } of findWords(text)) {
    const before = text.slice(position, start);
    const previous = tokens.at(-1);
    position = end;
    if (before === "," && previous?.number && /^\d{3}$/.test(word)) {
      previous.word += word;
      continue;
    }
    const gap = gapOf(before, previous);
    if (part === "lead" && previous && gap === "sentence") part = "rest";
    const written = text.slice(start, end);
    const capital = written !== word && written !== written.toLowerCase();
    tokens.push({ word, written, before, gap, capital, number: NUMBER.test(word), part });
  }
  return tokens;
}

/** The title's words, then those of the summary's opening. "780,000" is one word. */
export function readTokens({ title, summary }: { title: string; summary: string }): Token[] {
  return [
    ...tokenise(title.slice(0, MAX_TITLE_LENGTH), "title"),
    ...tokenise(summary.slice(0, MAX_SUMMARY_LENGTH), "lead"),
  ];
}

export function startsClause({ gap }: Token): boolean {
  return gap === "sentence" || gap === "clause";
}
