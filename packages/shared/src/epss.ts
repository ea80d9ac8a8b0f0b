/** Rounded down, so that "10%" never stands beside a score below the "Likely exploited" line. */
export function formatEpss(epss: number): string {
  // Scores have five decimals; whole units avoid 0.29 * 100 = 28.999….
  const tenthsOfPercent = Math.floor(Math.round(epss * 1e9) / 1e6);
  if (tenthsOfPercent >= 10) return `${Math.floor(tenthsOfPercent / 10)}%`;
  return tenthsOfPercent > 0 ? `0.${tenthsOfPercent}%` : "<0.1%";
}
