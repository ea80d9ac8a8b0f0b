import { getLinkedPath } from "@dawnwatch/shared/app-paths";
import type { Recommendation } from "@dawnwatch/shared/models/report";
import { FRAMEWORK_LABELS } from "@dawnwatch/shared/vocabulary";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { ChipRow } from "@/components/ui/chip";
import { Column } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { joinMetadata } from "@/lib/format";

type Clause = Recommendation["clauses"][number];

const formatClause = ({ framework, clause }: Clause): string =>
  `${FRAMEWORK_LABELS[framework]} ${clause}`;

export function RecommendationCard({
  recommendation: { text, rationale, owner, timeFrame, clauses, events },
}: {
  recommendation: Recommendation;
}): ReactNode {
  const [expandedClause, setExpandedClause] = useState<Clause>();
  const [eventsExpanded, setEventsExpanded] = useState(false);
  return (
    <Card>
      <Text variant="headline">{text}</Text>
      <Text color="muted">{rationale}</Text>
      <Text variant="caption" color="muted">
        {joinMetadata(owner, timeFrame)}
      </Text>
      <ChipRow>
        {clauses.map((clause) => (
          <Touchable
            key={formatClause(clause)}
            aria-expanded={clause === expandedClause}
            accessibilityHint="Explains the clause"
            onPress={() => setExpandedClause(clause === expandedClause ? undefined : clause)}
            style={styles.clause}
          >
            <Badge label={formatClause(clause)} color="accent" />
          </Touchable>
        ))}
      </ChipRow>
      {expandedClause && (
        <Text aria-live="polite">
          {formatClause(expandedClause)}: {expandedClause.subject}
        </Text>
      )}
      {events.length > 0 && (
        <Column>
          <Touchable
            aria-expanded={eventsExpanded}
            onPress={() => setEventsExpanded(!eventsExpanded)}
          >
            <Text variant="label" color="accent">
              {eventsExpanded ? "Hide" : "Show"} the events behind it
            </Text>
          </Touchable>
          {eventsExpanded &&
            events.map((event, index) => (
              <ListRow key={index} title={event.title} href={getLinkedPath(event)} />
            ))}
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  clause: { maxWidth: "100%" },
});
