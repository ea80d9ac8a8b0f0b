import { formatCount } from "@dawnwatch/shared/format";
import type { Freshness } from "@dawnwatch/shared/models/briefing";
import type { ReactNode } from "react";
import { Banner } from "@/components/ui/banner";
import { Text } from "@/components/ui/text";
import { useContentNow } from "@/contexts/clock";
import { joinMetadata, formatAge } from "@/lib/format";

/** Single feeds fail routinely, so the warning needs this fraction of sources to be stale. */
const STALE_RATIO_THRESHOLD = 1 / 4;

/** Warns when stale sources may have left events out of the briefing. */
export function StaleDataWarning({
  freshness: { sourceCount, staleSourceCount, staleProviders },
}: {
  freshness: Freshness;
}): ReactNode {
  const staleNews =
    staleSourceCount > 0 && staleSourceCount >= sourceCount * STALE_RATIO_THRESHOLD
      ? [`${staleSourceCount} of ${sourceCount} news sources`]
      : [];
  const staleNames = [...staleNews, ...staleProviders];
  return (
    staleNames.length > 0 && (
      <Banner
        icon="warning"
        text={`Not updating: ${staleNames.join(", ")}. Some events may be missing.`}
      />
    )
  );
}

export function FreshnessLine({
  freshness: { newsCheckedAt, sourceCount, staleSourceCount },
}: {
  freshness: Freshness;
}): ReactNode {
  const now = useContentNow();
  return (
    <Text variant="caption" color="muted" centered>
      {newsCheckedAt
        ? joinMetadata(
            `${formatCount(sourceCount, "source")}, checked ${formatAge(newsCheckedAt, now)}`,
            staleSourceCount > 0 && `${staleSourceCount} not answering`,
          )
        : "No news source has answered yet"}
    </Text>
  );
}
