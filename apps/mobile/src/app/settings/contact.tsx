import type { ReactNode } from "react";
import { AccountScreen } from "@/components/account/account-screen";
import { ContactForm } from "@/components/account/contact-form";

export default function ContactRoute(): ReactNode {
  return (
    <AccountScreen title="Contact">{(account) => <ContactForm account={account} />}</AccountScreen>
  );
}
