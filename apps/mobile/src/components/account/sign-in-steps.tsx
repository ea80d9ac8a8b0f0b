import { PASSCODE_DIGITS } from "@dawnwatch/shared/limits";
import { useState, type ReactNode } from "react";
import { LegalLinks } from "@/components/legal/legal-links";
import { Button } from "@/components/ui/button";
import { Heading, Text } from "@/components/ui/text";
import { InlineError } from "@/components/ui/text-field";
import { useAction } from "@/hooks/use-action";
import { supportsPasskeys } from "@/lib/passkeys";
import { callServer } from "@/store/actions/requests";
import { signInWithPasskey } from "@/store/actions/sign-in";
import type { Thunk } from "@/store/thunk";
import { EmailForm } from "./email-form";
import { PasscodeForm } from "./passcode-form";

const sendCode = (email: string): Thunk<Promise<{ challengeId: string }>> =>
  callServer("requestPasscode", { email });

export function SignInSteps(): ReactNode {
  const [{ email, challengeId, resent }, setStep] = useState<{
    email: string;
    challengeId?: string;
    resent?: boolean;
  }>({ email: "" });
  const passkeyAction = useAction();
  const resendAction = useAction();

  if (challengeId) {
    return (
      <>
        <Heading level={1} variant="title">
          Check your email
        </Heading>
        <Text color="muted" aria-live="polite">
          We sent {resent ? "a new" : "a"} {PASSCODE_DIGITS}-digit code to {email}. It works for 10
          minutes.
        </Text>
        <PasscodeForm key={challengeId} challengeId={challengeId} />
        <Button
          label="Send a new code"
          look="plain"
          busy={resendAction.busy}
          onPress={() =>
            resendAction.run(sendCode(email), (reply) => setStep({ email, ...reply, resent: true }))
          }
        />
        <InlineError message={resendAction.failure?.message} />
        <Button label="Use another address" look="plain" onPress={() => setStep({ email })} />
      </>
    );
  }
  return (
    <>
      <Heading level={1} variant="title">
        Sign in or create an account
      </Heading>
      <Text color="muted">There is no password. We send a code to your email.</Text>
      <EmailForm
        submitLabel="Send code"
        initialEmail={email}
        send={sendCode}
        onSent={(sentTo, reply) => setStep({ email: sentTo, ...reply })}
      />
      {supportsPasskeys() && (
        <Button
          label="Sign in with a passkey"
          icon="passkey"
          look="secondary"
          busy={passkeyAction.busy}
          onPress={() => passkeyAction.run(signInWithPasskey())}
        />
      )}
      <InlineError message={passkeyAction.failure?.message} />
      <LegalLinks />
    </>
  );
}
