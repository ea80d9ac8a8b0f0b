import { Passcode } from "@dawnwatch/shared/calls/accounts";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet } from "react-native";
import { z } from "zod";
import { Button } from "@/components/ui/button";
import { FormField } from "@/components/ui/form-field";
import { TYPE } from "@/constants/theme";
import { useAction } from "@/hooks/use-action";
import { redeemPasscode, signInWithToken } from "@/store/actions/sign-in";

const Form = z.object({ code: Passcode });

export function PasscodeForm({ challengeId }: { challengeId: string }): ReactNode {
  const signingIn = useAction();
  // A code works once, so its token is kept for a retry of the steps that follow.
  const [keptToken, keepToken] = useState<string>();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(Form),
    defaultValues: { code: "" },
    reValidateMode: "onSubmit",
  });

  const submit = handleSubmit(({ code }) =>
    signingIn.run(async (dispatch) => {
      const token = keptToken ?? (await dispatch(redeemPasscode(challengeId, code)));
      keepToken(token);
      await dispatch(signInWithToken(token));
    }),
  );

  return (
    <>
      <FormField
        control={control}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.code}
        error={signingIn.failure?.message}
        onChangeText={(text) =>
          Passcode.safeParse(text).success ? submit() : signingIn.clearFailure()
        }
        onSubmitEditing={submit}
      />
      <Button
        label={signingIn.failure?.kind === "unreachable" ? "Try again" : "Sign in"}
        busy={signingIn.busy}
        onPress={submit}
      />
    </>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: TYPE.title.fontSize, fontWeight: "600", letterSpacing: 6, textAlign: "center" },
});
