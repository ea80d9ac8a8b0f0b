import type { Briefing } from "@dawnwatch/shared/models/briefing";
import { useDeferredValue, type PropsWithChildren, type ReactNode } from "react";
import { Banner } from "@/components/ui/banner";
import { Column } from "@/components/ui/layout";
import { Notice } from "@/components/ui/notice";
import { Heading, Text } from "@/components/ui/text";
import { joinMetadata, formatWeekday } from "@/lib/format";
import { BriefingItemCard } from "./briefing-item-card";
import { LockCard } from "./lock-card";

const PREPARING_TITLE = "Today's briefing is being prepared";

/** Enough to fill a phone's screen. */
export const FIRST_RENDER_ITEM_COUNT = 3;

export function formatEditionMetadata({
  date,
  readMinutes,
}: Pick<Briefing, "date" | "readMinutes">): string {
  return joinMetadata(formatWeekday(date), `${readMinutes} min read`);
}

/** Renders the first items at once. The other items and `children` follow in a deferred render. */
export function BriefingView({
  briefing,
  children,
}: PropsWithChildren<{ briefing: Briefing }>): ReactNode {
  const isFirstRender = useDeferredValue(false, true);
  const items = isFirstRender ? briefing.items.slice(0, FIRST_RENDER_ITEM_COUNT) : briefing.items;
  if (items.length === 0)
    return (
      <>
        <Notice
          icon="today"
          title={PREPARING_TITLE}
          text="The first edition will appear here. Until then, the Feed has the latest."
        />
        {children}
      </>
    );
  return (
    <>
      {briefing.preparing && (
        <Banner
          icon="clock"
          color="accent"
          text={`${PREPARING_TITLE}. Here is the last edition.`}
        />
      )}
      <Column gap="xs">
        <Text variant="caption" color="muted">
          {formatEditionMetadata(briefing)}
        </Text>
        <Heading variant="heading">{briefing.title}</Heading>
      </Column>
      {items.map((item) => (
        <BriefingItemCard key={item.order} item={item} />
      ))}
      {briefing.lockedCount > 0 && <LockCard lockedCount={briefing.lockedCount} />}
      {!isFirstRender && children}
    </>
  );
}
