import type { ItemType } from "@dawnwatch/shared/vocabulary";
import { useEffect } from "react";
import { isContentDenied, type Failure } from "@/lib/backend/failure";
import { DETAIL_CALLS, type DetailByType } from "@/lib/items";
import { ignoreFailure } from "@/store/actions/requests";
import { refreshSavedCopy } from "@/store/actions/saved-items";
import { api } from "@/store/api";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectIsSaved } from "@/store/slices/saved";
import { selectEntitlements } from "@/store/slices/session";
import { useCall, type Call } from "./use-call";

const CVES_FORBIDDEN: Failure = {
  kind: "forbidden",
  message: "Vulnerabilities are part of Premium",
};

/** Returns a full article or CVE: the stored copy first, if any, then the server's. */
export function useDetail<Type extends ItemType>(
  itemType: Type,
  id: string,
): Call<DetailByType[Type]> {
  const dispatch = useAppDispatch();
  const isEntitled = useAppSelector(
    (state) => itemType === "article" || selectEntitlements(state).vulnerabilities,
  );
  const isSaved = useAppSelector((state) => selectIsSaved(state, id));
  const syncedAt = useAppSelector((state) => state.offline.fetchedAt);
  const stored = api.useStoredDetailQuery(id);
  const call = useCall(DETAIL_CALLS[itemType as ItemType], { id }, isEntitled);

  useEffect(() => {
    if (call.data) dispatch(refreshSavedCopy(call.data)).catch(ignoreFailure);
  }, [call.data, dispatch]);

  const failure = isEntitled ? call.failure : CVES_FORBIDDEN;
  // A saved copy stays readable after a withdrawal or a downgrade.
  const storedDetail = isSaved || !isContentDenied(failure) ? stored.currentData : undefined;
  return {
    ...call,
    data: (call.data ?? storedDetail ?? undefined) as DetailByType[Type] | undefined,
    failure,
    readingStorage: stored.isLoading,
    fetchedAt: call.fetchedAt ?? syncedAt,
  };
}
