import { router, type Href } from "expo-router";
import { useEffect } from "react";
import { useServices } from "@/contexts/services";
import { isAppPath } from "@/lib/links";
import type { ReceivedPush } from "@/lib/push";
import { refetchScreens } from "@/store/actions/refresh";
import { useAppDispatch } from "@/store/hooks";
import { pushShown } from "@/store/slices/device";
import { selectAccount } from "@/store/slices/session";
import { toastShown } from "@/store/slices/view";
import type { Thunk } from "@/store/thunk";

function handlePush({ id, title, body, url, tapped }: ReceivedPush): Thunk<void> {
  return (dispatch, getState) => {
    const path = isAppPath(url) ? url : "/";
    if (tapped) return router.navigate(path as Href);
    if (!selectAccount(getState()) || getState().device.shownPushIds.includes(id)) return;
    dispatch(pushShown(id));
    dispatch(toastShown({ title, body, path }));
    dispatch(refetchScreens());
  };
}

/** Navigates on a tapped push, and shows a foreground push as a toast, deduplicated by id. */
export function useReceivedPushes(): void {
  const dispatch = useAppDispatch();
  const { push } = useServices();
  useEffect(() => push?.onReceive((received) => dispatch(handlePush(received))), [push, dispatch]);
}
