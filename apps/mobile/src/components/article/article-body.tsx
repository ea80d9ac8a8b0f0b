import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { WebView } from "react-native-webview";
import { COLUMN, SPACE } from "@/constants/theme";
import { useServices } from "@/contexts/services";
import { useTheme } from "@/contexts/theme";
import { ARTICLE_FONT_SIZE, buildArticleHtml } from "@/lib/article-html";
import { useBodyHeight } from "./use-body-height";
import { useBodyLinks } from "./use-body-links";

export function ArticleBody({ html }: { html: string }): ReactNode {
  const theme = useTheme();
  const { appUrl } = useServices();
  const { width, fontScale } = useWindowDimensions();
  const openLink = useBodyLinks();
  const fontSize = ARTICLE_FONT_SIZE * fontScale;
  const bodyWidth = Math.min(width, COLUMN.maxWidth) - 2 * SPACE.lg;
  const heightProps = useBodyHeight(html, bodyWidth, fontSize);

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
      bounces={false}
      {...heightProps}
      style={{ backgroundColor: theme.colors.background }}
    />
  );
}
