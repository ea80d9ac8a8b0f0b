import type { FlashListProps } from "@shopify/flash-list";

export type PlatformListProps = Pick<
  FlashListProps<unknown>,
  "renderScrollComponent" | "scrollEventThrottle" | "drawDistance"
>;

/** Phones use FlashList's defaults. */
export const PLATFORM_LIST_PROPS: PlatformListProps = {};
