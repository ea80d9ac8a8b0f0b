import { findCveIds } from "@dawnwatch/shared/cve-ids";
import { shorten } from "@dawnwatch/shared/shorten";
import { warn } from "firebase-functions/logger";
import { z } from "zod";
import { inputRefusal } from "../platform/refusals";
import type { CveChange } from "./facts";

/** The CVE format's own limit on a description. */
const MAX_TEXT_LENGTH = 4096;
/** Fewer rows than this may all omit an optional field by chance. */
const MIN_ROWS_FOR_FIELD_CHECK = 20;

export const BoundedText = z
  .string()
  .trim()
  .overwrite((text) => shorten(text, MAX_TEXT_LENGTH));

export interface ParsedRows {
  changes: CveChange[];
  invalidRows: { id: string | undefined; cause: string }[];
}

/** Parses each row separately, so that an invalid row does not fail the others. */
export function parseRows(rows: unknown[], schema: z.ZodType<CveChange>): ParsedRows {
  const parsed: ParsedRows = { changes: [], invalidRows: [] };
  for (const row of rows) {
    const { data, error } = schema.safeParse(row);
    if (data) parsed.changes.push(data);
    else {
      const [id] = findCveIds(JSON.stringify(row));
      parsed.invalidRows.push({ id, cause: inputRefusal(error).message });
    }
  }
  return parsed;
}

/** Throws if no row in `json` has the optional `field`: renaming it must not erase stored values. */
export function assertFieldInUse(json: string, rowCount: number, field: string): void {
  if (rowCount >= MIN_ROWS_FOR_FIELD_CHECK && !json.includes(`"${field}"`))
    throw createFormatError(`none of ${rowCount} rows has ${field}`);
}

export function logInvalidRows(provider: string, invalidRows: ParsedRows["invalidRows"]): void {
  for (const { id = "without a CVE id", cause } of invalidRows)
    warn(`Skipped ${provider} row ${id}: ${cause}`);
}

export function createFormatError(cause: string): Error {
  return new Error(`The response is not in the provider's format (${cause})`);
}

/** Parses the envelope of a provider's JSON response. */
export function parseResponse<Envelope>(json: string, schema: z.ZodType<Envelope>): Envelope {
  try {
    return schema.parse(JSON.parse(json));
  } catch (error) {
    throw createFormatError(
      error instanceof z.ZodError ? inputRefusal(error).message : "not valid JSON",
    );
  }
}
