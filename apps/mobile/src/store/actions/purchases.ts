import { isAtLeast, PLAN_LABELS, PRODUCTS, type ProductId } from "@dawnwatch/shared/plans";
import { toFailure } from "@/lib/backend/failure";
import type { Entitlement } from "@/lib/billing";
import { accountChecked, selectPlan } from "../slices/session";
import { toastShown, type Toast } from "../slices/view";
import type { Thunk } from "../thunk";
import { callServer } from "./requests";

const CANCELLED: Toast = { title: "Purchase cancelled", body: "You have not been charged." };
const FAILED: Toast = {
  title: "Purchase failed",
  body: "The store could not complete it. Try again.",
};

/** Only the server grants a plan, after it has checked the receipt with the store. */
function claim({ receipt }: Entitlement): Thunk {
  return async (dispatch) =>
    void dispatch(accountChecked(await dispatch(callServer("syncPurchase", { receipt }))));
}

/** Links a subscription that the store knows of and the account does not. */
export function claimUnlinkedPurchase(): Thunk {
  return async (dispatch, getState, { billing }) => {
    const entitlement = await billing?.getEntitlement();
    if (entitlement && !isAtLeast(selectPlan(getState()), PRODUCTS[entitlement.productId].plan))
      await dispatch(claim(entitlement));
  };
}

/** Says whether the plan was granted, and tells the reader either way. */
function claimAndTell(entitlement: Entitlement, title: string): Thunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    try {
      await dispatch(claim(entitlement));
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

export function subscribe(productId: ProductId): Thunk<Promise<boolean>> {
  return async (dispatch, _getState, { billing }) => {
    const result = await billing?.purchase(productId).catch(() => "failed");
    const entitlement = result === "purchased" && (await billing?.getEntitlement());
    if (entitlement) return dispatch(claimAndTell(entitlement, "Purchase complete"));
    dispatch(toastShown(result === "cancelled" ? CANCELLED : FAILED));
    return false;
  };
}

export function restorePurchases(): Thunk<Promise<boolean>> {
  return async (dispatch, _getState, { billing }) => {
    const entitlement = await billing?.restore();
    if (entitlement) return dispatch(claimAndTell(entitlement, "Purchases restored"));
    dispatch(
      toastShown({
        title: "Nothing to restore",
        body: "This store account has no running subscription.",
      }),
    );
    return false;
  };
}
