import { FRAMEWORK_LABELS, type Framework } from "@dawnwatch/shared/vocabulary";
import { foldText } from "@dawnwatch/shared/words";
import subjects from "./clauses.json";

export interface ClauseRef {
  framework: Framework;
  clause: string;
}

/** Clauses by framework; one that is not on our list does not compile. */
export type ListedClauses = { [Name in Framework]: (keyof (typeof subjects)[Name])[] };

const SUBJECTS: Record<Framework, Record<string, string>> = subjects;

/** Always with its framework: Art. 29 is one thing in NIS 2 and another in DORA. */
export function formatClause({ framework, clause }: ClauseRef): string {
  return `${FRAMEWORK_LABELS[framework]} ${clause}`;
}

/** What a clause is about, in our own words and not its official title. */
export function getClauseSubject({ framework, clause }: ClauseRef): string {
  return SUBJECTS[framework][clause] ?? "";
}

/** The list's spelling of a clause: "Article 21 (2) (e)" and "21(2)(e)" are "Art. 21(2)(e)". */
export function findClause({ framework, clause }: ClauseRef): string | undefined {
  return Object.keys(SUBJECTS[framework]).find(
    (listed) => normalizeClause(listed) === normalizeClause(clause),
  );
}

/** ISO's "A." stays, since its clause 8.2 is not its control A.8.2. */
function normalizeClause(clause: string): string {
  return foldText(clause)
    .replace(/\s/g, "")
    .replace(/^art(icle)?\.?/, "")
    .replace(/^(annex)?a\.?/, "a");
}
