import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ArticleView } from "@/components/article/article-view";
import { DataScreen } from "@/components/ui/screen/screen";
import { useDetail } from "@/hooks/use-detail";
import { useItemActions } from "@/hooks/use-item-actions";

export default function ArticleRoute(): ReactNode {
  const call = useDetail("article", useLocalSearchParams<{ id: string }>().id);
  return (
    <DataScreen title="Article" ownHeading actions={useItemActions(call.data)} call={call}>
      {(article) => <ArticleView article={article} />}
    </DataScreen>
  );
}
