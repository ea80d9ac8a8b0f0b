import type { Freshness } from "@dawnwatch/shared/models/briefing";
import type { ReactNode } from "react";
import { Banner } from "@/components/ui/banner";
import { Text } from "@/components/ui/text";
import { useContentNow } from "@/contexts/clock";
import { counted, dotted, formatAge } from "@/lib/format";

/** A feed or two is always down; from this share on, news may really be missing. */
const WORRYING_SHARE = 1 / 4;

/** Above the briefing, so that a dead source never looks like a quiet day. */
export function StaleDataWarning({
  freshness: { sourceCount, staleSourceCount, staleProviders },
}: {
  freshness: Freshness;
}): ReactNode {
  const news =
    staleSourceCount > 0 && staleSourceCount >= sourceCount * WORRYING_SHARE
      ? [`${staleSourceCount} of ${sourceCount} news sources`]
      : [];
  const stale = [...news, ...staleProviders];
  return (
    stale.length > 0 && (
      <Banner
        icon="warning"
        text={`Not updating: ${stale.join(", ")}. Some events may be missing.`}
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
        ? dotted(
            `${counted(sourceCount, "source")}, checked ${formatAge(newsCheckedAt, now)}`,
            staleSourceCount > 0 && `${staleSourceCount} not answering`,
          )
        : "No news source has answered yet"}
    </Text>
  );
}
