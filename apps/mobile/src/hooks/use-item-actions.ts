import { appPaths } from "@dawnwatch/shared/app-paths";
import { NotificationFeedbackType, notificationAsync, selectionAsync } from "expo-haptics";
import type { HeaderAction } from "@/components/ui/header/header-buttons";
import { useServices } from "@/contexts/services";
import { formatProduct } from "@/lib/cve-text";
import { isArticle, type ItemRow } from "@/lib/items";
import { saveItem, unsaveItem } from "@/store/actions/saved-items";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectIsSaved } from "@/store/slices/saved";
import { toastShown } from "@/store/slices/view";
import { useShareAction } from "./use-share-action";

const SAVE_FAILURE_TOAST = {
  title: "Not saved",
  body: "Check your connection and free space, then try again.",
};

/** Returns the Save and Share actions for a header or a context menu. */
export function useItemActions(item: ItemRow | undefined): HeaderAction[] {
  const dispatch = useAppDispatch();
  const { appUrl } = useServices();
  const createShareAction = useShareAction();
  const isSaved = useAppSelector((state) => item !== undefined && selectIsSaved(state, item.id));
  if (!item) return [];

  const handleSave = (): void =>
    void dispatch(saveItem(item)).then(
      () => notificationAsync(NotificationFeedbackType.Success),
      () => dispatch(toastShown(SAVE_FAILURE_TOAST)),
    );
  const handleUnsave = (): void => {
    void dispatch(unsaveItem(item.id));
    void selectionAsync();
  };

  return [
    isSaved
      ? { icon: "saved", label: "Remove from saved", onPress: handleUnsave }
      : { icon: "save", label: "Save", onPress: handleSave },
    // Articles share `sourceUrl`, which the recipient can open without a plan.
    createShareAction(
      isArticle(item)
        ? { title: item.title, url: item.sourceUrl }
        : { title: `${item.id}: ${formatProduct(item)}`, url: appUrl + appPaths.cve(item.id) },
    ),
  ];
}
