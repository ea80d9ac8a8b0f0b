import { appPaths } from "@dawnwatch/shared/app-paths";
import type { ReactNode } from "react";
import { formatEditionMetadata } from "@/components/briefing/briefing-view";
import { LinkCard } from "@/components/ui/link-card";
import { Notice } from "@/components/ui/notice";
import { ListScreen } from "@/components/ui/screen/list-screen";
import { Text } from "@/components/ui/text";
import { usePages } from "@/hooks/use-pages";

export default function EditionsRoute(): ReactNode {
  return (
    <ListScreen
      title="Editions"
      rows={usePages("listBriefings", {})}
      getKey={(edition) => edition.id}
      renderRow={(edition) => (
        <LinkCard href={appPaths.briefing(edition.date)}>
          <Text variant="caption" color="muted">
            {formatEditionMetadata(edition)}
          </Text>
          <Text variant="headline">{edition.title}</Text>
        </LinkCard>
      )}
      empty={
        <Notice
          icon="calendar"
          title="No editions yet"
          text="Every morning’s briefing is kept here."
        />
      }
    />
  );
}
