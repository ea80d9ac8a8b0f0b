import { SEVERITY_LABELS, severityOfScore } from "@dawnwatch/shared/severity";
import type { ReportContent } from "../stored-report";
import { createParagraph, createSlide, createTable } from "./create-elements";
import type { Paragraph, Slide } from "./elements";
import { BODY, COLORS } from "./theme";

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
