import type { RefusalDetails } from "@dawnwatch/shared/contract";

export type FailureKind = "unreachable" | "signed-out" | "locked" | "not-found" | "refused";

/** Why a request failed, in words for the reader. Plain data, so that the store can hold it. */
export interface Failure {
  kind: FailureKind;
  message: string;
}

export const UNREACHABLE: Failure = {
  kind: "unreachable",
  message: "Dawnwatch can’t be reached. Check your connection and try again.",
};
export const TIMED_OUT: Failure = {
  kind: "unreachable",
  message: "Dawnwatch took too long to answer. Try again.",
};
export const SESSION_ENDED: Failure = {
  kind: "signed-out",
  message: "Your session has ended. Sign in again.",
};

const DEAD_SESSION_CODES = [
  "functions/unauthenticated",
  "auth/user-token-expired",
  "auth/user-disabled",
  "auth/user-not-found",
  "auth/invalid-user-token",
  "auth/invalid-refresh-token",
];

interface Thrown {
  kind?: FailureKind;
  code?: string;
  details?: RefusalDetails;
}

export function toFailure(error: unknown): Failure {
  const { kind, code = "", details } = (error ?? {}) as Thrown;
  if (kind) return error as Failure;
  if (DEAD_SESSION_CODES.includes(code)) return SESSION_ENDED;
  if (!details?.message) return UNREACHABLE;
  if (details.leastPlan) return { kind: "locked", message: details.message };
  return {
    kind: code === "functions/not-found" ? "not-found" : "refused",
    message: details.message,
  };
}
