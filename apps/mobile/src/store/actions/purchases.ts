import { isAtLeast, PLAN_LABELS, PRODUCTS, type ProductId } from "@dawnwatch/shared/plans";
import { toFailure } from "@/lib/backend/failure";
import type { Entitlement, Offer } from "@/lib/billing";
import { accountChecked, selectPlan } from "../slices/session";
import { toastShown, type Toast } from "../slices/view";
import type { Thunk } from "../thunk";
import { callServer } from "./requests";

const CANCELLED_TOAST: Toast = { title: "Purchase cancelled", body: "You have not been charged." };
const FAILED_TOAST: Toast = {
  title: "Purchase failed",
  body: "The store could not complete it. Try again.",
};

export function fetchOffers(): Thunk<Promise<Offer[]>> {
  return async (_dispatch, _getState, { billing }) => (await billing?.getOffers()) ?? [];
}

/** Sends the receipt to the server, which verifies it and sets the plan. */
function claimPurchase({ receipt }: Entitlement): Thunk {
  return async (dispatch) =>
    void dispatch(accountChecked(await dispatch(callServer("syncPurchase", { receipt }))));
}

/** Claims a store subscription that the account does not have yet. */
export function claimUnlinkedPurchase(): Thunk {
  return async (dispatch, getState, { billing }) => {
    const entitlement = await billing?.getEntitlement();
    if (entitlement && !isAtLeast(selectPlan(getState()), PRODUCTS[entitlement.productId].plan))
      await dispatch(claimPurchase(entitlement));
  };
}

/** Shows the result in a toast. Resolves to true if a paid plan is active. */
function claimPurchaseWithToast(entitlement: Entitlement, title: string): Thunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    try {
      await dispatch(claimPurchase(entitlement));
    } catch (error) {
      const { kind, message } = toFailure(error);
      const body =
        kind === "unreachable" ? "Your plan starts as soon as Dawnwatch can be reached." : message;
      dispatch(toastShown({ title: "Purchase not confirmed", body }));
      return false;
    }
    const plan = selectPlan(getState());
    dispatch(
      toastShown(
        plan === "free"
          ? { title: "That subscription has ended" }
          : { title, body: `You now have ${PLAN_LABELS[plan]}.` },
      ),
    );
    return plan !== "free";
  };
}

export function purchaseProduct(productId: ProductId): Thunk<Promise<boolean>> {
  return async (dispatch, _getState, { billing }) => {
    const result = await billing?.purchase(productId).catch(() => "failed");
    const entitlement = result === "purchased" && (await billing?.getEntitlement());
    if (entitlement) return dispatch(claimPurchaseWithToast(entitlement, "Purchase complete"));
    dispatch(toastShown(result === "cancelled" ? CANCELLED_TOAST : FAILED_TOAST));
    return false;
  };
}

export function restorePurchases(): Thunk<Promise<boolean>> {
  return async (dispatch, _getState, { billing }) => {
    const entitlement = await billing?.restore();
    if (entitlement) return dispatch(claimPurchaseWithToast(entitlement, "Purchases restored"));
    dispatch(
      toastShown({
        title: "Nothing to restore",
        body: "This store account has no running subscription.",
      }),
    );
    return false;
  };
}
