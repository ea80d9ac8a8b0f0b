import { formatShortDay } from "@dawnwatch/shared/format";
import { ransomwareBarFilters } from "@dawnwatch/shared/indicator-filters";
import type { Indicator } from "@dawnwatch/shared/models/indicator";
import type { SectorOrUnknown } from "@dawnwatch/shared/vocabulary";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Badge } from "@/components/ui/badge";
import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { Row } from "@/components/ui/layout";
import { Heading, Text } from "@/components/ui/text";
import { useAppDispatch } from "@/store/hooks";
import { feedFiltered } from "@/store/slices/view";
import { BreachLine } from "./breach-line";
import { SectorBars } from "./sector-bars";

/** Below this many incidents, a chart shows chance more than a trend. */
const ENOUGH_INCIDENTS = 10;

const total = (counts: { count: number }[]): number =>
  counts.reduce((sum, { count }) => sum + count, 0);

export function IndicatorCards({ indicator }: { indicator: Indicator }): ReactNode {
  const dispatch = useAppDispatch();
  const { ransomwareBySector, breachDaily, breachChangePct, collectedSince, windowStart } =
    indicator;

  function openInFeed(sector: SectorOrUnknown): void {
    dispatch(feedFiltered(ransomwareBarFilters(indicator, sector)));
    router.dismissTo("/feed");
  }

  return (
    <>
      {!!collectedSince && collectedSince > windowStart && (
        <Banner
          icon="info"
          text={`Thin data: news has been collected only since ${formatShortDay(collectedSince)}.`}
        />
      )}
      <Card>
        <Heading>Ransomware victims by sector</Heading>
        <Text variant="caption" color="muted">
          Reported incidents, last 30 days
        </Text>
        {total(ransomwareBySector) > 0 && (
          <SectorBars bars={ransomwareBySector} onOpen={openInFeed} />
        )}
        <ThinData incidents={total(ransomwareBySector)} />
      </Card>
      <Card>
        <Row wrap>
          <Heading>Data breaches</Heading>
          {breachChangePct !== null && <Change percent={Math.round(breachChangePct)} />}
        </Row>
        <Text variant="caption" color="muted">
          {total(breachDaily)} in 30 days,{" "}
          {breachChangePct === null
            ? "with too little earlier data to compare"
            : "against the 30 days before"}
        </Text>
        {total(breachDaily) > 0 && <BreachLine days={breachDaily} />}
        <ThinData incidents={total(breachDaily)} />
      </Card>
      <Text variant="caption" color="muted">
        These count the distinct incidents that Dawnwatch’s sources reported, each once. Many
        attacks are never made public.
      </Text>
    </>
  );
}

function Change({ percent }: { percent: number }): ReactNode {
  if (percent === 0) return <Badge label="No change" />;
  return (
    <Badge
      label={`${percent > 0 ? "▲ Up" : "▼ Down"} ${Math.abs(percent)}%`}
      color={percent > 0 ? "high" : "accent"}
    />
  );
}

function ThinData({ incidents }: { incidents: number }): ReactNode {
  return (
    incidents < ENOUGH_INCIDENTS && (
      <Text color="muted">
        {incidents === 0
          ? "None was reported in the last 30 days."
          : "Too few were reported to show a pattern."}
      </Text>
    )
  );
}
