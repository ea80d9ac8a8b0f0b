import { useState } from "react";
import type { WebViewProps } from "react-native-webview";
import { estimateArticleHeight } from "@/lib/article-height";

/** Above this height, the estimate's error can be several screens. */
const MAX_TRUSTED_ESTIMATE_EM = 60;

/**
 * Returns the props that size the WebView. A short body gets its estimated height. A long one
 * starts too short, so that the first swipe scrolls the WebView, which reports the exact height.
 */
export function useBodyHeight(
  html: string,
  width: number,
  fontSize: number,
): Pick<WebViewProps, "containerStyle" | "nestedScrollEnabled" | "onScroll"> {
  const estimate = estimateArticleHeight(html, width, fontSize);
  const isLong = estimate > MAX_TRUSTED_ESTIMATE_EM * fontSize;
  const initialHeight = isLong ? Math.ceil(estimate / 2) : estimate;

  const [measurement, setMeasurement] = useState<{ estimate: number; height: number }>();
  // A new estimate means a new layout, as after a rotation.
  const measuredHeight = measurement?.estimate === estimate ? measurement.height : undefined;

  return {
    containerStyle: { flex: 0, height: measuredHeight ?? initialHeight },
    // Without it, Android gives every swipe to the enclosing scroll view.
    nestedScrollEnabled: isLong && measuredHeight === undefined,
    onScroll({ nativeEvent }) {
      const { height } = nativeEvent.contentSize;
      // An event that arrives before the page has loaded has no useful height.
      if (height > initialHeight) setMeasurement({ estimate, height });
    },
  };
}
