import { MINUTE_MS } from "@dawnwatch/shared/time";
import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { AppState } from "react-native";
import { useServices } from "./services";

const ClockContext = createContext(0);

/** The time on the content's clock, to the minute. */
export const useContentNow = (): number => use(ClockContext);

export function ClockProvider({ children }: PropsWithChildren): ReactNode {
  const { contentClockOffsetMs = 0 } = useServices();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const tick = (): void => setNow(Date.now());
    const timer = setInterval(tick, MINUTE_MS);
    const foreground = AppState.addEventListener("change", tick);
    return () => {
      clearInterval(timer);
      foreground.remove();
    };
  }, []);
  return <ClockContext value={now + contentClockOffsetMs}>{children}</ClockContext>;
}
