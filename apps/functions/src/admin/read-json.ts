import { HTTPException } from "hono/http-exception";
import { refusal } from "../platform/refusals";

const USUAL_MAX_BYTES = 1_000_000;
const MAX_DEPTH = 32;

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
  if (nestsTooDeep(json))
    throw refusal("invalid-argument", `The body nests deeper than ${MAX_DEPTH} levels`);
  return json;
}

function parse(bytes: ArrayBuffer): unknown {
  try {
    return JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(bytes).trim() || "{}");
  } catch (error) {
    throw refusal("invalid-argument", `The body is not UTF-8 JSON: ${(error as Error).message}`);
  }
}

function nestsTooDeep(value: unknown, depth = 1): boolean {
  if (typeof value !== "object" || value === null) return false;
  return depth > MAX_DEPTH || Object.values(value).some((inner) => nestsTooDeep(inner, depth + 1));
}
