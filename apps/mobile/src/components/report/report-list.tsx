import { formatCount, formatMonth } from "@dawnwatch/shared/format";
import type { ReactNode } from "react";
import { LinkCard } from "@/components/ui/link-card";
import { Notice } from "@/components/ui/notice";
import { ListScreen } from "@/components/ui/screen/list-screen";
import { Text } from "@/components/ui/text";
import { usePages } from "@/hooks/use-pages";
import { joinMetadata } from "@/lib/format";

export function ReportList(): ReactNode {
  return (
    <ListScreen
      kind="tab"
      title="Reports"
      rows={usePages("listReports", {})}
      getKey={(report) => report.id}
      renderRow={({ month, highlights, keyEvents, recommendations }) => (
        <LinkCard href={`/report/${month}`}>
          <Text variant="heading">{formatMonth(month)}</Text>
          <Text color="muted">{highlights[0]}</Text>
          <Text variant="caption" color="accent">
            {joinMetadata(
              formatCount(keyEvents.length, "key event"),
              formatCount(recommendations.length, "recommendation"),
            )}
          </Text>
        </LinkCard>
      )}
      empty={
        <Notice
          icon="report"
          title="No reports yet"
          text="Each month’s report appears here on the first day of the next."
        />
      }
    />
  );
}
