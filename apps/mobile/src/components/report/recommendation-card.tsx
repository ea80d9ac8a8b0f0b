import type { Recommendation } from "@dawnwatch/shared/models/report";
import { FRAMEWORK_LABELS } from "@dawnwatch/shared/vocabulary";
import { useState, type ReactNode } from "react";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { ChipRow } from "@/components/ui/chip";
import { Column } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { dotted } from "@/lib/format";
import { linkedPath } from "@/lib/items";

type Clause = Recommendation["clauses"][number];

const clauseName = ({ framework, clause }: Clause): string =>
  `${FRAMEWORK_LABELS[framework]} ${clause}`;

export function RecommendationCard({
  recommendation: { text, rationale, owner, timeFrame, clauses, events },
}: {
  recommendation: Recommendation;
}): ReactNode {
  const [explained, explain] = useState<Clause>();
  const [eventsShown, showEvents] = useState(false);
  return (
    <Card>
      <Text variant="headline">{text}</Text>
      <Text color="muted">{rationale}</Text>
      <Text variant="caption" color="muted">
        {dotted(owner, timeFrame)}
      </Text>
      <ChipRow>
        {clauses.map((clause) => (
          <Touchable
            key={clauseName(clause)}
            aria-expanded={clause === explained}
            accessibilityHint="Explains the clause"
            onPress={() => explain(clause === explained ? undefined : clause)}
          >
            <Badge label={clauseName(clause)} color="accent" />
          </Touchable>
        ))}
      </ChipRow>
      {explained && (
        <Text aria-live="polite">
          {clauseName(explained)}: {explained.subject}
        </Text>
      )}
      {events.length > 0 && (
        <Column>
          <Touchable aria-expanded={eventsShown} onPress={() => showEvents(!eventsShown)}>
            <Text variant="label" color="accent">
              {eventsShown ? "Hide" : "Show"} the events behind it
            </Text>
          </Touchable>
          {eventsShown &&
            events.map((event, index) => (
              <ListRow key={index} title={event.title} href={linkedPath(event)} />
            ))}
        </Column>
      )}
    </Card>
  );
}
