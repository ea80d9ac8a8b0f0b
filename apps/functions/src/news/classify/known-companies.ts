import organisations from "./vocabulary/organisations.json";

/** The usual names of the organisations in the vocabulary, as articles are tagged with them. */
export function knownCompanyNames(): string[] {
  return Object.values(organisations).flatMap((names) => Object.keys(names));
}
