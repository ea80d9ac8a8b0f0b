const MAX_TEXT_LENGTH = 200;

/** A request's body as the audit log keeps it. The log outlives accounts, so it holds no address. */
export function outlineBody(body: unknown): string {
  return JSON.stringify(body ?? {}, (key, value: unknown) => {
    if (Array.isArray(value) && value.some((item) => typeof item === "object"))
      return `(list of ${value.length})`;
    if (typeof value !== "string") return value;
    if (key === "email") return value.replace(/(?<=^.)[^@]*/, "…");
    return value.length > MAX_TEXT_LENGTH ? `${value.slice(0, MAX_TEXT_LENGTH)}…` : value;
  });
}
