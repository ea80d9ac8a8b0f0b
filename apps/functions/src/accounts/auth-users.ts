import { FirebaseAuthError } from "firebase-admin/auth";
import type { Context } from "../platform/context";

function isAuthError(error: unknown, code: string): boolean {
  return error instanceof FirebaseAuthError && error.code === code;
}

/** The id of the address's Auth user. Auth allows one per address, which settles any race. */
export async function claimAuthUser(ctx: Context, email: string): Promise<string> {
  try {
    return (await ctx.auth.createUser({ email, emailVerified: true })).uid;
  } catch (error) {
    if (!isAuthError(error, "auth/email-already-exists")) throw error;
  }
  const holder = await ctx.auth.getUserByEmail(email);
  if (holder.emailVerified && holder.providerData.length === 0) return holder.uid;
  // Someone took the address through Auth's own API, and would share its real owner's account.
  await deleteAuthUser(ctx, holder.uid);
  return claimAuthUser(ctx, email);
}

export async function deleteAuthUser(ctx: Context, id: string): Promise<void> {
  try {
    await ctx.auth.deleteUser(id);
  } catch (error) {
    if (!isAuthError(error, "auth/user-not-found")) throw error;
  }
}
