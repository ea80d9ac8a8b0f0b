import {
  createContext,
  use,
  useDeferredValue,
  type PropsWithChildren,
  type ReactNode,
} from "react";

const LaunchContext = createContext(false);

/** True during the app's first render, which omits whatever is not needed to start reading. */
export const useIsLaunching = (): boolean => use(LaunchContext);

export function LaunchProvider({ children }: PropsWithChildren): ReactNode {
  const isLaunching = useDeferredValue(false, true);
  return <LaunchContext value={isLaunching}>{children}</LaunchContext>;
}
