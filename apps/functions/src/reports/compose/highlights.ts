import { compact } from "es-toolkit";
import { endsSentence } from "../../news/sentences";
import { getCoverageCaveat, type ReportFigures, type Tally, type Trend } from "../report-figures";
import { MAX_SECTION_ITEMS, type Flaw, type KeyEvent } from "../report-text";
import { formatChange, formatCount, formatList } from "../format";

const PRODUCTS_NAMED = 2;

/** Always the three counts, after as many of the leading events as there is room for. */
export function writeHighlights(
  figures: ReportFigures,
  keyEvents: KeyEvent[],
  flaws: Flaw[],
): string[] {
  const { ransomware, breaches, exploited } = figures;
  const products = flaws.slice(0, PRODUCTS_NAMED).map(({ name }) => name);
  const counts = [
    [
      `${were(exploited, "software flaw")} newly confirmed as under attack${change(exploited)}.`,
      products.length > 0 && `Fix ${formatList(products)} first.`,
    ],
    [
      `${were(ransomware, "ransomware incident")} reported or claimed${change(ransomware)}.`,
      mostHit(figures.ransomwareBySector),
    ],
    [
      `${were(breaches, "data breach", "data breaches")} reported${change(breaches)}.`,
      mostHit(figures.breachesBySector),
    ],
  ].map((sentences) => compact(sentences).join(" "));
  const rest = compact([...counts, getCoverageCaveat(figures)]);
  const events = keyEvents
    .slice(0, MAX_SECTION_ITEMS - rest.length)
    .map(
      ({ title }, index) =>
        `${index === 0 ? "Leading event" : "Also of note"}: ${title}${endsSentence(title) ? "" : "."}`,
    );
  return [...events, ...rest];
}

function were({ count }: Trend, one: string, many?: string): string {
  return `${formatCount(count, one, many).replace(/^0/, "No")} ${count === 1 ? "was" : "were"}`;
}

function change({ count, previous }: Trend): string {
  return previous === null ? "" : `, ${formatChange(count, previous)} the month before`;
}

/** Only a clear lead is worth a sentence. */
function mostHit(sectors: Tally[]): string | null {
  const [first, second] = sectors.filter(({ remainder }) => !remainder);
  if (!first || first.count <= (second?.count ?? 1)) return null;
  return `${first.label} was the sector hit most, with ${first.count}.`;
}
