import type { Briefing } from "@dawnwatch/shared/models/briefing";
import type { ReactNode } from "react";
import { Banner } from "@/components/ui/banner";
import { Column } from "@/components/ui/layout";
import { Notice } from "@/components/ui/notice";
import { Heading, Text } from "@/components/ui/text";
import { dotted, formatWeekday } from "@/lib/format";
import { BriefingItemCard } from "./briefing-item-card";
import { LockCard } from "./lock-card";

const PREPARING = "Today's briefing is being prepared";

export function editionLine({ date, readMinutes }: Pick<Briefing, "date" | "readMinutes">): string {
  return dotted(formatWeekday(date), `${readMinutes} min read`);
}

export function BriefingView({ briefing }: { briefing: Briefing }): ReactNode {
  if (briefing.items.length === 0)
    return (
      <Notice
        icon="today"
        title={PREPARING}
        text="The first edition will appear here. Until then, the Feed has the latest."
      />
    );
  return (
    <>
      {briefing.preparing && (
        <Banner icon="clock" color="accent" text={`${PREPARING}. Here is the last edition.`} />
      )}
      <Column gap="xs">
        <Text variant="caption" color="muted">
          {editionLine(briefing)}
        </Text>
        <Heading variant="heading">{briefing.title}</Heading>
      </Column>
      {briefing.items.map((item) => (
        <BriefingItemCard key={item.order} item={item} />
      ))}
      {briefing.lockedCount > 0 && <LockCard lockedCount={briefing.lockedCount} />}
    </>
  );
}
