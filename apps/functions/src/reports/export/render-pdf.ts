import pdfmake, { type Content } from "pdfmake";
import { buildDeck } from "../deck/build-deck";
import type { Deck, Slide } from "../deck/elements";
import { MASTERS } from "../deck/masters";
import { PAGE, TYPE } from "../deck/theme";
import type { ReportContent } from "../stored-report";
import { drawElement, drawShape, drawText } from "./pdf-elements";
import { ROBOTO } from "./pdf-font";

pdfmake.setFonts({ Roboto: ROBOTO });
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((path) => Object.values(ROBOTO).includes(path));

function drawPage(deck: Deck, slide: Slide, index: number): Content[] {
  const { background, shapes, footer } = MASTERS[slide.master];
  const pageNumber = `${index + 1} / ${deck.slides.length}`;
  return [
    // An empty text node that starts the page and anchors its bookmark.
    {
      text: " ",
      pageBreak: index > 0 ? "before" : undefined,
      outline: true,
      outlineText: slide.title.paragraphs[0]?.text,
    },
    drawShape({ x: 0, y: 0, ...PAGE }, background),
    ...[...shapes, slide.title, ...slide.elements].flatMap(drawElement),
    ...(footer
      ? [
          drawText(footer, [{ ...TYPE.footer, text: deck.footer }]),
          drawText(footer, [{ ...TYPE.footer, text: pageNumber }], "right"),
        ]
      : []),
  ];
}

export async function renderPdf(report: ReportContent): Promise<Uint8Array<ArrayBuffer>> {
  const deck = buildDeck(report, { editable: false });
  const document = pdfmake.createPdf({
    info: { title: deck.title, author: "Dawnwatch" },
    language: "en-GB",
    pageSize: { width: PAGE.w, height: PAGE.h },
    pageMargins: 0,
    content: deck.slides.flatMap((slide, index) => drawPage(deck, slide, index)),
  });
  return new Uint8Array(await document.getBuffer());
}
