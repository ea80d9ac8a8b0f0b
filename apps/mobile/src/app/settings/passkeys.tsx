import type { ReactNode } from "react";
import { AccountScreen } from "@/components/account/account-screen";
import { PasskeyList } from "@/components/account/passkey-list";

export default function PasskeysRoute(): ReactNode {
  return (
    <AccountScreen title="Passkeys">
      {(account) => <PasskeyList passkeys={account.passkeys} />}
    </AccountScreen>
  );
}
