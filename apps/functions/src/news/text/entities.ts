import { decodeHTMLStrict } from "entities";

const MAX_LAYERS = 8;
/** SANS escapes each byte of a character apart, as in `&#xc2;&#xa0;`. */
const ESCAPED_BYTES = /&#x[c-f][\da-f];(?:&#x[89ab][\da-f];){1,3}/gi;

/** Undoes escaping, however many times a publisher applied it. */
export function decodeEntities(text: string): string {
  let decoded = text;
  for (let layer = 0; layer < MAX_LAYERS && /&#?\w{1,32};/.test(decoded); layer++) {
    decoded = decodeHTMLStrict(
      decoded.replace(ESCAPED_BYTES, (bytes) =>
        Buffer.from(bytes.replace(/&#x|;/gi, ""), "hex").toString(),
      ),
    );
  }
  return decoded;
}
