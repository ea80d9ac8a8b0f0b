import type { Labels } from "./labels";
import { compileLists, findPhrases, inOpening, phraseAt } from "./text/phrases";
import { startsClause, type Token } from "./text/tokens";
import { harms, units } from "./vocabulary/scale-cues.json";

type Scale = Labels["scale"];

const UNITS = compileLists(units);
const HARMS = compileLists(harms);

/** The least amounts that are some, large and vast harm. */
const STEPS: Record<keyof typeof units, number[]> = {
  people: [1e3, 1e5, 1e7],
  systems: [100, 1e4, 1e6],
  organisations: [5, 50, 1e3],
  money: [1e5, 1e7, 1e8],
};
const HARM_SCALES: Record<keyof typeof harms, Scale> = { some: 1, large: 2, vast: 3 };

const MULTIPLIERS = new Map(
  Object.entries({ k: 1e3, thousand: 1e3, m: 1e6, million: 1e6, b: 1e9, bn: 1e9, billion: 1e9 }),
);
const ROUND_AMOUNTS = new Map(
  Object.entries({
    dozens: 24,
    hundreds: 200,
    thousands: 2e3,
    million: 1e6,
    millions: 2e6,
    billions: 2e9,
  }),
);
/** The unit may follow a few words on: "3 million Acme Energy customers". */
const UNIT_REACH = 4;

function amountAt(token: Token, next: Token | undefined): number {
  if (!token.number) return ROUND_AMOUNTS.get(token.word) ?? 0;
  const isYearOrId = token.gap === "hyphen" || /^(?:(?:19|20)\d\d|365)$/.test(token.written);
  const multiplier = MULTIPLIERS.get(token.word.replace(/^[\d.]+/, "") || (next?.word ?? ""));
  return isYearOrId ? 0 : parseFloat(token.word) * (multiplier ?? 1);
}

function unitAfter(tokens: Token[], index: number): keyof typeof units | undefined {
  for (const [offset, token] of tokens.slice(index + 1, index + 1 + UNIT_REACH).entries()) {
    if (startsClause(token)) break;
    const unit = phraseAt(tokens, index + 1 + offset, UNITS);
    if (unit) return unit.value;
  }
  return undefined;
}

/** The largest harm that the text states, in figures or in words. */
export function harmScale(tokens: Token[]): Scale {
  const counted = tokens.map((token, index) => {
    const amount = inOpening(token) ? amountAt(token, tokens[index + 1]) : 0;
    if (!amount) return 0;
    const unit = /[$€£]/.test(token.before) ? "money" : unitAfter(tokens, index);
    return unit ? STEPS[unit].filter((step) => amount >= step).length : 0;
  });
  const described = findPhrases(tokens, HARMS)
    .filter(inOpening)
    .map(({ value }) => HARM_SCALES[value]);
  return Math.max(0, ...counted, ...described) as Scale;
}
