import { accountCalls } from "@dawnwatch/shared/calls/accounts";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { Button } from "@/components/ui/button";
import { FormField } from "@/components/ui/form-field";
import { useAction } from "@/hooks/use-action";
import type { Thunk } from "@/store/thunk";

interface EmailFormProps<Reply> {
  submitLabel: string;
  initialEmail?: string;
  send(email: string): Thunk<Promise<Reply>>;
  onSent(email: string, reply: Reply): void;
}

export function EmailForm<Reply>({
  submitLabel,
  initialEmail = "",
  send,
  onSent,
}: EmailFormProps<Reply>): ReactNode {
  const sending = useAction();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(accountCalls.requestPasscode.input),
    defaultValues: { email: initialEmail },
  });
  const submit = handleSubmit(({ email }) =>
    sending.run(send(email), (reply) => onSent(email, reply)),
  );
  return (
    <>
      <FormField
        control={control}
        name="email"
        label="Email"
        placeholder="you@company.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        error={sending.failure?.message}
        onChangeText={sending.clearFailure}
        onSubmitEditing={submit}
      />
      <Button
        label={sending.failure?.kind === "unreachable" ? "Try again" : submitLabel}
        busy={sending.busy}
        onPress={submit}
      />
    </>
  );
}
