import type { Tally } from "../report-figures";
import type { Headline } from "../report-text";
import type { ReportContent } from "../stored-report";
import { counted } from "../wording";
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

export function keyEventSlides({ keyEvents }: ReportContent): Slide[] {
  const [left, right] = splitAcross(BODY, 520);
  const [account, facts] = splitDown({ ...left, w: left.w - 16 }, 284);
  const [upper, lower] = splitDown(right, 174);
  return keyEvents.map((event, position) =>
    slide(`Key event ${position + 1} of ${keyEvents.length}`, event.title, [
      textBox(account, [
        paragraph("heading", "What happened"),
        paragraph("lead", event.text),
        { ...sourceLink(event), gap: 10 },
      ]),
      ...(event.facts.length > 0
        ? [
            table(
              { ...facts, y: facts.y - 16, h: facts.h + 16 },
              event.facts.map(({ label }) => [label, 1]),
              [event.facts.map(({ value }) => [paragraph("strong", value)])],
            ),
          ]
        : []),
      ...card(upper, [
        paragraph("heading", "Why it matters to a business"),
        paragraph("body", event.effect),
      ]),
      ...card(
        lower,
        [paragraph("heading", "Question for management"), paragraph("strongLead", event.question)],
        COLORS.tint,
      ),
    ]),
  );
}

function headlineList(heading: string, headlines: Headline[]): Paragraph[] {
  const items = headlines.flatMap((item) => [paragraph("headline", item.title), sourceLink(item)]);
  return [
    paragraph("heading", heading),
    ...(items.length > 0 ? items : [paragraph("body", "Nothing further of note this month.")]),
  ];
}

function sectorsBeside(text: Paragraph[], name: string, sectors: Tally[], note: string): Element[] {
  const [left, right] = splitAcross(BODY, 440);
  const [chart, foot] = splitDown(left, 320);
  return [
    ...barChart({ ...chart, h: chart.h + 12 }, name, sectors),
    textBox(foot, [paragraph("note", `${note} An incident can touch more than one sector.`)]),
    ...card(right, text),
  ];
}

export function ransomwareSlides({ figures, notableRansomware }: ReportContent): Slide[] {
  if (figures.ransomware.count === 0) return [];
  const groups = figures.ransomwareGroups.map(({ label, count }) => `${label} (${count})`);
  const text = [
    ...headlineList("Notable cases", notableRansomware),
    ...(groups.length > 0
      ? [
          paragraph("heading", "Groups named most, by number of stories"),
          paragraph("body", groups.join(", ")),
        ]
      : []),
  ];
  return [
    slide(
      "Ransomware and breaches",
      `${counted(figures.ransomware.count, "ransomware incident")} reported or claimed`,
      sectorsBeside(
        text,
        "Ransomware incidents by sector",
        figures.ransomwareBySector,
        "Includes criminals’ own claims, which victims may not have confirmed.",
      ),
    ),
  ];
}

export function breachSlides({ figures, notableBreaches }: ReportContent): Slide[] {
  if (figures.breaches.count === 0) return [];
  return [
    slide(
      "Ransomware and breaches",
      `${counted(figures.breaches.count, "data breach", "data breaches")} made public`,
      sectorsBeside(
        headlineList("Notable cases", notableBreaches),
        "Data breaches by sector",
        figures.breachesBySector,
        "Includes unconfirmed claims; cases with a ransom demand count as ransomware.",
      ),
    ),
  ];
}

export function flawSlides({ flawsToFix }: ReportContent): Slide[] {
  if (flawsToFix.length === 0) return [];
  const rows = flawsToFix.map(({ name, cveId, rating, evidence }) => [
    [
      paragraph("strong", name),
      paragraph("link", cveId, `https://nvd.nist.gov/vuln/detail/${cveId}`),
    ],
    [paragraph("body", rating)],
    [paragraph("body", evidence)],
  ]);
  return [
    slide("Flaws to fix first", "If we run these products, they need patching now", [
      table(
        BODY,
        [
          ["Product", 6],
          ["Severity", 3.3],
          ["Proof of exploitation", 10],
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
      ...card(column(BODY, 0, 2), headlineList("Policy and regulation", policy)),
      ...card(column(BODY, 1, 2), headlineList("Law enforcement", lawEnforcement)),
    ]),
  ];
}
