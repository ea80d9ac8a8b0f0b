import type { ReactNode } from "react";
import { AccountScreen } from "@/components/account/account-screen";
import { PurchaseList } from "@/components/plan/purchase-list";

export default function PurchasesRoute(): ReactNode {
  return (
    <AccountScreen title="Purchases">
      {(account) => <PurchaseList purchases={account.purchases} />}
    </AccountScreen>
  );
}
