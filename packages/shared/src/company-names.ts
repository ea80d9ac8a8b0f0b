const LEGAL_SUFFIX =
  /(?:[\s,]+(?:inc|incorporated|corp|corporation|co|ltd|limited|llc|llp|plc|gmbh|ag|se|s\.?a|s\.?a\.?s|b\.?v|n\.?v|s\.?p\.?a|s\.?r\.?l|sarl|k\.k|pty|pte|pvt|oy|ab)\.?)+$/i;

/** "Fortinet, Inc." and "Fortinet Inc" are both "Fortinet". */
export function withoutLegalSuffix(name: string): string {
  return name.trim().replace(LEGAL_SUFFIX, "").replace(/\s*&$/, "");
}
