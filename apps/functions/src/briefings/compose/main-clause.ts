const TARGET_LENGTH = 50;
const MIN_WORDS = 4;
/** The start of a phrase that a headline is still complete without. */
const OPTIONAL_PHRASE =
  /[,;] |(?<=\p{Ll}{4})\. | [—–] | (?:after|amid|across|before|despite|following|over|via|while|through|using|with|in|for|from|that|affecting|targeting|impacting|exposing|linked to|tied to|to(?= (?:steal|deploy|deliver|spread|push|hide|run|gain|bypass|evade|target|install|hijack|drop|breach)\b)) /gu;
/** A clause that ends in one of these needs the words that follow. */
const INCOMPLETE_ENDING =
  /(?:[^e]ed|ing|ly|able|\b(?:and|or|of|to|a|an|the|is|are|up|new|now|hits?|hides?|found|stolen|sent|says|warns?|affects?|impacts?|exposes?|steals?|targets?|infects?|spreads?|results?))$/;
/** Participles that are complete predicates in a headline. */
const COMPLETE_ENDING =
  /\b(?:compromised|hacked|breached|exposed|leaked|disclosed|patched|fixed|exploited|arrested|jailed|charged|disrupted|dismantled|seized|cleaned)$/;

/** Shortens `headline` by dropping trailing phrases. Returns all of it if no cut is safe. */
export function extractMainClause(headline: string): string {
  const clauses = Array.from(headline.matchAll(OPTIONAL_PHRASE), ({ index }) =>
    headline.slice(0, index),
  ).filter(isCompleteClause);
  const options = [...clauses, headline];
  return options.findLast(({ length }) => length <= TARGET_LENGTH) ?? clauses[0] ?? headline;
}

function isCompleteClause(clause: string): boolean {
  if (clause.split(" ").length < MIN_WORDS) return false;
  return COMPLETE_ENDING.test(clause) || !INCOMPLETE_ENDING.test(clause);
}
