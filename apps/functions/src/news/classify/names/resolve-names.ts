import { containsPhrase } from "@dawnwatch/shared/words";
import { COMMON_WORDS } from "../text/common-words";
import { isInTitle, isQuoted, type Token } from "../text/tokens";
import { followsDescription, type Mention } from "./mentions";

function getWords(tokens: Token[], { start, end }: Mention): string[] {
  return tokens.slice(start, end).map(({ word }) => word);
}

/** One common word among other capitals is a fragment of a phrase: "Security [Feature] Bypass". */
function isFragment(tokens: Token[], mention: Mention): boolean {
  const token = tokens[mention.start];
  if (!token || mention.end > mention.start + 1 || !COMMON_WORDS.has(token.word)) return false;
  if (token.gap === "hyphen" || tokens[mention.end]?.gap === "hyphen") return true;
  if (isInTitle(token) || followsDescription(tokens, mention)) return false;
  const previous = tokens[mention.start - 1];
  const next = tokens[mention.end];
  const followsCapital =
    token.gap === "space" && previous?.hasCapital && previous.gap !== "sentence";
  const precedesCapital = next?.gap === "space" && /^\p{Lu}\p{Ll}/u.test(next.text);
  return followsCapital || precedesCapital;
}

/**
 * Checks the unknown names against each other. Fragments are removed. A title's name of common
 * words takes its full form from the summary ("Sugar" from "Acme Sugar"). A nickname or an
 * attacker's name in one sentence is one in all.
 */
export function resolveNames(tokens: Token[], mentions: Mention[]): Mention[] {
  const unknown = mentions.filter(({ kind }) => kind === "unknown");
  const fragments = unknown.filter((mention) => isFragment(tokens, mention));
  const inSummary = unknown.filter(
    (mention) => !isInTitle(mention) && !fragments.includes(mention),
  );
  const nicknames = unknown
    .filter(({ cueBefore, cueAfter }) => cueBefore === "nickname" || cueAfter === "attacks")
    .map(({ name }) => name.toLowerCase());
  // A nickname in lower case is no mention outside a Title Case headline.
  nicknames.push(...tokens.filter(isQuoted).map(({ word }) => word));

  return mentions.flatMap((mention) => {
    if (mention.kind !== "unknown") return mention;
    if (nicknames.includes(mention.name.toLowerCase()))
      return { ...mention, cueBefore: "nickname" as const };
    const words = getWords(tokens, mention);
    if (!words.every((word) => COMMON_WORDS.has(word))) return mention;
    const fullForm = inSummary.find(
      (other) => other.isCertain && containsPhrase(getWords(tokens, other), words),
    );
    if (fullForm && isInTitle(mention)) return { ...mention, name: fullForm.name };
    const isOnlyFragment = !fullForm && fragments.some(({ name }) => name === mention.name);
    return isOnlyFragment || fragments.includes(mention) ? [] : mention;
  });
}

/** An unknown word inside a title may be a rare word and no name, unless the summary repeats it. */
export function isCorroborated(mention: Mention, mentions: Mention[]): boolean {
  const { kind, name, start, isCertain } = mention;
  if (kind !== "unknown" || !isInTitle(mention) || start === 0) return isCertain;
  const [firstWord = name] = name.split(" ");
  return isCertain && mentions.some((other) => !isInTitle(other) && other.name.includes(firstWord));
}
