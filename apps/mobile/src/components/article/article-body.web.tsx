import { useState, type ReactNode, type SyntheticEvent } from "react";
import { useServices } from "@/contexts/services";
import { useTheme } from "@/contexts/theme";
import { interFontFaces } from "@/lib/inter-font";
import { READING_FONT_SIZE, readingDocument } from "@/lib/reading-document";
import { useBodyLinks } from "./use-body-links";

/** The frame runs no scripts. It shares this page's origin, so that this page can size it and follow its links. */
export function ArticleBody({ html }: { html: string }): ReactNode {
  const theme = useTheme();
  const { appUrl } = useServices();
  const follow = useBodyLinks();
  const [height, setHeight] = useState(0);
  const fontSize =
    (READING_FONT_SIZE / 16) * parseFloat(getComputedStyle(document.documentElement).fontSize);

  function adopt({ currentTarget }: SyntheticEvent<HTMLIFrameElement>): void {
    const body = currentTarget.contentDocument?.body;
    if (!body) return;
    new ResizeObserver(() => body.offsetHeight > 0 && setHeight(body.offsetHeight + 1)).observe(
      body,
    );
    body.addEventListener("click", (event) => {
      const link = (event.target as Element).closest("a");
      event.preventDefault();
      if (link) follow(link.href);
    });
  }

  return (
    <iframe
      title="Article text"
      sandbox="allow-same-origin"
      srcDoc={readingDocument(html, { theme, appUrl, fontSize, fontFaces: interFontFaces() })}
      onLoad={adopt}
      style={{ height, width: "100%", border: 0 }}
    />
  );
}
