export const NOW = "2027-01-07T12:00:00.000Z";
export const APP_URL = "https://app.example.test";
export const EMAIL = "reader@example.test";

export function createAccount(fields = {}) {
  return {
    id: "user-1",
    email: EMAIL,
    createdAt: NOW,
    plan: "premium",
    planExpiresAt: null,
    role: "reader",
    displayName: "",
    organisation: "",
    newsletterOptIn: false,
    briefingHour: 7,
    timezone: "UTC",
    briefingPush: false,
    alertPush: true,
    criticalCvePush: false,
    purchases: [],
    passkeys: [],
    ...fields,
  };
}

export function createArticle(fields = {}) {
  return {
    id: "article-1",
    title: "Acme confirms a data breach",
    summary: "Customer records were copied.",
    bodyHtml: "<p>Customer records were copied.</p>",
    sourceName: "Test Wire",
    sourceUrl: "https://wire.example.test/acme",
    publishedAt: NOW,
    updatedAt: NOW,
    category: "breach",
    severity: "high",
    tags: [],
    companies: ["Acme"],
    sectors: ["retail"],
    cveIds: [],
    isBlog: false,
    incident: true,
    storyId: "story-1",
    lead: true,
    otherSourceCount: 0,
    coverage: [],
    cves: [],
    ...fields,
  };
}

export function createCve(fields = {}) {
  return {
    id: "CVE-2027-90001",
    description: "A crafted request bypasses authentication.",
    publishedAt: NOW,
    updatedAt: NOW,
    cvssScore: 8.8,
    cvssVector: "CVSS:3.1/AV:N/AC:L/PR:L/UI:N/S:U/C:H/I:H/A:H",
    cvssVersion: "3.1",
    scoredBy: "NVD",
    severity: "high",
    vendor: "Acme",
    product: "Router",
    kev: false,
    kevDateAdded: null,
    kevRansomware: false,
    kevName: null,
    kevRequiredAction: null,
    kevDueDate: null,
    enisaExploited: false,
    enisaId: null,
    euCatalog: false,
    exploitedSince: null,
    zeroDay: false,
    epss: 0.01,
    epssPercentile: 0.5,
    epssDate: "2027-01-07",
    likelyExploited: false,
    record: "published",
    rejected: false,
    affected: [],
    affectedCount: 0,
    fixedVersions: [],
    references: [],
    relatedArticles: [],
    ...fields,
  };
}

export function createBriefing(itemFields = {}) {
  const items = [1, 2, 3, 4, 5].map((order) => ({
    order,
    headline: `Headline ${order}`,
    text: `Text of item ${order}.`,
    takeaway: null,
    articleId: "article-1",
    cveId: null,
    isBlog: false,
    category: "breach",
    severity: "high",
    sector: null,
    kev: false,
    zeroDay: false,
    publishedAt: NOW,
    sourceName: "Test Wire",
    sourceUrl: "https://wire.example.test/acme",
    sourceCount: 1,
    ...itemFields,
  }));
  return {
    id: "2027-01-07",
    date: "2027-01-07",
    title: "A breach at Acme",
    readMinutes: 3,
    items,
    lockedCount: 0,
    preparing: false,
    freshness: { newsCheckedAt: NOW, sourceCount: 20, staleSourceCount: 0, staleProviders: [] },
  };
}

export const ALERT = {
  id: "alert-1",
  userId: "user-1",
  type: "company",
  value: "Acme",
  push: true,
  minSeverity: null,
  paused: false,
  recentMatchCount: 1,
  createdAt: NOW,
  lastMatchAt: NOW,
};

export const ALERT_MATCH = {
  alertId: ALERT.id,
  itemType: "article",
  itemId: "article-1",
  matchedAt: NOW,
  notified: true,
  reason: "“Acme” is in the title",
  article: createArticle(),
  cve: null,
};

export const INDICATOR = {
  windowStart: "2026-12-09",
  windowEnd: "2027-01-07",
  collectedSince: "2026-01-01",
  ransomwareBySector: [{ sector: "healthcare", count: 14 }],
  breachDaily: [
    { date: "2027-01-06", count: 4 },
    { date: "2027-01-07", count: 9 },
  ],
  breachChangePct: 18,
};

export const REPORT = {
  id: "2026-12",
  month: "2026-12",
  title: "Cybersecurity in December 2026",
  highlights: ["Healthcare was hit most."],
  numbers: [{ label: "Data breaches", count: 13, previous: 11 }],
  keyEvents: [],
  flawsToFix: [],
  recommendations: [
    {
      text: "Test a restore from offline backups",
      rationale: "Prompted by 9 events this month.",
      owner: "Head of IT",
      timeFrame: "Within 30 days",
      events: [],
      clauses: [{ framework: "ISO27001", clause: "A.8.13", subject: "Backups" }],
      frameworks: ["ISO27001"],
      clause: "A.8.13",
    },
  ],
  pdfUrl: "https://functions.example.test/2026-12.pdf",
  pptxUrl: "https://functions.example.test/2026-12.pptx",
};
