import { stripVTControlCharacters } from "node:util";
import { splitWords } from "@dawnwatch/shared/words";
import { z } from "zod";
import { readDate } from "../news/text/dates";
import { canonicaliseUrl } from "../news/text/links";
import { normaliseLine } from "../news/text/plain-text";

/** Replaces a string with the result of `parse`, or fails with `message` if that is null. */
function createParsedSchema(parse: (text: string) => string | null, message: string): z.ZodString {
  return z
    .string()
    .max(2000)
    .refine((text) => parse(text) !== null, message)
    .overwrite((text) => parse(text) ?? text);
}

export const WebUrl = createParsedSchema(canonicaliseUrl, "Must be an absolute http or https URL");

export const DateText = createParsedSchema(
  readDate,
  "Invalid or ambiguous date. Write it as 2026-08-15T09:30:00Z",
);

export function createLineSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength, { abort: true })
    .overwrite((text) => normaliseLine(stripVTControlCharacters(text)))
    .min(1, "Must not be empty");
}

/** Accepts one of `values` regardless of case, spacing and punctuation. */
export function createEnumSchema<Value extends string>(values: readonly Value[]): z.ZodType<Value> {
  const toKey = (text: string): string => splitWords(text).join(" ");
  const valuesByKey = new Map(values.map((value) => [toKey(value), value]));
  return z.preprocess(
    (input) => (typeof input === "string" && valuesByKey.get(toKey(input))) || input,
    z.enum(values),
  );
}
