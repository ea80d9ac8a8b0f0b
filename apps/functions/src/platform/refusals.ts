import type { RefusalDetails } from "@dawnwatch/shared/contract";
import { PLAN_LABELS, type Plan } from "@dawnwatch/shared/plans";
import { HttpsError, type FunctionsErrorCode } from "firebase-functions/https";
import type { z } from "zod";

/** An error whose message is written for the caller. */
export function refusal(
  code: FunctionsErrorCode,
  message: string,
  more?: Omit<RefusalDetails, "message">,
): HttpsError {
  return new HttpsError(code, message, { message, ...more } satisfies RefusalDetails);
}

export function planRefusal(leastPlan: Plan): HttpsError {
  return refusal("permission-denied", `This needs the ${PLAN_LABELS[leastPlan]} plan`, {
    leastPlan,
  });
}

/** A 400 error that names the field of the first validation issue. */
export function inputRefusal({ issues: [issue] }: z.ZodError): HttpsError {
  const unknownKey = issue?.code === "unrecognized_keys" ? issue.keys.slice(0, 1) : [];
  const field = issue?.path.concat(unknownKey).join(".");
  const cause = issue?.message ?? "Invalid input";
  return field
    ? refusal("invalid-argument", `${field}: ${cause}`, { field })
    : refusal("invalid-argument", cause);
}
