const MAX_URL_LENGTH = 2000;
const TRACKING_PARAMETER =
  /^(?:(?:utm|pk|mtm|mc|at)_\w+|_hs\w+|fbclid|gclid|msclkid|mkt_tok|ncid|cmpid|ftag|xtor)(?:=|$)/i;

/** Resolves `link` against `baseUrl`. Returns null unless the result is an http(s) URL. */
export function parseWebUrl(link: string, baseUrl?: string): URL | null {
  const url = link.trim() ? URL.parse(link.trim(), baseUrl) : null;
  // Credentials can imitate a host, as in https://bank.example@evil.example.
  if (!url || url.username || url.password || url.href.length > MAX_URL_LENGTH) return null;
  return /^https?:$/.test(url.protocol) ? url : null;
}

/** Resolves `link` like `parseWebUrl`, and removes its tracking parameters. */
export function canonicaliseUrl(link: string, baseUrl?: string): string | null {
  const url = parseWebUrl(link.replace(/&(?:amp|#0*38);/g, "&"), baseUrl);
  if (!url) return null;
  url.search = removeTrackingParameters(url.search.slice(1));
  url.hash = removeTrackingParameters(url.hash.slice(1));
  return url.href;
}

/** URLSearchParams is not used because it re-encodes the remaining parameters. */
function removeTrackingParameters(query: string): string {
  return query
    .split("&")
    .filter((parameter) => !TRACKING_PARAMETER.test(parameter))
    .join("&");
}

/** Returns a comparison key for `url` that ignores the scheme, "www." and a trailing slash. */
export function getUrlKey(url: string): string {
  const { host, pathname, search, hash } = new URL(url);
  return host.replace(/^www\./, "") + pathname.replace(/\/$/, "") + search + hash;
}
