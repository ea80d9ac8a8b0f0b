import type { ReactNode } from "react";
import { Heading } from "../text";

/** Above this font scale, "Vulnerabilities" breaks mid-word on a 320-point screen. */
const MAX_TITLE_SCALE = 1.25;

export function LargeTitle({ title }: { title: string }): ReactNode {
  return (
    <Heading level={1} variant="largeTitle" color="accent" maxFontSizeMultiplier={MAX_TITLE_SCALE}>
      {title}
    </Heading>
  );
}
