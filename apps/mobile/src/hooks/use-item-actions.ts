import { appPaths } from "@dawnwatch/shared/app-paths";
import * as Haptics from "expo-haptics";
import type { HeaderAction } from "@/components/ui/header/header-buttons";
import { useServices } from "@/contexts/services";
import { productLine } from "@/lib/cve-wording";
import { isArticle, type ItemRow } from "@/lib/items";
import { saveItem, unsaveItem } from "@/store/actions/stored-details";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectIsSaved } from "@/store/slices/saved";
import { useShareAction } from "./use-share-action";

/** Save and Share, for a header or a long-press menu. */
export function useItemActions(item: ItemRow | undefined): HeaderAction[] {
  const dispatch = useAppDispatch();
  const { appUrl } = useServices();
  const shareAction = useShareAction();
  const saved = useAppSelector((state) => item !== undefined && selectIsSaved(state, item.id));
  if (!item) return [];

  const save = async (): Promise<void> => {
    const { Success, Error } = Haptics.NotificationFeedbackType;
    await Haptics.notificationAsync((await dispatch(saveItem(item))) ? Success : Error);
  };
  const unsave = (): void => {
    void dispatch(unsaveItem(item.id));
    void Haptics.selectionAsync();
  };

  return [
    saved
      ? { icon: "saved", label: "Remove from saved", onPress: unsave }
      : { icon: "save", label: "Save", onPress: save },
    // An article is shared by its source, which whoever receives it can open.
    shareAction(
      isArticle(item)
        ? { title: item.title, url: item.sourceUrl }
        : { title: `${item.id}: ${productLine(item)}`, url: appUrl + appPaths.cve(item.id) },
    ),
  ];
}
