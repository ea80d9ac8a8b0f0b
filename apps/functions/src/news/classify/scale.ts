import type { Labels } from "./labels";
import { compileLists, findPhrases } from "./text/phrases";
import { sliceClause, type Token } from "./text/tokens";
import { harms, units } from "./vocabulary/scale-cues.json";

type Scale = Labels["scale"];
type Unit = keyof typeof units;

const UNIT_CUES = compileLists(units);
const HARM_CUES = compileLists(harms);

/** The minimum amounts for scales 1, 2 and 3. */
const THRESHOLDS: Record<Unit, number[]> = {
  people: [1e3, 1e5, 1e7],
  systems: [100, 1e4, 1e6],
  organisations: [5, 50, 1e3],
  money: [1e5, 1e7, 1e8],
};
const HARM_SCALES: Record<keyof typeof harms, Scale> = { some: 1, large: 2, vast: 3 };

const MULTIPLIERS = new Map(
  Object.entries({ k: 1e3, thousand: 1e3, m: 1e6, million: 1e6, b: 1e9, bn: 1e9, billion: 1e9 }),
);
const APPROXIMATE_AMOUNTS = new Map(
  Object.entries({
    dozens: 24,
    hundreds: 200,
    thousands: 2e3,
    million: 1e6,
    millions: 2e6,
    billions: 2e9,
  }),
);
/** In tokens. The unit need not be adjacent: "3 million Acme Energy customers". */
const MAX_UNIT_DISTANCE = 4;

/** 0 if `token` is not an amount. */
function parseAmount(token: Token, next: Token | undefined): number {
  if (!token.isNumber) return APPROXIMATE_AMOUNTS.get(token.word) ?? 0;
  const isYearOrId = token.gap === "hyphen" || /^(?:(?:19|20)\d\d|365)$/.test(token.text);
  if (isYearOrId || next?.word === "percent") return 0;
  const multiplier = MULTIPLIERS.get(token.word.replace(/^[\d.]+/, "") || (next?.word ?? ""));
  return parseFloat(token.word) * (multiplier ?? 1);
}

/** The largest harm that `tokens` state, in figures or in words. */
export function rateHarm(tokens: Token[]): Scale {
  const amountScales = tokens.map((token, index) => {
    const amount = parseAmount(token, tokens[index + 1]);
    if (!amount || tokens[index - 1]?.word === "fortune") return 0;
    const [unitCue] = findPhrases(sliceClause(tokens, index + 1, MAX_UNIT_DISTANCE), UNIT_CUES);
    const unit = /[$€£]/.test(token.separator) ? "money" : unitCue?.value;
    return unit ? THRESHOLDS[unit].filter((threshold) => amount >= threshold).length : 0;
  });
  const describedScales = findPhrases(tokens, HARM_CUES).map(({ value }) => HARM_SCALES[value]);
  return Math.max(0, ...amountScales, ...describedScales) as Scale;
}
