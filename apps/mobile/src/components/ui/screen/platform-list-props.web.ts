import type { PlatformListProps } from "./platform-list-props";
import { TransitionScrollView } from "./transition-scroll-view";

/**
 * A browser lays out and paints on the JavaScript thread, so rows are rendered less often and in
 * slices between frames. They are drawn further ahead to make up for that delay.
 */
export const PLATFORM_LIST_PROPS: PlatformListProps = {
  renderScrollComponent: TransitionScrollView,
  scrollEventThrottle: 100,
  drawDistance: 750,
};
