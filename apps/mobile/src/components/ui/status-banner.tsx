import type { ReactNode } from "react";
import { useContentNow } from "@/contexts/clock";
import { useServices } from "@/contexts/services";
import type { CallStatus } from "@/hooks/use-call";
import { useTrouble } from "@/hooks/use-trouble";
import { formatWhen } from "@/lib/format";
import { Banner } from "./banner";

const TROUBLES = {
  offline: { icon: "offline", cause: "Offline." },
  slow: { icon: "clock", cause: "Slow connection." },
  failed: { icon: "warning", cause: "Can’t reach Dawnwatch." },
} as const;

/** Says so when the screen shows what the phone had stored. */
export function StatusBanner({ status }: { status: CallStatus }): ReactNode {
  const trouble = useTrouble(status);
  const now = useContentNow();
  const { contentClockOffsetMs = 0 } = useServices();
  if (!trouble) return null;
  const { icon, cause } = TROUBLES[trouble];
  const when = status.savedAt ? formatWhen(status.savedAt + contentClockOffsetMs, now) : "earlier";
  const retry = trouble === "failed" ? { label: "Retry", onPress: status.reload } : undefined;
  return <Banner icon={icon} text={`${cause} Showing what was saved ${when}.`} action={retry} />;
}
