import { findCveIds } from "@dawnwatch/shared/cve-ids";
import { z } from "zod";
import { shorten } from "../content/shorten";
import { inputRefusal } from "../platform/refusals";
import type { CveChange } from "./facts";

/** The CVE format's own limit on a description. */
const MAX_PROSE_LENGTH = 4096;

export const Prose = z
  .string()
  .trim()
  .overwrite((text) => shorten(text, MAX_PROSE_LENGTH));

export interface Rows {
  changes: CveChange[];
  unreadable: { id: string | undefined; cause: string }[];
}

/** Reads each row by itself, so that a bad one costs no other. */
export function readRows(rows: unknown[], shape: z.ZodType<CveChange>): Rows {
  const read: Rows = { changes: [], unreadable: [] };
  for (const row of rows) {
    const { data, error } = shape.safeParse(row);
    if (data) read.changes.push(data);
    else {
      const [id] = findCveIds(JSON.stringify(row));
      read.unreadable.push({ id, cause: inputRefusal(error).message });
    }
  }
  return read;
}

export function formatError(cause: string): Error {
  return new Error(`The reply is not in the provider's format (${cause})`);
}

/** The envelope of a provider's JSON reply. */
export function readReply<Reply>(json: string, shape: z.ZodType<Reply>): Reply {
  try {
    return shape.parse(JSON.parse(json));
  } catch (error) {
    throw formatError(error instanceof z.ZodError ? inputRefusal(error).message : "not valid JSON");
  }
}
