export type PushPermission = "granted" | "denied" | "undetermined";

export interface ReceivedPush {
  /** Deduplication key: delivery is at least once. */
  id: string;
  title: string;
  body: string;
  /** The route that a tap opens. */
  url: string;
  /** True if the user tapped the notification, false if it arrived in the foreground. */
  tapped: boolean;
}

export interface Push {
  /** Reads the permission without prompting. */
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  registerToken(): Promise<{ token: string; platform: string }>;
  /** Returns an unsubscribe function. */
  onReceive(handler: (push: ReceivedPush) => void): () => void;
  /** Called after each sync. Only polling transports implement it. */
  pollMessages?(): void;
}
