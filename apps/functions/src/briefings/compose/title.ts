import type { Candidate } from "./candidates";

export function titleOf(top: Candidate[], _names: Map<string, string>): string {
  return top[0]?.wording.headline ?? "";
}
