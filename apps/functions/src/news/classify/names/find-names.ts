import { withoutLegalSuffix } from "@dawnwatch/shared/company-names";
import { COMMON_WORDS } from "../text/common-words";
import { phraseAt } from "../text/phrases";
import type { Part, Span, Token } from "../text/tokens";
import { KNOWN_NAMES, type KnownName } from "./known-names";
import { NAME_WORDS, nameLikeness, type Likeness } from "./name-words";

export interface Name extends Span {
  kind: KnownName["kind"] | "unknown";
  name: string;
  sector: KnownName["sector"];
  part: Part;
  /** False for ordinary words, which are a name only where the sentence needs one. */
  sure: boolean;
}

/** A known name or a single word, from which names are put together. */
interface Piece extends Span {
  token: Token;
  type: "known" | "place" | "word" | "ending" | "link";
  sure: boolean;
  known?: KnownName;
}

const BRANDS = new Set<KnownName["kind"] | undefined>(["organisation", "product", "platform"]);
const JOINTS: Partial<Record<Token["gap"], string>> = { space: " ", hyphen: "-", ampersand: " & " };
const MAX_NAME_PIECES = 7;

function pieceAt(tokens: Token[], start: number, token: Token, likeness: Likeness): Piece | null {
  const { word } = token;
  const match = phraseAt(tokens, start, KNOWN_NAMES);
  if (match && (token.capital || !COMMON_WORDS.has(word))) {
    const { end, value: known } = match;
    const sure = likeness === "yes" || end > start + 1 || !COMMON_WORDS.has(word);
    return { start, end, token, type: known.kind === "place" ? "place" : "known", sure, known };
  }
  const end = start + 1;
  if (NAME_WORDS.links.has(word)) return { start, end, token, type: "link", sure: false };
  if (likeness === "no") return null;
  const sure = likeness === "yes";
  if (NAME_WORDS.endings.has(word)) return { start, end, token, type: "ending", sure };
  if (!NAME_WORDS.bodies.has(word) && !NAME_WORDS.groups.has(word)) {
    return { start, end, token, type: "word", sure };
  }
  return sure ? { start, end, token, type: "ending", sure } : null;
}

function continues(run: Piece[], { token, type, sure, known }: Piece): boolean {
  const [first] = run;
  const last = run.at(-1);
  if (!first || !last || !JOINTS[token.gap]) return false;
  if (first.type === "known") {
    // A brand takes in the name of its product or division: "Windows Shell", "Nissan Motor".
    const isProduct = type === "known" ? BRANDS.has(known?.kind) && token.gap === "space" : sure;
    return BRANDS.has(first.known?.kind) && first.sure && isProduct;
  }
  // "Parks and Wildlife Department" is one name, and "Acme Health and Zorbex" are two.
  if (token.word === "and") return last.sure && COMMON_WORDS.has(last.token.word);
  if (last.token.word === "and") return sure && !known && COMMON_WORDS.has(token.word);
  if (token.word === "of" || token.word === "for") return NAME_WORDS.takeOf.has(last.token.word);
  return (
    type !== "known" &&
    (type !== "place" || last.type === "link" || (last.sure && last.type !== "place"))
  );
}

/** Drops the headline's own words from around a name: "Rock [Halden Health] Again". */
function trim(run: Piece[]): Piece[] {
  const isLoose = ({ type, sure }: Piece): boolean => type === "word" && !sure;
  const describes = ({ token, sure }: Piece): boolean =>
    !sure && ["company", "group", "agency"].includes(token.word);
  const anchor = run.findIndex(({ type, sure }) => type === "word" && sure);
  const start = run.findLastIndex(
    (piece, index) =>
      index < anchor &&
      (isLoose(piece) || describes(piece)) &&
      run[index + 1]?.token.gap === "space",
  );
  const end = run.findIndex(
    (piece, index) =>
      anchor >= 0 && index > anchor && isLoose(piece) && piece.token.gap === "space",
  );
  const kept = run.slice(start + 1, end < 0 ? undefined : end);
  return kept.at(-1)?.type === "link" ? kept.slice(0, -1) : kept;
}

function spell(tokens: Token[]): string {
  const words = tokens.map(
    ({ written, gap }, index) => (index ? (JOINTS[gap] ?? " ") : "") + written,
  );
  return withoutLegalSuffix(words.join(""));
}

function namesIn(run: Piece[], tokens: Token[]): Name[] {
  const pieces = trim(run);
  const [first] = pieces;
  const last = pieces.at(-1);
  if (!first || !last) return [];
  const { start, known, token } = first;
  const { end } = last;
  if (known && (first.type === "known" || first === last)) {
    const { kind, name, sector } = known;
    return [{ kind, name, sector, start, end, part: token.part, sure: first.sure }];
  }
  const rest = namesIn(run.slice(run.indexOf(last) + 1), tokens);
  const name = spell(tokens.slice(start, end));
  const sure = pieces.some(
    (piece) => piece.type === "link" || (piece.sure && piece.type !== "place"),
  );
  const named = pieces.some(({ type }) => type === "word") || (sure && first !== last);
  if (!named || name.replaceAll(".", "").length < 3 || pieces.length > MAX_NAME_PIECES) return rest;
  return [
    { kind: "unknown", name, sector: undefined, start, end, part: token.part, sure },
    ...rest,
  ];
}

/** Every name in the text, in order: those of the vocabulary, and those that only look like one. */
export function findNames(tokens: Token[]): Name[] {
  const likenessOf = nameLikeness(tokens);
  const runs: Piece[][] = [];
  let run: Piece[] = [];
  for (let start = 0, token = tokens[0]; token; token = tokens[start]) {
    const piece = pieceAt(tokens, start, token, likenessOf(token));
    start = piece?.end ?? start + 1;
    if (piece && continues(run, piece)) run.push(piece);
    else if (!piece || piece.type === "link") run = [];
    else runs.push((run = [piece]));
  }
  return runs.flatMap((pieces) => namesIn(pieces, tokens));
}
