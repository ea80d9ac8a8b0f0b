const TARGET_LENGTH = 50;
const MIN_WORDS = 4;
/** The start of a phrase that a headline is still complete without. */
const OPTIONAL_PHRASE =
  /[,;] | [—–] | (?:after|amid|across|before|despite|following|over|via|while|through|using|with|in|for|from|that|affecting|targeting|impacting|exposing|linked to|tied to|to(?= (?:steal|deploy|deliver|spread|push|hide|run|gain|bypass|evade|target|install|hijack|drop|breach)\b)) /g;
/** A clause that ends in one of these needs the words that follow. */
const INCOMPLETE_ENDING =
  /(?:[^e]ed|ing|ly|\b(?:and|or|of|to|a|an|the|is|are|up|new|now|hits?|hides?|found|stolen|sent|says|warns?|affects?|impacts?|exposes?|steals?|targets?|infects?|spreads?|results?))$/;

/** Shortens `headline` by dropping trailing phrases. Returns all of it if no cut is safe. */
export function extractMainClause(headline: string): string {
  const clauses = Array.from(headline.matchAll(OPTIONAL_PHRASE), ({ index }) =>
    headline.slice(0, index),
  ).filter((clause) => clause.split(" ").length >= MIN_WORDS && !INCOMPLETE_ENDING.test(clause));
  const options = [...clauses, headline];
  return options.findLast(({ length }) => length <= TARGET_LENGTH) ?? clauses[0] ?? headline;
}
