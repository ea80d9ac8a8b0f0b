import { decodeXML } from "entities";
import { strFromU8, unzipSync } from "fflate";
import { extractLinks, extractText, getDocumentProxy } from "unpdf";

/** Lines may break at any space or after a hyphen or a slash. */
const oneLine = (text) => text.replace(/(?<=[-/])\n/g, "").replace(/\s+/g, " ");

export async function readPdf(bytes) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const pages = (await extractText(pdf)).text.map(oneLine);
  return { pages, text: pages.join("\n"), links: (await extractLinks(pdf)).links };
}

/** `parts(pattern)` gives the XML of the files in the archive whose names match, in order. */
export function readPptx(bytes) {
  const files = unzipSync(new Uint8Array(bytes));
  const parts = (pattern) =>
    Object.keys(files)
      .filter((name) => pattern.test(name))
      .sort((a, b) => a.localeCompare(b, "en", { numeric: true }))
      .map((name) => strFromU8(files[name]));
  const found = (xml, pattern) => Array.from(xml.matchAll(pattern), ([, text]) => decodeXML(text));
  const pages = parts(/slides\/slide\d+\.xml$/).map((xml) =>
    oneLine(found(xml, /<a:t>([^<]*)</g).join(" ")),
  );
  const links = parts(/slides\/_rels\/./).flatMap((xml) =>
    found(xml, /Target="([^"]*)" TargetMode="External"/g),
  );
  return { pages, text: pages.join("\n"), links, parts };
}
