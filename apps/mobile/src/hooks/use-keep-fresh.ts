import { MINUTE_MS } from "@dawnwatch/shared/time";
import NetInfo from "@react-native-community/netinfo";
import { useEffect } from "react";
import { AppState } from "react-native";
import { refreshInBackground, reloadScreens } from "@/store/actions/refresh";
import { useAppDispatch } from "@/store/hooks";
import { connectionChanged } from "@/store/slices/view";

const BACKGROUND_REFRESH_MS = 15 * MINUTE_MS;

/** Refreshes at launch, on reconnecting, on returning to the foreground, and now and then. */
export function useKeepFresh(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    const catchUp = (): void => void dispatch(refreshInBackground());
    const refreshAll = (): void => {
      dispatch(reloadScreens());
      catchUp();
    };

    // Left on, netinfo would poll a third party's server.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    let online = true;
    const stopWatching = NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === null || isConnected === online) return;
      online = isConnected;
      dispatch(connectionChanged(online));
      if (online) refreshAll();
    });
    const foreground = AppState.addEventListener(
      "change",
      (state) => state === "active" && refreshAll(),
    );
    const timer = setInterval(catchUp, BACKGROUND_REFRESH_MS);
    catchUp();

    return () => {
      stopWatching();
      foreground.remove();
      clearInterval(timer);
    };
  }, [dispatch]);
}
