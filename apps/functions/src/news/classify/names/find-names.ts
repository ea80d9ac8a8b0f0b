import { withoutLegalSuffix } from "@dawnwatch/shared/company-names";
import { dropRightWhile } from "es-toolkit";
import { COMMON_WORDS } from "../text/common-words";
import type { Part, Span, Token } from "../text/tokens";
import { matchKnownName, type KnownName } from "./known-names";
import { createNameRater, NAME_WORDS, type NameConfidence } from "./name-words";

export interface Name extends Span {
  kind: KnownName["kind"] | "unknown";
  name: string;
  sector: KnownName["sector"];
  part: Part;
  /** False for common words, which are a name only if the sentence requires one. */
  isCertain: boolean;
}

/** A known name or a single word. A run of adjacent segments forms a name. */
interface Segment extends Span {
  token: Token;
  type: "known" | "place" | "word" | "suffix" | "connector";
  isCertain: boolean;
  known?: KnownName;
}

const BRAND_KINDS = new Set<KnownName["kind"] | undefined>([
  "organisation",
  "product",
  "platform",
  "ecosystem",
]);
const SEPARATORS: Partial<Record<Token["gap"], string>> = {
  space: " ",
  hyphen: "-",
  ampersand: " & ",
  possessive: "'s ",
};
const MAX_SEGMENT_COUNT = 8;

function readSegment(
  tokens: Token[],
  start: number,
  token: Token,
  confidence: NameConfidence,
): Segment | null {
  const { word } = token;
  const match = matchKnownName(tokens, start);
  if (match && (token.hasCapital || !COMMON_WORDS.has(word))) {
    const { end, value: known } = match;
    const isCertain = confidence === "certain" || end > start + 1 || !COMMON_WORDS.has(word);
    return {
      start,
      end,
      token,
      type: known.kind === "place" ? "place" : "known",
      isCertain,
      known,
    };
  }
  const end = start + 1;
  if (NAME_WORDS.connectors.has(word))
    return { start, end, token, type: "connector", isCertain: false };
  if (confidence === "none") return null;
  const isCertain = confidence === "certain";
  if (NAME_WORDS.suffixes.has(word)) return { start, end, token, type: "suffix", isCertain };
  if (!NAME_WORDS.organisationNouns.has(word) && !NAME_WORDS.collectiveNouns.has(word))
    return { start, end, token, type: "word", isCertain };
  return isCertain ? { start, end, token, type: "suffix", isCertain } : null;
}

function continuesRun(run: Segment[], { token, type, isCertain, known }: Segment): boolean {
  const [first] = run;
  const last = run.at(-1);
  if (!first || !last || !SEPARATORS[token.gap]) return false;
  // "St Mary's Hospital" is one name; "Acme's Cloud" and "Norway's Parliament" are two.
  if (token.gap === "possessive")
    return last.type === "word" && type === "suffix" && NAME_WORDS.nounsBeforeOf.has(token.word);
  if (first.type === "known") {
    // A brand absorbs the name of its product or division: "Windows Shell", "Nissan Motor".
    const isProduct =
      type === "known" ? BRAND_KINDS.has(known?.kind) && token.gap === "space" : isCertain;
    return BRAND_KINDS.has(first.known?.kind) && first.isCertain && isProduct;
  }
  // "Fish and Game Department" is one name; "Acme Health and Zorbex" are two.
  if (token.word === "and") return last.isCertain && COMMON_WORDS.has(last.token.word);
  if (last.token.word === "and") return isCertain && !known && COMMON_WORDS.has(token.word);
  if (token.word === "the") return last.token.word === "of";
  if (token.word === "of" || token.word === "for")
    return NAME_WORDS.nounsBeforeOf.has(last.token.word);
  if (type === "place")
    return last.type === "connector" || (last.isCertain && last.type !== "place");
  return type !== "known";
}

/** Removes a Title Case headline's own words from around a name: "Rock [Acme Health] Again". */
function trimRun(run: Segment[]): Segment[] {
  const anchorIndex = run.findIndex(({ type, isCertain }) => type === "word" && isCertain);
  const isHeadlineWord = ({ type, token, isCertain }: Segment): boolean =>
    !isCertain && (type === "word" || ["company", "group", "agency"].includes(token.word));
  const lastLeadingIndex = run.findLastIndex(
    (segment, index) =>
      index < anchorIndex && isHeadlineWord(segment) && run[index + 1]?.token.gap === "space",
  );
  // A word before a noun such as "Hospital" belongs to the name: "Acme [Community] Hospital".
  const firstTrailingIndex = run.findIndex(
    ({ type, token, isCertain }, index) =>
      anchorIndex >= 0 &&
      index > anchorIndex &&
      type === "word" &&
      !isCertain &&
      token.gap === "space" &&
      !NAME_WORDS.nounsBeforeOf.has(run[index + 1]?.token.word ?? ""),
  );
  const kept = run.slice(
    lastLeadingIndex + 1,
    firstTrailingIndex < 0 ? undefined : firstTrailingIndex,
  );
  return dropRightWhile(kept, ({ type }) => type === "connector");
}

/** Joins `tokens` with normalised separators, and removes a legal suffix. */
export function formatName(tokens: Token[]): string {
  const words = tokens.map(
    ({ text, gap }, index) => (index ? (SEPARATORS[gap] ?? " ") : "") + text,
  );
  return withoutLegalSuffix(words.join(""));
}

function extractNames(run: Segment[], tokens: Token[]): Name[] {
  const segments = trimRun(run);
  const [first] = segments;
  const last = segments.at(-1);
  if (!first || !last) return [];
  const { start, known, token } = first;
  const { end } = last;
  if (known && (first.type === "known" || first === last)) {
    const { kind, name, sector } = known;
    return [{ kind, name, sector, start, end, part: token.part, isCertain: first.isCertain }];
  }
  const followingNames = extractNames(run.slice(run.indexOf(last) + 1), tokens);
  const name = formatName(tokens.slice(start, end));
  const isCertain = segments.some(
    (segment) => segment.type === "connector" || (segment.isCertain && segment.type !== "place"),
  );
  const isName = segments.some(({ type }) => type === "word") || (isCertain && first !== last);
  if (!isName || name.replaceAll(".", "").length < 3 || segments.length > MAX_SEGMENT_COUNT)
    return followingNames;
  return [
    { kind: "unknown", name, sector: undefined, start, end, part: token.part, isCertain },
    ...followingNames,
  ];
}

/** Every name in `tokens`, in order: those in the vocabulary, and those inferred from capitals. */
export function findNames(tokens: Token[]): Name[] {
  const rateToken = createNameRater(tokens);
  const runs: Segment[][] = [];
  let run: Segment[] = [];
  for (let start = 0, token = tokens[0]; token; token = tokens[start]) {
    const segment = readSegment(tokens, start, token, rateToken(token));
    start = segment?.end ?? start + 1;
    if (segment && continuesRun(run, segment)) {
      run.push(segment);
    } else {
      run = segment && segment.type !== "connector" ? [segment] : [];
      if (run.length > 0) runs.push(run);
    }
  }
  return runs.flatMap((segments) => extractNames(segments, tokens));
}
