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
