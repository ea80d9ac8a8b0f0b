import latinExtended from "@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2";
import latin from "@fontsource-variable/inter/files/inter-latin-wght-normal.woff2";
import { Asset } from "expo-asset";

const SUBSETS = [
  { font: latinExtended, range: "U+100-2FF, U+1E00-1EFF" },
  { font: latin, range: "U+0-FF, U+131, U+152-153, U+2000-22FF" },
];

/** The browser's typeface, as CSS. Phones use the system's. */
export function interFontFaces(): string {
  return SUBSETS.map(
    ({ font, range }) => `@font-face {
      font-family: Inter;
      font-weight: 100 900;
      font-display: swap;
      src: url("${Asset.fromModule(font).uri}");
      unicode-range: ${range};
    }`,
  ).join("");
}
