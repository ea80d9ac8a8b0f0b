import type { Account, User } from "@dawnwatch/shared/models/account";
import { planInForce } from "@dawnwatch/shared/plans";
import { pick, sortBy } from "es-toolkit";
import { claimPurchase } from "../billing/claim-purchase";
import { readPurchaseHistory } from "../billing/stored-plan-sources";
import type { CallHandler } from "../platform/calls";
import { readAll } from "../platform/collections";
import type { Context } from "../platform/context";
import { passkeysOf } from "./stored-passkey";

export const getAccount: CallHandler<"getAccount"> = (ctx, _, { user }) => accountOf(ctx, user);

export const syncPurchase: CallHandler<"syncPurchase"> = async (ctx, { receipt }, { user }) =>
  accountOf(ctx, await claimPurchase(ctx, user.id, receipt));

async function accountOf(ctx: Context, user: User): Promise<Account> {
  const [purchases, passkeys] = await Promise.all([
    readPurchaseHistory(ctx, user.id),
    readAll(passkeysOf(ctx, user.id)),
  ]);
  return {
    ...user,
    plan: planInForce(user, ctx.realNow()),
    purchases,
    passkeys: sortBy(passkeys, ["createdAt"]).map((passkey) =>
      pick(passkey, ["id", "name", "createdAt", "lastUsedAt"]),
    ),
  };
}
