import type { Account } from "@dawnwatch/shared/models/account";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen/screen";
import { useAppSelector } from "@/store/hooks";
import { selectAccount } from "@/store/slices/session";
import { AccountStatusBanner } from "./account-status-banner";

/** A screen about the account, which a signed-out reader can still reach by a link. */
export function AccountScreen({
  title,
  children,
}: {
  title: string;
  children(account: Account): ReactNode;
}): ReactNode {
  const account = useAppSelector(selectAccount);
  return (
    <Screen title={title}>
      {account ? (
        <>
          <AccountStatusBanner />
          {children(account)}
        </>
      ) : (
        <Notice icon="lock" title="You are signed out" text="Sign in to see your account.">
          <Button label="Sign in" onPress={() => router.push("/sign-in")} />
        </Notice>
      )}
    </Screen>
  );
}
