import { useLayoutEffect, useState, type ReactNode, type SyntheticEvent } from "react";
import { useServices } from "@/contexts/services";
import { useTheme } from "@/contexts/theme";
import { interFontFaces } from "@/lib/inter-font";
import { ARTICLE_FONT_SIZE, buildArticleHtml } from "@/lib/article-html";
import { useBodyLinks } from "./use-body-links";

/** The iframe has scripts disabled. It is same-origin so that the parent can measure it and intercept clicks. */
export function ArticleBody({ html }: { html: string }): ReactNode {
  const theme = useTheme();
  const { appUrl } = useServices();
  const openLink = useBodyLinks();
  const [height, setHeight] = useState(0);
  const fontSize =
    (ARTICLE_FONT_SIZE / 16) * parseFloat(getComputedStyle(document.documentElement).fontSize);
  const srcDoc = buildArticleHtml(html, { theme, appUrl, fontSize, fontFaces: interFontFaces() });

  const [bodyObserver] = useState(
    () =>
      new ResizeObserver(([entry]) => {
        const bodyHeight = entry?.borderBoxSize[0]?.blockSize;
        if (bodyHeight) setHeight(Math.round(bodyHeight) + 1);
      }),
  );
  // Observing the body of an unloaded document raises an error on every frame.
  useLayoutEffect(() => () => bodyObserver.disconnect(), [bodyObserver, srcDoc]);

  function handleLoad({ currentTarget }: SyntheticEvent<HTMLIFrameElement>): void {
    const body = currentTarget.contentDocument?.body;
    if (!body) return;
    bodyObserver.observe(body);
    body.addEventListener("click", (event) => {
      const link = (event.target as Element).closest("a");
      event.preventDefault();
      if (link) openLink(link.href);
    });
  }

  return (
    <iframe
      title="Article text"
      sandbox="allow-same-origin"
      srcDoc={srcDoc}
      onLoad={handleLoad}
      style={{ height, width: "100%", border: 0 }}
    />
  );
}
