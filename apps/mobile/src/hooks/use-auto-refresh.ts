import { MINUTE_MS } from "@dawnwatch/shared/time";
import NetInfo from "@react-native-community/netinfo";
import { useEffect } from "react";
import { AppState } from "react-native";
import { refetchScreens, refreshInBackground } from "@/store/actions/refresh";
import { ignoreFailure } from "@/store/actions/requests";
import { recoverSavedItems } from "@/store/actions/saved-items";
import { useAppDispatch } from "@/store/hooks";
import { connectionChanged } from "@/store/slices/view";

const REFRESH_INTERVAL_MS = 15 * MINUTE_MS;

/** Refreshes on launch, on reconnect, on return to the foreground and on an interval. */
export function useAutoRefresh(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    function refreshAll(): void {
      dispatch(refetchScreens());
      void dispatch(refreshInBackground());
    }

    // The reachability check would poll a third-party server.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    let wasConnected = true;
    const unsubscribeNetInfo = NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === null) return;
      dispatch(connectionChanged(isConnected));
      if (isConnected && !wasConnected) refreshAll();
      wasConnected = isConnected;
    });
    const appStateSubscription = AppState.addEventListener("change", (state) => {
      if (state === "active") refreshAll();
    });
    const timer = setInterval(() => dispatch(refreshInBackground()), REFRESH_INTERVAL_MS);

    void dispatch(refreshInBackground());
    dispatch(recoverSavedItems()).catch(ignoreFailure);

    return () => {
      unsubscribeNetInfo();
      appStateSubscription.remove();
      clearInterval(timer);
    };
  }, [dispatch]);
}
