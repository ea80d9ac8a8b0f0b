import { isAtLeast, PRODUCTS, type ProductId } from "@dawnwatch/shared/plans";
import { router, useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useRef } from "react";
import { useAction } from "@/hooks/use-action";
import { goBack } from "@/lib/navigation";
import { restorePurchases, purchaseProduct } from "@/store/actions/purchases";
import { useAppSelector } from "@/store/hooks";
import { selectAccount } from "@/store/slices/session";

type CheckoutIntent = ProductId | "restore";

/** Runs a purchase or restore, with sign-in first if needed, then navigates back. */
export function useCheckout(): { busy: boolean; startCheckout(intent: CheckoutIntent): void } {
  const account = useAppSelector(selectAccount);
  const checkout = useAction("The store can’t be reached");
  const pendingIntent = useRef<CheckoutIntent | null>(null);

  function startCheckout(intent: CheckoutIntent): void {
    if (account)
      void checkout.run(
        intent === "restore" ? restorePurchases() : purchaseProduct(intent),
        (granted) => granted && goBack(),
      );
    else {
      pendingIntent.current = intent;
      router.push("/sign-in");
    }
  }

  const resumeCheckout = useEffectEvent(() => {
    const intent = pendingIntent.current;
    pendingIntent.current = null;
    if (!intent || !account) return;
    // The account that signed in may already have the plan.
    if (intent !== "restore" && isAtLeast(account.plan, PRODUCTS[intent].plan)) goBack();
    else startCheckout(intent);
  });
  const focused = useIsFocused();
  useEffect(() => {
    if (focused) resumeCheckout();
  }, [focused]);

  return { busy: checkout.busy, startCheckout };
}
