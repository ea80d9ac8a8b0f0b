import { appPaths, getLinkedPath } from "@dawnwatch/shared/app-paths";
import { formatMonth, formatShortDay } from "@dawnwatch/shared/format";
import type { Report } from "@dawnwatch/shared/models/report";
import type { ReactNode } from "react";
import { Column } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/list-row";
import { Group, Section } from "@/components/ui/section";
import { Heading, Text } from "@/components/ui/text";
import { joinMetadata } from "@/lib/format";
import { RecommendationCard } from "./recommendation-card";
import { ReportDownloads } from "./report-downloads";

export function ReportView({ report }: { report: Report }): ReactNode {
  return (
    <>
      <Column>
        <Text variant="caption" color="muted">
          Monthly report
        </Text>
        <Heading level={1} variant="title">
          {formatMonth(report.month)}
        </Heading>
      </Column>
      <ReportDownloads report={report} />
      <Group title="Highlights">
        {report.highlights.map((highlight, index) => (
          <ListRow key={index} title={highlight} />
        ))}
      </Group>
      {report.recommendations.length > 0 && (
        <Section
          title="Recommendations"
          note="A tag names a clause that the action relates to. It does not show compliance, and none of this is legal advice."
        >
          {report.recommendations.map((recommendation, index) => (
            <RecommendationCard key={index} recommendation={recommendation} />
          ))}
        </Section>
      )}
      <Group title="The month in numbers">
        {report.numbers.map(({ label, count, previous }) => (
          <ListRow
            key={label}
            title={label}
            detail={previous === null ? undefined : `${previous} the month before`}
            value={String(count)}
          />
        ))}
      </Group>
      <Group title="Key events">
        {report.keyEvents.map((event, index) => (
          <ListRow
            key={index}
            title={event.title}
            detail={joinMetadata(event.sourceName, formatShortDay(event.publishedAt))}
            href={getLinkedPath(event)}
          />
        ))}
      </Group>
      <Group title="Flaws to fix first">
        {report.flawsToFix.map(({ cveId, name, evidence }) => (
          <ListRow
            key={cveId}
            title={name}
            detail={joinMetadata(cveId, evidence)}
            href={appPaths.cve(cveId)}
          />
        ))}
      </Group>
    </>
  );
}
