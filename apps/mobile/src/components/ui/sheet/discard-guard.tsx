import { useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useEffect, useState, type ReactNode } from "react";
import { goBack } from "@/lib/navigation";
import { ConfirmSheet } from "./confirm-sheet";

/** Asks before a form with unsaved changes is left, and leaves it by itself once it is `done`. */
export function DiscardGuard({ changed, done }: { changed: boolean; done: boolean }): ReactNode {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(changed && !done, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    if (done) goBack();
  }, [done]);
  return (
    <ConfirmSheet
      title="Discard changes?"
      text="What you entered has not been saved."
      confirmLabel="Discard"
      open={leaving !== null}
      onClose={() => setLeaving(null)}
      onConfirm={() => leaving && navigation.dispatch(leaving)}
    />
  );
}
