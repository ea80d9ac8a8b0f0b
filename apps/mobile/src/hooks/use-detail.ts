import type { ItemType } from "@dawnwatch/shared/vocabulary";
import { useEffect } from "react";
import type { Failure } from "@/lib/backend/failure";
import type { Details } from "@/lib/items";
import { leaveToNextRefresh } from "@/store/actions/requests";
import { refreshSavedCopy } from "@/store/actions/stored-details";
import { api } from "@/store/api";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectIsSaved } from "@/store/slices/saved";
import { selectEntitlements } from "@/store/slices/session";
import { useCall, type Call } from "./use-call";

const CVES_LOCKED: Failure = { kind: "locked", message: "Vulnerabilities are part of Premium" };

/** A whole article or CVE: at once from the phone if it is there, then from the server. */
export function useDetail<Type extends ItemType>(itemType: Type, id: string): Call<Details[Type]> {
  const dispatch = useAppDispatch();
  const mayAsk = useAppSelector(
    (state) => itemType === "article" || selectEntitlements(state).vulnerabilities,
  );
  const saved = useAppSelector((state) => selectIsSaved(state, id));
  const librarySavedAt = useAppSelector((state) => state.library.savedAt);
  const stored = api.useStoredDetailQuery(id);
  const call = useCall(itemType === "article" ? "getArticle" : "getCve", { id }, mayAsk);

  useEffect(() => {
    if (call.data) dispatch(refreshSavedCopy(call.data)).catch(leaveToNextRefresh);
  }, [call.data, dispatch]);

  const failure = mayAsk ? call.failure : CVES_LOCKED;
  // A saved copy is the reader's, whatever has become of the original or the plan.
  const withheld = !saved && (failure?.kind === "locked" || failure?.kind === "not-found");
  return {
    ...call,
    data: (call.data ?? (withheld ? undefined : (stored.currentData ?? undefined))) as
      Details[Type] | undefined,
    failure: stored.isFetching ? undefined : failure,
    savedAt: call.savedAt ?? librarySavedAt,
  };
}
