import type { Briefing } from "@dawnwatch/shared/models/briefing";
import type { ReactNode } from "react";
import { ForYou } from "@/components/alert/for-you";
import { Glossary, GLOSSARY_TITLE } from "@/components/cve/glossary";
import { NewsletterSwitch } from "@/components/newsletter/newsletter-switch";
import { ListRow } from "@/components/ui/list-row";
import { Group } from "@/components/ui/section";
import { useSheet } from "@/components/ui/sheet/sheet";
import { BriefingView } from "./briefing-view";
import { FreshnessLine, StaleDataWarning } from "./freshness";
import { useShareBriefing } from "./use-share-briefing";

export function TodayView({ briefing }: { briefing: Briefing }): ReactNode {
  const createShareAction = useShareBriefing();
  const [glossary, showGlossary] = useSheet();
  return (
    <>
      <StaleDataWarning freshness={briefing.freshness} />
      <BriefingView briefing={briefing}>
        <ForYou />
        <Group>
          <NewsletterSwitch />
        </Group>
        <Group>
          {briefing.items.length > 0 && (
            <ListRow
              icon="share"
              title="Share this briefing"
              onPress={createShareAction(briefing).onPress}
            />
          )}
          <ListRow icon="calendar" title="Earlier editions" href="/editions" />
          <ListRow icon="info" title={GLOSSARY_TITLE} onPress={showGlossary} />
        </Group>
        <FreshnessLine freshness={briefing.freshness} />
        <Glossary {...glossary} />
      </BriefingView>
    </>
  );
}
