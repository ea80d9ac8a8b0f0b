import type { ReactNode } from "react";
import { LegalScreen } from "@/components/legal/legal-screen";

const TERMS = {
  "The service":
    "Dawnwatch gathers public cybersecurity news and vulnerability data, and sorts them by rule. Sources can be late or wrong, and so can our labels. Check the original source before you act.",
  "No advice":
    "Verdicts, recommendations and clause references are general information. They are not legal advice, and do not show that you comply with any law or standard.",
  Subscriptions:
    "Premium and Professional are billed by your app store, and renew automatically until you cancel there, at least 24 hours before the period ends. Refunds follow the store’s rules. Deleting your account does not cancel a subscription.",
  "Your account":
    "An account is for one person, and a purchase belongs to one account. Whoever can read your email can sign in as you, so keep it safe.",
  Content:
    "Articles belong to their publishers. You may share links, and use reports within your organisation. You may not resell the service or copy it in bulk.",
};

export default function TermsRoute(): ReactNode {
  return <LegalScreen title="Terms" sections={TERMS} />;
}
