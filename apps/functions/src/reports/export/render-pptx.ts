import PptxGenJS from "pptxgenjs";
import { buildDeck } from "../deck/build-deck";
import { MASTERS, type Master } from "../deck/masters";
import { splitAtWidth } from "../deck/frames";
import { TYPE } from "../deck/theme";
import type { ReportContent } from "../stored-report";
import {
  addElement,
  FONT,
  toTextRuns,
  toShapeOptions,
  toFontOptions,
  toTextPosition,
} from "./pptx-elements";

const TITLE_PLACEHOLDER = "title";
const PAGE_NUMBER_WIDTH = 80;

function toSlideMaster(
  name: string,
  master: Master,
  footerText: string,
): PptxGenJS.SlideMasterProps {
  const { frame, style } = master.title;
  const objects: PptxGenJS.SlideMasterProps["objects"] = [
    // A master takes a rounded shape only as a text box.
    ...master.shapes.map((shape) => ({ text: { text: "", options: toShapeOptions(shape) } })),
    {
      placeholder: {
        options: {
          name: TITLE_PLACEHOLDER,
          type: "title",
          ...toFontOptions(style),
          ...toTextPosition(frame),
        },
        text: "Title",
      },
    },
  ];
  const baseProps = { title: name, background: { color: master.background }, objects };
  if (!master.footer) return baseProps;
  const [left, right] = splitAtWidth(master.footer, master.footer.w - PAGE_NUMBER_WIDTH);
  const footer = {
    text: footerText,
    options: { ...toFontOptions(TYPE.footer), ...toTextPosition(left) },
  };
  return {
    ...baseProps,
    objects: [...objects, { text: footer }],
    slideNumber: { ...toFontOptions(TYPE.footer), ...toTextPosition(right), align: "right" },
  };
}

export async function renderPptx(report: ReportContent): Promise<Uint8Array<ArrayBuffer>> {
  const deck = buildDeck(report, { editable: true });
  const pptx = new PptxGenJS();
  pptx.layout = "LAYOUT_WIDE";
  pptx.theme = { headFontFace: FONT, bodyFontFace: FONT };
  pptx.title = pptx.subject = deck.title;
  pptx.author = pptx.company = "Dawnwatch";
  for (const [name, master] of Object.entries(MASTERS))
    pptx.defineSlideMaster(toSlideMaster(name, master, deck.footer));
  for (const slide of deck.slides) {
    const page = pptx.addSlide({ masterName: slide.master });
    page.addText(toTextRuns(slide.title.paragraphs), { placeholder: TITLE_PLACEHOLDER });
    for (const element of slide.elements) addElement(page, element);
  }
  // `write` ignores `compression`.
  return new Uint8Array((await pptx.stream({ compression: true })) as Uint8Array);
}
