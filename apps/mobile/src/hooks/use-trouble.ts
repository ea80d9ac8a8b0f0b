import type { Failure } from "@/lib/backend/failure";
import { useAppSelector } from "@/store/hooks";
import { useSettled } from "./use-settled";

export type Trouble = "offline" | "failed" | "slow";

const SLOW_AFTER_MS = 3000;

/** Why a screen may be showing something older than the server has. */
export function useTrouble({
  fetching,
  failure,
}: {
  fetching: boolean;
  failure?: Failure;
}): Trouble | null {
  const online = useAppSelector((state) => state.view.online);
  const slow = useSettled(fetching, SLOW_AFTER_MS, false);
  if (!online) return "offline";
  if (failure?.kind === "unreachable" || failure?.kind === "refused") return "failed";
  return fetching && slow ? "slow" : null;
}
