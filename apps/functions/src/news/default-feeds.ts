import type { FeedAddress } from "../platform/services";

const NEWSROOMS: FeedAddress[] = [
  { name: "BleepingComputer", url: "https://www.bleepingcomputer.com/feed/" },
  { name: "Krebs on Security", url: "https://krebsonsecurity.com/feed/" },
  { name: "Dark Reading", url: "https://www.darkreading.com/rss.xml" },
  { name: "The Hacker News", url: "https://feeds.feedburner.com/TheHackersNews" },
  { name: "SecurityWeek", url: "https://www.securityweek.com/feed/" },
  { name: "The Record", url: "https://therecord.media/feed" },
  { name: "Infosecurity Magazine", url: "https://www.infosecurity-magazine.com/rss/news" },
  { name: "The Register", url: "https://www.theregister.com/security/headlines.atom" },
  { name: "Help Net Security", url: "https://www.helpnetsecurity.com/feed" },
  { name: "CyberScoop", url: "https://cyberscoop.com/feed/" },
  { name: "CSO Online", url: "https://www.csoonline.com/feed" },
  { name: "Security Affairs", url: "https://securityaffairs.com/feed" },
];

const AGENCIES: FeedAddress[] = [
  // CISA's text is US government work, so it alone may be shown in full.
  { name: "CISA", url: "https://www.cisa.gov/cybersecurity-advisories/all.xml", fullText: true },
  { name: "CISA", url: "https://www.cisa.gov/news.xml", fullText: true },
  { name: "NCSC UK", url: "https://www.ncsc.gov.uk/api/1/services/v1/news-rss-feed.xml" },
  { name: "CERT-EU", url: "https://cert.europa.eu/publications/security-advisories-rss" },
];

const RESEARCH_BLOGS: FeedAddress[] = [
  { name: "Schneier on Security", url: "https://www.schneier.com/feed/atom/" },
  { name: "SANS ISC", url: "https://isc.sans.edu/rssfeed.xml" },
  { name: "Unit 42", url: "https://unit42.paloaltonetworks.com/feed/" },
  { name: "Microsoft Security", url: "https://www.microsoft.com/en-us/security/blog/feed/" },
  { name: "Check Point Research", url: "https://research.checkpoint.com/feed" },
  { name: "Cisco Talos", url: "https://blog.talosintelligence.com/rss/" },
  { name: "Securelist", url: "https://securelist.com/feed/" },
  { name: "Tenable", url: "https://www.tenable.com/blog/feed" },
  { name: "The DFIR Report", url: "https://thedfirreport.com/feed" },
  { name: "ESET WeLiveSecurity", url: "https://www.welivesecurity.com/en/rss/feed/" },
];

export const DEFAULT_FEEDS: readonly FeedAddress[] = [
  ...NEWSROOMS,
  ...AGENCIES,
  ...RESEARCH_BLOGS.map((feed) => ({ ...feed, blog: true })),
];
