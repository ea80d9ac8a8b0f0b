import type {
  MailMessage,
  Providers,
  PushMessage,
  ServerConfig,
  Services,
} from "@dawnwatch/functions/platform/services";
import { localPurchaseCheck } from "../billing/local-purchase-check";

/** What the dev process and the functions emulator's process must agree on. */
export interface DevSettings {
  config: ServerConfig;
  providers: Providers;
  clockOffsetMs: number;
}

/** What would leave the server in production. Here it all ends up in the dev process. */
export type Outgoing =
  { mail: MailMessage } | { push: PushMessage } | { task: { queue: string; payload: unknown } };

export function devServices(
  settings: DevSettings,
  deliver: (outgoing: Outgoing) => Promise<void>,
): Services {
  return {
    config: settings.config,
    providers: settings.providers,
    contentNow: () => new Date(Date.now() + settings.clockOffsetMs),
    mail: { send: (mail) => deliver({ mail }) },
    pushSender: { send: (push) => deliver({ push }).then(() => "sent") },
    tasks: { enqueue: (queue, payload) => deliver({ task: { queue, payload } }) },
    purchaseCheck: localPurchaseCheck,
  };
}
