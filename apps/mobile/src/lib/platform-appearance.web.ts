import type { Theme } from "@/constants/theme";
import { interFontFaces } from "./inter-font";

document.head.append(
  Object.assign(document.createElement("style"), { textContent: interFontFaces() }),
);

export function applyToPlatform(theme: Theme): void {
  document.documentElement.style.colorScheme = theme.scheme;
  document.body.style.backgroundColor = theme.colors.background;
}
