import type { AlertMatch } from "@dawnwatch/shared/models/alert";
import type { ReactNode } from "react";
import { ItemCard } from "@/components/item/item-card";

export function MatchCard({ match }: { match: AlertMatch }): ReactNode {
  const item = match.article ?? match.cve;
  return item && <ItemCard item={item} reason={match.reason} />;
}
