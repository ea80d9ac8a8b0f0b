import type { ProviderData } from "../providers/provider-data";

/** Where a run's news and CVEs come from. */
export interface Content {
  kind: "sample" | "live" | "replay";
  /** The content clock less the real one. */
  clockOffsetMs: number;
  /** What the local provider server holds. Without it, the real providers are called. */
  local?: LocalContent;
}

export interface LocalContent {
  data: ProviderData;
  /** A briefing is drafted for each day from this moment on. */
  editionsFrom: Date;
}

export const LIVE_CONTENT: Content = { kind: "live", clockOffsetMs: 0 };
