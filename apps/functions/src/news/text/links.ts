const MAX_URL_LENGTH = 2000;
const TRACKING_PARAMETER =
  /^(?:(?:utm|pk|mtm|mc|at)_\w+|_hs\w+|fbclid|gclid|msclkid|mkt_tok|ncid|cmpid|ftag|xtor)(?:=|$)/i;

/** The whole address of a link, or null unless it leads to a web page. */
export function webUrl(link: string, base?: string): URL | null {
  const url = link.trim() ? URL.parse(link.trim(), base) : null;
  // A user name can pass for the host, as in https://bank.example@evil.example.
  if (!url || url.username || url.href.length > MAX_URL_LENGTH) return null;
  return /^https?:$/.test(url.protocol) ? url : null;
}

/** An article's address without the parts that only track its readers. */
export function canonicalUrl(link: string, base?: string): string | null {
  const url = webUrl(link.replace(/&(?:amp|#0*38);/g, "&"), base);
  if (!url) return null;
  // URLSearchParams would respell the parameters that stay.
  const untracked = (part: string): string =>
    part
      .slice(1)
      .split("&")
      .filter((parameter) => !TRACKING_PARAMETER.test(parameter))
      .join("&");
  url.search = untracked(url.search);
  url.hash = untracked(url.hash);
  return url.href;
}

/** The same for spellings of one address that differ by scheme, "www." or a closing slash. */
export function pageKey(address: string): string {
  const { host, pathname, search, hash } = new URL(address);
  return host.replace(/^www\./, "") + pathname.replace(/\/$/, "") + search + hash;
}
