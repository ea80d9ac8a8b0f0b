import type { RefusalDetails } from "@dawnwatch/shared/contract";
import { HttpsError } from "firebase-functions/https";
import { error as logError } from "firebase-functions/logger";
import { HTTPException } from "hono/http-exception";
import { z } from "zod";

/** The body of every reply but a 200. */
export const Failure = z.object({
  error: z.object({ message: z.string(), field: z.string().optional() }),
});

function failure(status: number, error: z.infer<typeof Failure>["error"]): Response {
  return Response.json({ error }, { status });
}

export function failureResponse(error: Error): Response {
  if (error instanceof HTTPException) return failure(error.status, { message: error.message });
  if (error instanceof HttpsError) {
    const { field } = error.details as RefusalDetails;
    return failure(error.httpErrorCode.status, { message: error.message, field });
  }
  logError(error);
  return failure(500, { message: "The server failed. The function's log has the cause." });
}
