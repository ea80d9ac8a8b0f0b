/** The app's screens that pushes, mail and shared links open. */
export const appPaths = {
  today: "/",
  alerts: "/alerts",
  vulnerabilities: "/vulnerabilities",
  paywall: "/paywall",
  article: (id: string) => `/article/${encodeURIComponent(id)}` as const,
  cve: (id: string) => `/cve/${encodeURIComponent(id)}` as const,
  briefing: (date: string) => `/briefing/${date}` as const,
  alertMatches: (alertId: string) => `/alert/${encodeURIComponent(alertId)}` as const,
} as const;

/** The screen that a briefing item or a report event opens: its article, or else its CVE. */
export function getLinkedPath(link: {
  articleId: string | null;
  cveId?: string | null;
}): ReturnType<(typeof appPaths)["article" | "cve"]> | undefined {
  if (link.articleId) return appPaths.article(link.articleId);
  return link.cveId ? appPaths.cve(link.cveId) : undefined;
}
