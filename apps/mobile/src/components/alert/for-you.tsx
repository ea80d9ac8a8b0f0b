import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { ListRow } from "@/components/ui/list-row";
import { Group, Section } from "@/components/ui/section";
import { useCall } from "@/hooks/use-call";
import { useAppSelector } from "@/store/hooks";
import { selectEntitlements } from "@/store/slices/session";
import { MatchCard } from "./match-card";

const MATCHES_SHOWN = 5;

const openAlerts = (): void => router.navigate("/alerts");

/** The last day's matches for what the reader follows. */
export function ForYou(): ReactNode {
  const { alerts } = useAppSelector(selectEntitlements);
  const matches = useCall("listForYou", {}, alerts).data?.items;
  if (!matches) return null;
  if (matches.length === 0) {
    return (
      <Group title="For you">
        <ListRow
          icon="bell"
          title="No matches in the last day"
          detail="Choose what to follow in Alerts"
          onPress={openAlerts}
        />
      </Group>
    );
  }
  return (
    <Section title="For you">
      {matches.slice(0, MATCHES_SHOWN).map((match) => (
        <MatchCard key={match.itemId} match={match} />
      ))}
      {matches.length > MATCHES_SHOWN && (
        <Button label="More in Alerts" look="plain" onPress={openAlerts} />
      )}
    </Section>
  );
}
