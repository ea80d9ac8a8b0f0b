import { formatCount } from "@dawnwatch/shared/format";
import { zip } from "es-toolkit";
import { formatList } from "../format";
import type { Tally } from "../report-figures";
import type { Brief } from "../report-text";
import type { ReportContent } from "../stored-report";
import { createBarChart } from "./bar-chart";
import {
  createCard,
  createCardColumns,
  createParagraph,
  createSlide,
  createSourceLink,
  createTextBox,
} from "./create-elements";
import type { Frame, Paragraph, Slide } from "./elements";
import { estimateHeight } from "./fit-text";
import { getColumn, insetFrame, splitAtHeight, splitAtWidth } from "./frames";
import { paginate } from "./paginate";
import { BODY, CARD_PADDING } from "./theme";

const SECTOR_OVERLAP_NOTE = "An incident can touch more than one sector.";
/** Text up to this multiple of a card's height is scaled down; more continues on another slide. */
const MAX_OVERFLOW_RATIO = 1.45;

interface IncidentSection {
  title: string;
  chartName: string;
  sectors: Tally[];
  notes: Paragraph[];
  briefs: Brief[];
}

export function buildRansomwareSlides({ figures, notableRansomware }: ReportContent): Slide[] {
  const { ransomware, ransomwareBySector, ransomwareGroups } = figures;
  if (ransomware.count === 0 && notableRansomware.length === 0) return [];
  const groups = formatList(ransomwareGroups.map(({ label, count }) => `${label} (${count})`));
  return buildIncidentSlides({
    title: `${formatCount(ransomware.count, "ransomware incident")} reported or claimed in the news`,
    chartName: "Ransomware incidents by sector",
    sectors: ransomwareBySector,
    notes: [
      ...(groups ? [createParagraph("small", `Groups named in the most stories: ${groups}.`)] : []),
      createParagraph(
        "note",
        `Includes extortion over stolen data, and criminals’ unconfirmed claims. ${SECTOR_OVERLAP_NOTE}`,
      ),
    ],
    briefs: notableRansomware,
  });
}

export function buildBreachSlides({ figures, notableBreaches }: ReportContent): Slide[] {
  const { breaches, breachesBySector } = figures;
  if (breaches.count === 0 && notableBreaches.length === 0) return [];
  return buildIncidentSlides({
    title: `${formatCount(breaches.count, "data breach", "data breaches")} reported in the news`,
    chartName: "Data breaches by sector",
    sectors: breachesBySector,
    notes: [
      createParagraph(
        "note",
        `Includes unconfirmed claims; cases with a ransom demand count as ransomware. ${SECTOR_OVERLAP_NOTE}`,
      ),
    ],
    briefs: notableBreaches,
  });
}

export function buildPolicySlides({ policy, lawEnforcement }: ReportContent): Slide[] {
  const [left, right] = [getColumn(BODY, 0, 2), getColumn(BODY, 1, 2)];
  const pages = zip(paginateBriefs(policy, left), paginateBriefs(lawEnforcement, right));
  return pages.map(([policyBriefs = [], enforcementBriefs = []]) =>
    createSlide(
      "Policy and law enforcement",
      "What governments, regulators and police did",
      createCardColumns(BODY, [
        createBriefList("Policy and regulation", policyBriefs),
        createBriefList("Law enforcement", enforcementBriefs),
      ]),
    ),
  );
}

function buildIncidentSlides({
  title,
  chartName,
  sectors,
  notes,
  briefs,
}: IncidentSection): Slide[] {
  const [left, right] = splitAtWidth(BODY, 380);
  const [chartFrame, notesFrame] = splitAtHeight(left, 288);
  const pages = briefs.length > 0 ? paginateBriefs(briefs, right) : [[]];
  return pages.map((pageBriefs) =>
    createSlide("Ransomware and breaches", title, [
      ...createBarChart(chartFrame, chartName, sectors),
      createTextBox(notesFrame, notes),
      ...createCard(right, createBriefList("Notable cases", pageBriefs)),
    ]),
  );
}

function paginateBriefs(briefs: Brief[], cardFrame: Frame): Brief[][] {
  const { w, h } = insetFrame(cardFrame, CARD_PADDING);
  return paginate(
    briefs,
    (brief) => estimateHeight(toParagraphs(brief), w),
    h * MAX_OVERFLOW_RATIO,
  );
}

function createBriefList(heading: string, briefs: Brief[]): Paragraph[] {
  const body =
    briefs.length > 0
      ? briefs.flatMap(toParagraphs)
      : [createParagraph("body", "Nothing further of note this month.")];
  return [createParagraph("heading", heading), ...body];
}

function toParagraphs(brief: Brief): Paragraph[] {
  return [
    createParagraph("headline", brief.title),
    createParagraph("small", brief.text),
    createSourceLink(brief),
  ];
}
