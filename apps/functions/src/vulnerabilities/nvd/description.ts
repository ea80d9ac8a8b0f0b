import { decodeHTMLStrict } from "entities";
import type { NvdRecord } from "./record-shape";

const FORMATTING_TAG = /<\/?(?:p|ul|ol|li|h\d|strong|em|code|br|a)(?: [^<>]{0,500})?>/g;
/** Only punctuation in prose: other entities, such as `&lt;`, may be the subject of the text. */
const PUNCTUATION_ENTITY =
  /&nbsp;|&#82\d\d;|(?<=\w )&(?:amp|#038);(?= [A-Z])|(?<=\w)&#0?39;(?=\w)|&quot;\w[\w ]{0,80}&quot;/g;

/** Returns the English description as plain text. Any other markup in it stays literal text. */
export function parseDescription({ descriptions }: NvdRecord): string {
  const english = descriptions.find(({ lang }) => /^en\b/i.test(lang)) ?? descriptions[0];
  const text = english?.value ?? "";
  // Some of Microsoft's records of 2020 and 2021 are HTML.
  if (text.startsWith("<p>")) return decodeHTMLStrict(text.replace(FORMATTING_TAG, "")).trim();
  return text.replace(PUNCTUATION_ENTITY, (entity) => decodeHTMLStrict(entity));
}
