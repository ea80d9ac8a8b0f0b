export type PushPermission = "granted" | "denied" | "undetermined";

export interface ReceivedPush {
  /** The server may deliver a push twice, under the same id. */
  id: string;
  title: string;
  body: string;
  /** The app path that it opens. */
  url: string;
  /** The reader tapped it; otherwise it arrived while the app was open. */
  tapped: boolean;
}

export interface Push {
  /** Never prompts. */
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  registerToken(): Promise<{ token: string; platform: string }>;
  /** Returns what stops listening. */
  onReceive(handler: (push: ReceivedPush) => void): () => void;
  /** Called after each sync, for a transport that has to fetch its messages. */
  catchUp?(): void;
}
