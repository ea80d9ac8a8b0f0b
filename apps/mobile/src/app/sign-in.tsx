import { useEffect, type ReactNode } from "react";
import { SignInSteps } from "@/components/account/sign-in-steps";
import { Screen } from "@/components/ui/screen/screen";
import { goBack } from "@/lib/navigation";
import { useAppSelector } from "@/store/hooks";
import { selectAccount } from "@/store/slices/session";

export default function SignInRoute(): ReactNode {
  const signedIn = useAppSelector((state) => selectAccount(state) !== null);
  useEffect(() => {
    if (signedIn) goBack();
  }, [signedIn]);
  return (
    <Screen kind="modal" title="Sign in" ownHeading>
      <SignInSteps />
    </Screen>
  );
}
