import { appPaths } from "@dawnwatch/shared/app-paths";
import type { BriefingRow } from "@dawnwatch/shared/models/briefing";
import type { HeaderAction } from "@/components/ui/header/header-buttons";
import { useServices } from "@/contexts/services";
import { useShareAction } from "@/hooks/use-share-action";

export function useShareBriefing(): (briefing: BriefingRow) => HeaderAction {
  const { appUrl } = useServices();
  const shareAction = useShareAction();
  return ({ title, date }) =>
    shareAction({ title: `Dawnwatch: ${title}`, url: appUrl + appPaths.briefing(date) });
}
