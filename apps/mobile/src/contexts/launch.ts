import { createContext, use, useEffect } from "react";

/** Holds the callback that reports the root layout's mount to `LaunchGate`. */
export const LaunchContext = createContext<(() => void) | null>(null);

/** Removes the splash screen or the launch preview once the calling layout has mounted. */
export function useFinishLaunch(): void {
  const finishLaunch = use(LaunchContext);
  if (!finishLaunch) throw new Error("useFinishLaunch must be called inside LaunchGate");
  useEffect(() => finishLaunch(), [finishLaunch]);
}
