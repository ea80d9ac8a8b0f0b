import type { SFSymbol } from "expo-symbols";
import type { ColorName } from "@/constants/theme";

export const SF_SYMBOLS = {
  today: "sunrise",
  feed: "newspaper",
  shield: "exclamationmark.shield",
  bell: "bell",
  bellOff: "bell.slash",
  follow: "bell.badge",
  report: "doc.text",
  search: "magnifyingglass",
  save: "bookmark",
  saved: "bookmark.fill",
  settings: "gearshape",
  filter: "slider.horizontal.3",
  chart: "chart.bar",
  back: "chevron.left",
  forward: "chevron.right",
  close: "xmark",
  add: "plus",
  share: "square.and.arrow.up",
  lock: "lock",
  check: "checkmark",
  download: "square.and.arrow.down",
  offline: "wifi.slash",
  external: "arrow.up.right.square",
  info: "info.circle",
  remove: "trash",
  edit: "pencil",
  passkey: "person.badge.key",
  clock: "clock",
  warning: "exclamationmark.triangle",
  calendar: "calendar",
} as const satisfies Record<string, SFSymbol>;

export type IconName = keyof typeof SF_SYMBOLS;

/** Icons are decoration: whatever holds one carries the label. */
export interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}
