import { useState, type ReactNode } from "react";
import { EmailForm } from "@/components/account/email-form";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { getDeviceTimezone } from "@/store/actions/account";
import { callServer } from "@/store/actions/requests";

export function NewsletterForm({ onDone }: { onDone(): void }): ReactNode {
  const [sentTo, setSentTo] = useState<string>();
  if (sentTo) {
    return (
      <Notice
        icon="check"
        title="Check your inbox"
        text={`Confirm with the link that we sent to ${sentTo}, and the newsletter starts.`}
      >
        <Button label="Done" onPress={onDone} />
      </Notice>
    );
  }
  return (
    <>
      <Text color="muted">
        The day’s top stories, every morning. Each mail has a link that stops it.
      </Text>
      <EmailForm
        submitLabel="Subscribe"
        send={(email) =>
          callServer("subscribeNewsletter", { email, timezone: getDeviceTimezone() })
        }
        onSent={setSentTo}
      />
    </>
  );
}
