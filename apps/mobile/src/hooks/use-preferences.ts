import type { Preferences } from "@dawnwatch/shared/models/account";
import { router } from "expo-router";
import { toFailure } from "@/lib/backend/failure";
import { savePreferences } from "@/store/actions/account";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectAccount } from "@/store/slices/session";
import { toastShown } from "@/store/slices/view";

/** The account's preferences. Signed out there are none, and a change leads to sign-in. */
export function usePreferences(): [Preferences | null, (change: Partial<Preferences>) => void] {
  const dispatch = useAppDispatch();
  const account = useAppSelector(selectAccount);

  function change(preferences: Partial<Preferences>): void {
    if (!account) return router.push("/sign-in");
    dispatch(savePreferences(preferences)).catch((error) =>
      dispatch(toastShown({ title: "Setting not saved", body: toFailure(error).message })),
    );
  }

  return [account, change];
}
