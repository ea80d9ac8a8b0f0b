import { SEVERITY_LABELS, type Severity } from "@dawnwatch/shared/severity";
import { CATEGORY_LABELS, type Category } from "@dawnwatch/shared/vocabulary";
import type { ReactNode } from "react";
import { Badge } from "@/components/ui/badge";

export function TopicBadges({
  of: { category, severity },
}: {
  of: { category: Category; severity: Severity | null };
}): ReactNode {
  return (
    <>
      <Badge label={CATEGORY_LABELS[category]} />
      {severity && <Badge label={SEVERITY_LABELS[severity]} color={severity} />}
    </>
  );
}
