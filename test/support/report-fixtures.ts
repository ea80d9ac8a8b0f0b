import { ReportText } from "@dawnwatch/functions/reports/report-text";
import { range } from "es-toolkit";
import clauseSubjects from "../../apps/functions/src/reports/clauses.json";

const SOURCE_URL = "https://news.example.test/article";
const TREND = { count: 1204, previous: 1198 };

export const repeatToLength = (text, length) => "".padEnd(length, text);

/**
 * A report with `itemCount` items in every list, up to the list's limit. `createText(maxLength)`
 * supplies each text field.
 */
export function createReport({ createText, itemCount = 1, sourceUrl = SOURCE_URL }) {
  const repeatItem = (maxCount, item) => Array(Math.min(itemCount, maxCount)).fill(item);
  const headline = {
    title: createText(300),
    sourceName: createText(100),
    sourceUrl,
    publishedAt: "2026-09-30",
  };
  const brief = { ...headline, text: createText(500) };
  const briefs = repeatItem(3, brief);
  const text = ReportText.parse({
    title: createText(120),
    highlights: repeatItem(5, createText(400)),
    // Each key event has its own slide, so one is enough.
    keyEvents: repeatItem(1, {
      ...brief,
      related: repeatItem(2, headline),
      effect: createText(300),
      question: createText(200),
      facts: repeatItem(5, { label: createText(30), value: createText(50) }),
    }),
    notableRansomware: briefs,
    notableBreaches: briefs,
    policy: briefs,
    lawEnforcement: briefs,
    flawsToFix: repeatItem(5, {
      cveId: "CVE-2026-90001",
      name: createText(70),
      impact: createText(100),
      evidence: createText(300),
    }),
    recommendations: range(itemCount).map((index) => ({
      text: createText(200),
      rationale: createText(300),
      owner: createText(60),
      timeFrame: createText(60),
      question: createText(200),
      events: repeatItem(3, { title: headline.title }),
      clauses: listClauses(index * 4, 4),
    })),
  });
  return { ...text, month: "2026-09", figures: createFigures(createText) };
}

function listClauses(offset, countPerFramework) {
  return Object.entries(clauseSubjects).flatMap(([framework, subjects]) =>
    Object.keys(subjects)
      .slice(offset, offset + countPerFramework)
      .map((clause) => ({ framework, clause })),
  );
}

function createFigures(createText) {
  const createBars = (barCount) =>
    range(barCount).map((index) => ({
      label: `Professional services ${index}`,
      count: 1200 - 130 * index,
    }));
  return {
    period: { from: "2026-09-01", to: "2026-09-30" },
    collectedSince: "2026-01-01",
    sourceNames: Array(40).fill(createText(30)),
    articleCount: 14120,
    stories: TREND,
    ransomware: TREND,
    breaches: TREND,
    exploited: TREND,
    zeroDays: TREND,
    topics: createBars(6),
    ransomwareBySector: createBars(10),
    ransomwareGroups: Array(4).fill({ label: createText(30), count: 12 }),
    breachesBySector: createBars(10),
  };
}
