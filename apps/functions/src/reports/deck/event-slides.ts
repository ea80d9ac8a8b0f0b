import { SEVERITY_LABELS, severityOfScore } from "@dawnwatch/shared/severity";
import type { Tally } from "../report-figures";
import type { Brief } from "../report-text";
import type { ReportContent } from "../stored-report";
import { counted, listInWords } from "../wording";
import { barChart } from "./bar-chart";
import type { Element, Paragraph, Slide } from "./elements";
import {
  card,
  column,
  paragraph,
  slide,
  sourceLink,
  splitAcross,
  splitDown,
  table,
  textBox,
} from "./parts";
import { BODY, COLORS } from "./theme";

const OVERLAP = "An incident can touch more than one sector.";

function briefList(heading: string, briefs: Brief[]): Paragraph[] {
  const items = briefs.flatMap((item) => [
    paragraph("headline", item.title),
    paragraph("small", item.text),
    sourceLink(item),
  ]);
  return [
    paragraph("heading", heading),
    ...(items.length > 0 ? items : [paragraph("body", "Nothing further of note this month.")]),
  ];
}

function sectorsAndCases(
  name: string,
  sectors: Tally[],
  notes: Paragraph[],
  cases: Brief[],
): Element[] {
  const [left, right] = splitAcross(BODY, 380);
  const [chart, foot] = splitDown(left, 280);
  return [
    ...barChart(chart, name, sectors),
    textBox(foot, notes),
    ...card(right, briefList("Notable cases", cases)),
  ];
}

export function ransomwareSlides({ figures, notableRansomware }: ReportContent): Slide[] {
  const { ransomware, ransomwareBySector, ransomwareGroups } = figures;
  if (ransomware.count === 0) return [];
  const groups = listInWords(ransomwareGroups.map(({ label, count }) => `${label} (${count})`));
  const notes = [
    ...(groups ? [paragraph("small", `Groups named in the most stories: ${groups}.`)] : []),
    paragraph(
      "note",
      `Includes criminals’ own claims, which victims may not have confirmed. ${OVERLAP}`,
    ),
  ];
  return [
    slide(
      "Ransomware and breaches",
      `${counted(ransomware.count, "ransomware incident")} reported or claimed`,
      sectorsAndCases(
        "Ransomware incidents by sector",
        ransomwareBySector,
        notes,
        notableRansomware,
      ),
    ),
  ];
}

export function breachSlides({ figures, notableBreaches }: ReportContent): Slide[] {
  const { breaches, breachesBySector } = figures;
  if (breaches.count === 0) return [];
  const note = paragraph(
    "note",
    `Includes unconfirmed claims; cases with a ransom demand count as ransomware. ${OVERLAP}`,
  );
  return [
    slide(
      "Ransomware and breaches",
      `${counted(breaches.count, "data breach", "data breaches")} reported`,
      sectorsAndCases("Data breaches by sector", breachesBySector, [note], notableBreaches),
    ),
  ];
}

function rating(score: number | null): Paragraph[] {
  const severity = severityOfScore(score);
  if (!severity) return [paragraph("body", "Not scored yet")];
  return [
    { ...paragraph("strong", SEVERITY_LABELS[severity]), color: COLORS[severity] },
    paragraph("note", `${score} out of 10`),
  ];
}

export function flawSlides({ flawsToFix }: ReportContent): Slide[] {
  if (flawsToFix.length === 0) return [];
  const rows = flawsToFix.map(({ name, cveId, cvssScore, evidence }) => [
    [
      paragraph("strong", name),
      paragraph("link", cveId, `https://nvd.nist.gov/vuln/detail/${cveId}`),
    ],
    rating(cvssScore),
    [paragraph("body", evidence)],
  ]);
  return [
    slide("Flaws to fix first", "If we run these products, they need patching now", [
      table(
        BODY,
        [
          ["Product", 6],
          ["Severity", 2.8],
          ["Proof of exploitation", 11.5],
        ],
        rows,
      ),
    ]),
  ];
}

export function policySlides({ policy, lawEnforcement }: ReportContent): Slide[] {
  if (policy.length + lawEnforcement.length === 0) return [];
  return [
    slide("Policy and law enforcement", "What governments, regulators and police did", [
      ...card(column(BODY, 0, 2), briefList("Policy and regulation", policy)),
      ...card(column(BODY, 1, 2), briefList("Law enforcement", lawEnforcement)),
    ]),
  ];
}
