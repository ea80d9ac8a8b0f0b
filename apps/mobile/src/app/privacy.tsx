import type { ReactNode } from "react";
import { LegalScreen } from "@/components/legal/legal-screen";

const PRIVACY = {
  "In short":
    "Dawnwatch has no adverts, analytics or trackers. It does not record what you read, and stores no searches on its servers.",
  "With an account":
    "We store your email address, any name and organisation that you give, your time zone and notification settings, your plan, your purchases with their store receipts, the public half of each passkey, your alerts with their matches and recent pushes, and a push token for each device that allows notifications. We never see payment details.",
  "Without an account":
    "If you subscribe to the newsletter, we store your address, time zone and delivery hour until you unsubscribe.",
  "For a short time":
    "Sign-in codes are stored as keyed hashes until they expire. To limit abuse we count recent requests against keyed hashes of email and network addresses. Our host’s request logs hold network addresses.",
  "On this device":
    "Your session, your account’s details, your saved items, your recent searches and a copy of recent content for offline reading. Signing out removes all but your saved items and free content.",
  "Who else is involved":
    "Dawnwatch runs on Google Firebase, and a mail provider delivers our email. A source that you open sees your visit, as on any web page.",
  "Deleting it":
    "Delete account, in Settings, removes the account and everything stored about it at once.",
};

export default function PrivacyRoute(): ReactNode {
  return <LegalScreen title="Privacy" sections={PRIVACY} />;
}
