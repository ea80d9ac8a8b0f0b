import { decodeHTMLStrict } from "entities";
import { range } from "es-toolkit";

const FIRST_HIGH_BYTE = 0x80;
/** Bytes 0x80 to 0xff as windows-1252, the mapping that HTML uses for numeric entities. */
const HIGH_CHARACTERS = range(FIRST_HIGH_BYTE, 0x100)
  .map((byte) => decodeHTMLStrict(`&#${byte};`))
  .join("");
const CONTINUATION_BYTE = `[${HIGH_CHARACTERS.slice(0, 0x40)}]`;
/** Covers Latin-1 and punctuation only: other lead bytes also match correct text. */
const MISDECODED_SEQUENCE = new RegExp(`[ÂÃ]${CONTINUATION_BYTE}|â€${CONTINUATION_BYTE}`, "g");

/** Repairs UTF-8 that the publisher decoded as windows-1252, as SANS ISC does: "â€™" to "’". */
export function repairMojibake(text: string): string {
  return text.replace(MISDECODED_SEQUENCE, (sequence) => {
    const bytes = [...sequence].map((char) => FIRST_HIGH_BYTE + HIGH_CHARACTERS.indexOf(char));
    return Buffer.from(bytes).toString();
  });
}
