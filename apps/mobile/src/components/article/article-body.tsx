import { useState, type ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { WebView } from "react-native-webview";
import { COLUMN, SPACE } from "@/constants/theme";
import { useServices } from "@/contexts/services";
import { useTheme } from "@/contexts/theme";
import { estimateArticleHeight, ARTICLE_FONT_SIZE, buildArticleHtml } from "@/lib/article-html";
import { useBodyLinks } from "./use-body-links";

export function ArticleBody({ html }: { html: string }): ReactNode {
  const theme = useTheme();
  const { appUrl } = useServices();
  const { width, fontScale } = useWindowDimensions();
  const openLink = useBodyLinks();
  const [measuredHeight, setMeasuredHeight] = useState(0);
  const fontSize = ARTICLE_FONT_SIZE * fontScale;
  const estimatedHeight = estimateArticleHeight(
    html,
    Math.min(width, COLUMN.maxWidth) - 2 * SPACE.lg,
    fontSize,
  );

  return (
    <WebView
      aria-label="Article text"
      source={{ html: buildArticleHtml(html, { theme, appUrl, fontSize }) }}
      javaScriptEnabled={false}
      // WebView passes non-whitelisted URLs to the OS without calling the handler below.
      originWhitelist={["*"]}
      onShouldStartLoadWithRequest={({ url }) => {
        openLink(url);
        return url === "about:blank";
      }}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      textZoom={100}
      // If the estimate is too small, the first scroll event reports the content height.
      bounces={false}
      onScroll={({ nativeEvent }) => setMeasuredHeight(nativeEvent.contentSize.height)}
      containerStyle={{ flex: 0, height: Math.max(estimatedHeight, measuredHeight) }}
      style={{ backgroundColor: theme.colors.background }}
    />
  );
}
