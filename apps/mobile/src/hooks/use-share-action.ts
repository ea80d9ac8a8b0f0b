import type { HeaderAction } from "@/components/ui/header/header-buttons";
import { shareLink, type SharedLink } from "@/lib/share-link";
import { useAppDispatch } from "@/store/hooks";
import { toastShown } from "@/store/slices/view";

export function useShareAction(): (link: SharedLink) => HeaderAction {
  const dispatch = useAppDispatch();
  return (link) => ({
    icon: "share",
    label: "Share",
    onPress: () =>
      void shareLink(link).then(
        (outcome) => outcome === "copied" && dispatch(toastShown({ title: "Link copied" })),
        () => dispatch(toastShown({ title: "Sharing is not available", body: link.url })),
      ),
  });
}
