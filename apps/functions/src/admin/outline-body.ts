const MAX_STRING_LENGTH = 200;
const MAX_ARRAY_LENGTH = 20;

/**
 * Serialises a request body for the audit log, with long strings truncated and large arrays replaced
 * by their length. `email` is masked, because the log outlives accounts.
 */
export function outlineBody(body: unknown): string {
  return JSON.stringify(body ?? {}, (key, value: unknown) => {
    if (Array.isArray(value) && isLargeArray(value)) return `(list of ${value.length})`;
    if (typeof value !== "string") return value;
    if (key === "email") return value.replace(/(?<=^.)[^@]*/, "…");
    return value.length > MAX_STRING_LENGTH ? `${value.slice(0, MAX_STRING_LENGTH)}…` : value;
  });
}

function isLargeArray(items: unknown[]): boolean {
  return items.length > MAX_ARRAY_LENGTH || items.some((item) => typeof item === "object");
}
