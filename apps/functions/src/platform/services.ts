import type { Purchase } from "@dawnwatch/shared/models/account";

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** The same on a retry, so that the receiver can drop the repeat. */
  messageId?: string;
  headers?: Record<string, string>;
}

export interface Mail {
  send(message: MailMessage): Promise<void>;
}

export interface PushMessage {
  /** The same on a retry, so that the receiver can drop the repeat. */
  id: string;
  token: string;
  title: string;
  body: string;
  /** The app path that a tap opens. */
  url: string;
}

export interface PushSender {
  /** Throws when the send should be tried again. */
  send(message: PushMessage): Promise<"sent" | "dead-token">;
}

export interface PurchaseCheck {
  /** The store's current word on a receipt: null if it is not genuine. Throws when unreachable. */
  verify(receipt: string): Promise<Purchase | null>;
}

/** A task queue's name, typed by what its tasks carry. */
export type Queue<Payload> = string & { readonly payload?: Payload };

export interface Tasks {
  /** The task runs soon, and at least once. */
  enqueue<Payload extends object>(queue: Queue<Payload>, payload: Payload): Promise<void>;
}

export interface FeedAddress {
  name: string;
  url: string;
  blog?: boolean;
  fullText?: boolean;
}

export interface Providers {
  /** The sources that an empty database starts with. */
  defaultFeeds: readonly FeedAddress[];
  nvdUrl: string;
  nvdApiKey?: string;
  /** The pause that NVD asks for between requests. */
  nvdPauseMs: number;
  kevUrl: string;
  /** The API's base, without a closing slash. */
  euvdUrl: string;
  epssUrl: string;
}

export interface ServerConfig {
  /** Where the HTTP functions answer, without a closing slash. */
  functionsUrl: string;
  /** Where links to the app lead, without a closing slash. */
  appUrl: string;
  /** Keys the hashes of passcodes and the links in mail. */
  signingKey: string;
  passkeyDomain: string;
  passkeyOrigins: string[];
}

/** All that an entry point hands to the server. */
export interface Services {
  config: ServerConfig;
  providers: Providers;
  mail: Mail;
  tasks: Tasks;
  /** The clock of content, windows and schedules. */
  contentNow(): Date;
  /** Without one, matches still collect. */
  pushSender?: PushSender;
  /** Without one, every purchase claim is refused. */
  purchaseCheck?: PurchaseCheck;
}
