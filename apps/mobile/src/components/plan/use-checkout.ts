import { isAtLeast, PRODUCTS, type ProductId } from "@dawnwatch/shared/plans";
import { router, useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useRef } from "react";
import { useAction } from "@/hooks/use-action";
import { goBack } from "@/lib/navigation";
import { restorePurchases, subscribe } from "@/store/actions/purchases";
import { useAppSelector } from "@/store/hooks";
import { selectAccount } from "@/store/slices/session";

type Wish = ProductId | "restore";

/** Buys or restores, signing the reader in first, and returns them to where they began. */
export function useCheckout(): { busy: boolean; start(wish: Wish): void } {
  const account = useAppSelector(selectAccount);
  const checkout = useAction("The store can’t be reached");
  const afterSignIn = useRef<Wish | null>(null);

  function start(wish: Wish): void {
    if (account)
      void checkout.run(
        wish === "restore" ? restorePurchases() : subscribe(wish),
        (granted) => granted && goBack(),
      );
    else {
      afterSignIn.current = wish;
      router.push("/sign-in");
    }
  }

  const resume = useEffectEvent(() => {
    const wish = afterSignIn.current;
    afterSignIn.current = null;
    if (!wish || !account) return;
    // Signing in may have brought the plan with it.
    if (wish !== "restore" && isAtLeast(account.plan, PRODUCTS[wish].plan)) goBack();
    else start(wish);
  });
  const focused = useIsFocused();
  useEffect(() => {
    if (focused) resume();
  }, [focused]);

  return { busy: checkout.busy, start };
}
