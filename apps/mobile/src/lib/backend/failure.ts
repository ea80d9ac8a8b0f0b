import type { RefusalDetails } from "@dawnwatch/shared/contract";

/** A serializable request error. `message` is shown to the user. */
export interface Failure {
  kind: "unreachable" | "unauthenticated" | "forbidden" | "not-found" | "rejected";
  message: string;
}

const UNREACHABLE: Failure = {
  kind: "unreachable",
  message: "Dawnwatch can’t be reached. Check your connection and try again.",
};
export const TIMED_OUT: Failure = {
  kind: "unreachable",
  message: "Dawnwatch took too long to answer. Try again.",
};
const UNAUTHENTICATED: Failure = {
  kind: "unauthenticated",
  message: "Your session has ended. Sign in again.",
};

const INVALID_SESSION_CODES = [
  "functions/unauthenticated",
  "auth/user-token-expired",
  "auth/user-disabled",
  "auth/user-not-found",
  "auth/invalid-user-token",
  "auth/invalid-refresh-token",
];

interface FirebaseErrorFields {
  code?: string;
  details?: RefusalDetails;
}

function isFailure(error: unknown): error is Failure {
  return typeof error === "object" && error !== null && "kind" in error;
}

export function toFailure(error: unknown): Failure {
  if (isFailure(error)) return error;
  const { code = "", details } = (error ?? {}) as FirebaseErrorFields;
  if (INVALID_SESSION_CODES.includes(code)) return UNAUTHENTICATED;
  // Every deliberate server error has `details.message`.
  if (!details?.message) return UNREACHABLE;
  const { message, leastPlan } = details;
  if (leastPlan) return { kind: "forbidden", message };
  return { kind: code === "functions/not-found" ? "not-found" : "rejected", message };
}

/** Returns true if a cached copy must be hidden too: it is withdrawn or outside the plan. */
export function isContentDenied(failure: Failure | undefined): boolean {
  return failure?.kind === "not-found" || failure?.kind === "forbidden";
}
