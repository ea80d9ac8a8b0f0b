import { createHash, createHmac } from "node:crypto";
import type { Context } from "./context";

/** The same parts always give the same document id. */
export function stableId(...parts: string[]): string {
  return createHash("sha256").update(JSON.stringify(parts)).digest("hex").slice(0, 24);
}

/** A hash that only this server can make. */
export function keyedHash(ctx: Pick<Context, "config">, ...parts: string[]): string {
  return createHmac("sha256", ctx.config.signingKey).update(JSON.stringify(parts)).digest("hex");
}
