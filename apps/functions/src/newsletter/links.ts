import type { Context } from "../platform/context";
import { keyedHash } from "../platform/hashes";
import { addressIdOf } from "./subscribers";

type Configured = Pick<Context, "config">;

export function confirmUrl({ config }: Configured, token: string): string {
  return `${config.functionsUrl}/newsletter/confirm/${token}`;
}

export function unsubscribeSignature(ctx: Configured, addressId: string): string {
  return keyedHash(ctx, "unsubscribe", addressId);
}

/** It names the address only by its id, since links end up in logs. */
export function unsubscribeUrl(ctx: Configured, email: string): string {
  const id = addressIdOf(email);
  return `${ctx.config.functionsUrl}/newsletter/unsubscribe/${id}/${unsubscribeSignature(ctx, id)}`;
}
