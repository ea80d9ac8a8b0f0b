import type { Account } from "@dawnwatch/shared/models/account";
import { PLAN_LABELS, PRODUCTS, type Plan } from "@dawnwatch/shared/plans";
import type { ReactNode } from "react";
import { ListRow } from "@/components/ui/list-row";
import { Group } from "@/components/ui/section";
import { formatLocalDate } from "@/lib/format";
import { useAppSelector } from "@/store/hooks";
import { selectAccount, selectPlan } from "@/store/slices/session";

function planStatus(account: Account | null, plan: Plan): string {
  if (account && account.plan !== plan)
    return `Connect to confirm your ${PLAN_LABELS[account.plan]} plan`;
  if (!account || plan === "free") return "See what Premium adds";
  const renewing = account.purchases.find(
    ({ status, autoRenews, productId }) =>
      status === "active" && autoRenews && PRODUCTS[productId].plan === plan,
  );
  if (renewing) return `Renews on ${formatLocalDate(renewing.expiresAt)}`;
  return account.planExpiresAt
    ? `Runs until ${formatLocalDate(account.planExpiresAt)}`
    : "No end date";
}

export function AccountSettings(): ReactNode {
  const account = useAppSelector(selectAccount);
  const plan = useAppSelector(selectPlan);
  return (
    <Group title="Account">
      {account ? (
        <ListRow title="Contact information" detail={account.email} href="/settings/contact" />
      ) : (
        <ListRow title="Sign in / Create account" color="accent" href="/sign-in" />
      )}
      <ListRow
        title={`${PLAN_LABELS[plan]} plan`}
        detail={planStatus(account, plan)}
        href="/paywall"
      />
      {account && <ListRow title="Purchase history" href="/settings/purchases" />}
      {account && (
        <ListRow
          title="Passkeys"
          value={String(account.passkeys.length || "None")}
          href="/settings/passkeys"
        />
      )}
    </Group>
  );
}
