import type { ReactNode } from "react";
import type { CallStatus } from "@/hooks/use-call";
import { useAppSelector } from "@/store/hooks";
import { Button } from "./button";
import { Notice } from "./notice";
import { Skeleton } from "./skeleton";
import { UpgradeButtons } from "./upgrade-buttons";

/** Renders a skeleton while loading, or the error state if the call failed. */
export function NoData({
  status: { failure, fetching, readingStorage, refetch },
}: {
  status: CallStatus;
}): ReactNode {
  const online = useAppSelector((state) => state.view.online);
  if (readingStorage) return null;
  if (!failure) return <Skeleton />;
  if (failure.kind === "not-found") {
    return (
      <Notice
        icon="search"
        title="Not available"
        text="It may have been withdrawn, or the link may be wrong."
      />
    );
  }
  if (failure.kind === "forbidden") {
    return (
      <Notice icon="lock" title="Not in your plan" text={`${failure.message}.`}>
        <UpgradeButtons />
      </Notice>
    );
  }
  return (
    <Notice
      icon={online ? "warning" : "offline"}
      title={online ? "That didn’t load" : "You’re offline"}
      text={
        online ? failure.message : "This needs a connection. It will load when you are back online."
      }
    >
      <Button label="Try again" look="secondary" busy={fetching} onPress={refetch} />
    </Notice>
  );
}
