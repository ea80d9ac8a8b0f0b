import type { ReactNode } from "react";
import { Sheet, useSheet } from "@/components/ui/sheet/sheet";
import { SwitchRow } from "@/components/ui/switch-row";
import { usePreferences } from "@/hooks/use-preferences";
import { formatHour } from "@/lib/format";
import { NewsletterForm } from "./newsletter-form";

/** An account's own setting; signed out, it asks for an address. */
export function NewsletterSwitch(): ReactNode {
  const [preferences, change] = usePreferences();
  const [sheet, askForAddress] = useSheet();
  return (
    <>
      <SwitchRow
        title="Daily newsletter"
        detail={
          preferences
            ? `The briefing by email at ${formatHour(preferences.briefingHour)}`
            : "The briefing by email, free"
        }
        on={preferences?.newsletterOptIn ?? false}
        onChange={preferences ? (newsletterOptIn) => change({ newsletterOptIn }) : askForAddress}
      />
      <Sheet title="Daily newsletter" {...sheet}>
        {sheet.open && <NewsletterForm onDone={sheet.onClose} />}
      </Sheet>
    </>
  );
}
