const TARGET_LENGTH = 50;
const MIN_WORDS = { nounPhrase: 3, clause: 4 };
const EVENT_NOUN = /(?:breach|attacks?|campaign)$/;
/** The start of a phrase that a headline is usually complete without. */
const OPTIONAL_PHRASE =
  /[,;] |(?<=\p{Ll}{4})\. | [—–] |(?<=breach|attacks?|campaign) (?:affects?|impacts?|exposes?|turns?) | (?:after|amid|across|before|despite|following|over|via|while|through|using|with|in|on|against|for|from|that|affecting|targeting|impacting|exposing|linked to|tied to|to(?= \p{Ll})) /gu;
/** A clause that ends in one of these needs the words that follow. */
const INCOMPLETE_ENDINGS = [
  /(?:[^e]ed|ing|ly|able)$/,
  /\b(?:and|or|of|to|a|an|the|is|are|up|down|due|new|now|how|found|stolen|sent|spies|spy)$/,
  /\b(?:hit|hide|say|warn|affect|impact|expose|steal|target|infect|spread|result|lead|plan|fail|grow)s?$/,
  /\b(?:urg|allow|order|forc|ask|enabl|tell|claim)(?:e?s|ed|ing)?(?: (?!to )\S+){0,3}$/,
];
/** Participles that are complete predicates in a headline. */
const COMPLETE_ENDING =
  /\b(?:compromised|hacked|breached|exposed|leaked|disclosed|patched|fixed|exploited|weaponized|arrested|jailed|charged|disrupted|dismantled|seized)$/;

/** Shortens `headline` by dropping trailing phrases. Returns all of it if no cut is safe. */
export function extractMainClause(headline: string): string {
  const clauses = Array.from(headline.matchAll(OPTIONAL_PHRASE), ({ index }) =>
    headline.slice(0, index),
  ).filter(isCompleteClause);
  const options = [...clauses, headline];
  return options.findLast(({ length }) => length <= TARGET_LENGTH) ?? clauses[0] ?? headline;
}

function isCompleteClause(clause: string): boolean {
  const minWords = EVENT_NOUN.test(clause) ? MIN_WORDS.nounPhrase : MIN_WORDS.clause;
  if (clause.split(" ").length < minWords) return false;
  return COMPLETE_ENDING.test(clause) || !INCOMPLETE_ENDINGS.some((ending) => ending.test(clause));
}
