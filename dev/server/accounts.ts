import { ensureUser } from "@dawnwatch/functions/accounts/ensure-user";
import type { Context } from "@dawnwatch/functions/platform/context";
import type { User } from "@dawnwatch/shared/models/account";

/** They sign in like anyone else, with a random code from the inbox. */
export const DEV_ACCOUNTS: Record<string, Pick<User, "plan" | "role">> = {
  "free@example.test": { plan: "free", role: "reader" },
  "premium@example.test": { plan: "premium", role: "reader" },
  "professional@example.test": { plan: "professional", role: "reader" },
  "operator@example.test": { plan: "professional", role: "operator" },
};

export async function createDevAccounts(ctx: Context): Promise<void> {
  for (const [email, fields] of Object.entries(DEV_ACCOUNTS)) await ensureUser(ctx, email, fields);
}
