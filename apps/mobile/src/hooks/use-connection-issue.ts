import { useAppSelector } from "@/store/hooks";
import type { CallStatus } from "./use-call";
import { useDebouncedValue } from "./use-debounced-value";

export type ConnectionIssue = "offline" | "failed" | "slow";

const SLOW_THRESHOLD_MS = 3000;

/** Returns the reason why a call's data may be stale, or null. */
export function useConnectionIssue({ fetching, failure }: CallStatus): ConnectionIssue | null {
  const online = useAppSelector((state) => state.view.online);
  const isSlow = useDebouncedValue(fetching, SLOW_THRESHOLD_MS, false);
  if (!online) return "offline";
  if (failure?.kind === "unreachable" || failure?.kind === "rejected") return "failed";
  return fetching && isSlow ? "slow" : null;
}
