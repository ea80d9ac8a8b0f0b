import { SEVERITY_LABELS, severityOfScore } from "@dawnwatch/shared/severity";
import type { Tally } from "../report-figures";
import type { Brief } from "../report-text";
import type { ReportContent } from "../stored-report";
import { formatCount, formatList } from "../format";
import { createBarChart } from "./bar-chart";
import type { Element, Paragraph, Slide } from "./elements";
import {
  createCard,
  createParagraph,
  createSlide,
  createSourceLink,
  createTable,
  createTextBox,
} from "./create-elements";
import { getColumn, splitAtHeight, splitAtWidth } from "./frames";
import { BODY, COLORS } from "./theme";

const SECTOR_OVERLAP_NOTE = "An incident can touch more than one sector.";

function createBriefList(heading: string, briefs: Brief[]): Paragraph[] {
  const items = briefs.flatMap((item) => [
    createParagraph("headline", item.title),
    createParagraph("small", item.text),
    createSourceLink(item),
  ]);
  return [
    createParagraph("heading", heading),
    ...(items.length > 0
      ? items
      : [createParagraph("body", "Nothing further of note this month.")]),
  ];
}

function createIncidentElements(
  name: string,
  sectors: Tally[],
  notes: Paragraph[],
  cases: Brief[],
): Element[] {
  const [left, right] = splitAtWidth(BODY, 380);
  const [chartFrame, notesFrame] = splitAtHeight(left, 296);
  return [
    ...createBarChart(chartFrame, name, sectors),
    createTextBox(notesFrame, notes),
    ...createCard(right, createBriefList("Notable cases", cases)),
  ];
}

export function buildRansomwareSlides({ figures, notableRansomware }: ReportContent): Slide[] {
  const { ransomware, ransomwareBySector, ransomwareGroups } = figures;
  if (ransomware.count === 0) return [];
  const groups = formatList(ransomwareGroups.map(({ label, count }) => `${label} (${count})`));
  const notes = [
    ...(groups ? [createParagraph("small", `Groups named in the most stories: ${groups}.`)] : []),
    createParagraph(
      "note",
      `Includes criminals’ own claims, which victims may not have confirmed. ${SECTOR_OVERLAP_NOTE}`,
    ),
  ];
  return [
    createSlide(
      "Ransomware and breaches",
      `${formatCount(ransomware.count, "ransomware incident")} reported or claimed in the news`,
      createIncidentElements(
        "Ransomware incidents by sector",
        ransomwareBySector,
        notes,
        notableRansomware,
      ),
    ),
  ];
}

export function buildBreachSlides({ figures, notableBreaches }: ReportContent): Slide[] {
  const { breaches, breachesBySector } = figures;
  if (breaches.count === 0) return [];
  const note = createParagraph(
    "note",
    `Includes unconfirmed claims; cases with a ransom demand count as ransomware. ${SECTOR_OVERLAP_NOTE}`,
  );
  return [
    createSlide(
      "Ransomware and breaches",
      `${formatCount(breaches.count, "data breach", "data breaches")} reported in the news`,
      createIncidentElements("Data breaches by sector", breachesBySector, [note], notableBreaches),
    ),
  ];
}

function createSeverityCell(score: number | null): Paragraph[] {
  const severity = severityOfScore(score);
  if (!severity) return [createParagraph("body", "Not scored yet")];
  return [
    { ...createParagraph("strong", SEVERITY_LABELS[severity]), color: COLORS[severity] },
    createParagraph("note", `${score} out of 10`),
  ];
}

export function buildFlawSlides({ flawsToFix }: ReportContent): Slide[] {
  if (flawsToFix.length === 0) return [];
  const rows = flawsToFix.map(({ name, cveId, cvssScore, impact, evidence }) => [
    [
      createParagraph("strong", name),
      createParagraph("link", cveId, `https://nvd.nist.gov/vuln/detail/${cveId}`),
    ],
    createSeverityCell(cvssScore),
    [createParagraph("small", impact ?? "See the linked record")],
    [createParagraph("small", evidence)],
  ]);
  return [
    createSlide("Flaws to fix first", "If we run these products, they need patching now", [
      createTable(
        BODY,
        [
          ["Product", 6],
          ["Severity", 2.6],
          ["What attackers can do", 4],
          ["Proof of exploitation", 8.5],
        ],
        rows,
      ),
    ]),
  ];
}

export function buildPolicySlides({ policy, lawEnforcement }: ReportContent): Slide[] {
  if (policy.length + lawEnforcement.length === 0) return [];
  return [
    createSlide("Policy and law enforcement", "What governments, regulators and police did", [
      ...createCard(getColumn(BODY, 0, 2), createBriefList("Policy and regulation", policy)),
      ...createCard(getColumn(BODY, 1, 2), createBriefList("Law enforcement", lawEnforcement)),
    ]),
  ];
}
