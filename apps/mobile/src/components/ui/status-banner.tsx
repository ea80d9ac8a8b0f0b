import type { ReactNode } from "react";
import { useContentNow } from "@/contexts/clock";
import { useServices } from "@/contexts/services";
import type { CallStatus } from "@/hooks/use-call";
import { useConnectionIssue } from "@/hooks/use-connection-issue";
import { formatTimeOrDate } from "@/lib/format";
import { Banner } from "./banner";

const ISSUE_MESSAGES = {
  offline: { icon: "offline", cause: "Offline." },
  slow: { icon: "clock", cause: "Slow connection." },
  failed: { icon: "warning", cause: "Can’t reach Dawnwatch." },
} as const;

/** Renders a banner while cached data is shown because of a connection issue. */
export function StatusBanner({ status }: { status: CallStatus }): ReactNode {
  const issue = useConnectionIssue(status);
  const now = useContentNow();
  const { contentClockOffsetMs = 0 } = useServices();
  if (!issue) return null;
  const { icon, cause } = ISSUE_MESSAGES[issue];
  const fetchTime = status.fetchedAt
    ? formatTimeOrDate(status.fetchedAt + contentClockOffsetMs, now)
    : "earlier";
  const retryAction = issue === "failed" ? { label: "Retry", onPress: status.refetch } : undefined;
  return (
    <Banner
      icon={icon}
      text={`${cause} Showing what was saved ${fetchTime}.`}
      action={retryAction}
    />
  );
}
