import { z } from "zod";
import { readDate } from "../news/text/dates";
import { canonicalUrl } from "../news/text/links";
import { plainLine } from "../news/text/readable-text";

/** Reads a string with `read`, and refuses it with `message` where that gives null. */
function readWith(read: (text: string) => string | null, message: string): z.ZodString {
  return z
    .string()
    .max(2000)
    .refine((text) => read(text) !== null, message)
    .overwrite((text) => read(text) ?? text);
}

export const WebAddress = readWith(canonicalUrl, "Give a whole address, starting with https://");

export const WrittenDate = readWith(readDate, "Write the date as 2026-08-15T09:30:00Z");

export function Line(maxLength: number): z.ZodString {
  return z.string().max(maxLength).overwrite(plainLine).min(1, "Must not be empty");
}
