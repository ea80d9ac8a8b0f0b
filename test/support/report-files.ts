import { decodeXML } from "entities";
import { range } from "es-toolkit";
import { strFromU8, unzipSync } from "fflate";
import { extractLinks, getDocumentProxy } from "unpdf";

/** Undoes line wrapping, which happens at a space or after a hyphen or a slash. */
const unwrapLines = (text) => text.replace(/(?<=[-/])\n/g, "").replace(/\s+/g, " ");

export async function readPdf(bytes) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const itemsByPage = await Promise.all(
    range(pdf.numPages).map(
      async (index) => (await (await pdf.getPage(index + 1)).getTextContent()).items,
    ),
  );
  const pages = itemsByPage.map((items) =>
    unwrapLines(items.map(({ str, hasEOL }) => (hasEOL ? `${str}\n` : str)).join("")),
  );
  return {
    pages,
    text: pages.join("\n"),
    links: (await extractLinks(pdf)).links,
    bookmarks: (await pdf.getOutline()).map(({ title }) => title),
    textBoundsByPage: itemsByPage.map((items) =>
      items.filter(({ str }) => str.trim()).map(toTextBounds),
    ),
  };
}

/** In points, from the page's bottom left corner. */
function toTextBounds({ str, width, height, transform: [, , , , left, bottom] }) {
  return { text: str, left, bottom, right: left + width, top: bottom + height };
}

/** `readParts(pattern)` returns the archive's files whose names match `pattern`, in name order. */
export function readPptx(bytes) {
  const files = unzipSync(new Uint8Array(bytes));
  const readParts = (pattern) =>
    Object.keys(files)
      .filter((name) => pattern.test(name))
      .sort((a, b) => a.localeCompare(b, "en", { numeric: true }))
      .map((name) => strFromU8(files[name]));
  const findAll = (xml, pattern) =>
    Array.from(xml.matchAll(pattern), ([, text]) => decodeXML(text));
  const pages = readParts(/slides\/slide\d+\.xml$/).map((xml) =>
    unwrapLines(findAll(xml, /<a:t>([^<]*)</g).join(" ")),
  );
  const links = readParts(/slides\/_rels\/./).flatMap((xml) =>
    findAll(xml, /Target="([^"]*)" TargetMode="External"/g),
  );
  return { pages, text: pages.join("\n"), links, readParts };
}
