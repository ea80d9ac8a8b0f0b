import { HTTPException } from "hono/http-exception";
import { refusal } from "../platform/refusals";

const USUAL_MAX_BYTES = 1_000_000;
const MAX_DEPTH = 32;
/** A schema looks at every item of a list before it looks at the length. */
const MAX_LIST_LENGTH = 50_000;

/** The request's JSON, whatever its Content-Type says. No body counts as `{}`. */
export async function readJson(
  request: Request,
  maxBytes: number = USUAL_MAX_BYTES,
): Promise<unknown> {
  // Cloud Functions has read the whole body already, so streaming it would save nothing.
  const bytes = await request.arrayBuffer();
  if (bytes.byteLength > maxBytes)
    throw new HTTPException(413, { message: `The body is larger than ${maxBytes / 1e6} MB` });
  const json = parse(bytes);
  requireModestShape(json, 1);
  return json;
}

function parse(bytes: ArrayBuffer): unknown {
  try {
    return JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(bytes).trim() || "{}");
  } catch (error) {
    throw refusal("invalid-argument", `The body is not UTF-8 JSON: ${(error as Error).message}`);
  }
}

function requireModestShape(value: unknown, depth: number): void {
  if (typeof value !== "object" || value === null) return;
  if (depth > MAX_DEPTH)
    throw refusal("invalid-argument", `The body nests deeper than ${MAX_DEPTH} levels`);
  if (Array.isArray(value) && value.length > MAX_LIST_LENGTH)
    throw refusal("invalid-argument", `A list in the body has over ${MAX_LIST_LENGTH} items`);
  for (const inner of Object.values(value)) requireModestShape(inner, depth + 1);
}
