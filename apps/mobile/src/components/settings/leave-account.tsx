import type { ReactNode } from "react";
import { ListRow } from "@/components/ui/list-row";
import { Group } from "@/components/ui/section";
import { ConfirmSheet } from "@/components/ui/sheet/confirm-sheet";
import { useSheet } from "@/components/ui/sheet/sheet";
import { useAction } from "@/hooks/use-action";
import { deleteAccount } from "@/store/actions/account";
import { endSession } from "@/store/actions/requests";
import { useAppDispatch } from "@/store/hooks";
import { toastShown } from "@/store/slices/view";

const STORE_WARNING =
  "A subscription must be cancelled separately, in your App Store or Google Play account.";

export function LeaveAccount(): ReactNode {
  const dispatch = useAppDispatch();
  const signingOut = useAction("Not signed out");
  const deleting = useAction();
  const [confirmation, ask] = useSheet();
  return (
    <>
      <Group>
        <ListRow
          title="Sign out"
          color="accent"
          onPress={() =>
            signingOut.run(endSession(), () => dispatch(toastShown({ title: "Signed out" })))
          }
        />
        <ListRow title="Delete account" color="critical" onPress={ask} />
      </Group>
      <ConfirmSheet
        {...confirmation}
        title="Delete your account?"
        text={`This removes your account, alerts, matches and passkeys for good, and stops the newsletter. ${STORE_WARNING}`}
        confirmLabel="Delete my account"
        action={deleting}
        onConfirm={() =>
          deleting.run(deleteAccount(), () =>
            dispatch(toastShown({ title: "Account deleted", body: STORE_WARNING })),
          )
        }
      />
    </>
  );
}
