import { useState, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { WebView } from "react-native-webview";
import { COLUMN, SPACE } from "@/constants/theme";
import { useServices } from "@/contexts/services";
import { useTheme } from "@/contexts/theme";
import { estimateReadingHeight, READING_FONT_SIZE, readingDocument } from "@/lib/reading-document";
import { useBodyLinks } from "./use-body-links";

export function ArticleBody({ html }: { html: string }): ReactNode {
  const theme = useTheme();
  const { appUrl } = useServices();
  const { width, fontScale } = useWindowDimensions();
  const follow = useBodyLinks();
  const [scrolledHeight, setScrolledHeight] = useState(0);
  const fontSize = READING_FONT_SIZE * fontScale;
  const estimate = estimateReadingHeight(
    html,
    Math.min(width, COLUMN.maxWidth) - 2 * SPACE.lg,
    fontSize,
  );

  return (
    <View style={{ height: Math.max(estimate, scrolledHeight) }}>
      <WebView
        aria-label="Article text"
        source={{ html: readingDocument(html, { theme, appUrl, fontSize }) }}
        javaScriptEnabled={false}
        // Whatever is off this list, the library would hand to the system unchecked.
        originWhitelist={["*"]}
        onShouldStartLoadWithRequest={({ url }) => {
          follow(url);
          return url === "about:blank";
        }}
        setSupportMultipleWindows={false}
        allowsLinkPreview={false}
        textZoom={100}
        // If the estimate fell short, the view scrolls, which tells the true height.
        bounces={false}
        onScroll={({ nativeEvent }) => setScrolledHeight(nativeEvent.contentSize.height)}
        style={{ backgroundColor: theme.colors.background }}
      />
    </View>
  );
}
