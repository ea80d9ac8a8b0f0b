import type { CallName } from "@dawnwatch/shared/contract";
import { api } from "../api";
import { selectEntitlements, viewerChanged } from "../slices/session";
import { feedFiltered } from "../slices/view";
import type { Thunk } from "../thunk";
import { checkAccount } from "./account";
import { cacheBriefingLinks, clearDetailCache, pruneDetailCache } from "./detail-cache";
import { updatePushRegistration } from "./push";
import { ignoreFailure } from "./requests";
import { syncOfflineSet } from "./sync";

const MAX_PREFETCH_AGE_SECONDS = 60;

/** Refetches the queries of all mounted screens. */
export function refetchScreens(): Thunk<void> {
  return (dispatch) => void dispatch(api.util.invalidateTags(["Call"]));
}

/** Refreshes the state that no screen requests: the plan, the offline content and the push token. */
export function refreshInBackground(): Thunk {
  return async (dispatch, _getState, { push, enqueueSync, finishRehydration }) => {
    await finishRehydration();
    await dispatch(checkAccount()).catch(ignoreFailure);
    await Promise.allSettled([
      enqueueSync(() => dispatch(syncOfflineContent())),
      dispatch(updatePushRegistration()),
    ]);
    push?.pollMessages?.();
  };
}

/** Drops all data cached for the previous account or plan, then syncs for the current one. */
export function resetCaches(): Thunk {
  return async (dispatch, getState, { enqueueSync }) => {
    dispatch(viewerChanged(selectEntitlements(getState())));
    dispatch(feedFiltered({}));
    dispatch(api.util.resetApiState());
    // Starts outside the queue, so that paid content is not kept until a pending sync times out.
    const cacheCleared = dispatch(clearDetailCache()).catch(ignoreFailure);
    await Promise.allSettled([
      enqueueSync(async () => {
        await cacheCleared;
        await dispatch(syncOfflineContent());
      }),
      dispatch(updatePushRegistration()),
    ]);
  };
}

function syncOfflineContent(): Thunk {
  return async (dispatch, getState) => {
    await dispatch(prefetchCall("getBriefing"));
    await dispatch(syncOfflineSet());
    if (selectEntitlements(getState()).vulnerabilities)
      await dispatch(prefetchCall("listNewlyExploited"));
    await dispatch(cacheBriefingLinks());
    await dispatch(pruneDetailCache());
  };
}

/** Goes through RTK Query, which deduplicates it against a mounted screen's request. */
function prefetchCall(name: CallName): Thunk<Promise<unknown>> {
  const options = { subscribe: false, forceRefetch: MAX_PREFETCH_AGE_SECONDS };
  return api.endpoints.call.initiate({ name, input: {} }, options);
}
