import { addMs, MINUTE_MS } from "@dawnwatch/shared/time";
import type { Outlet } from "../providers/provider-data";
import blogPosts from "./data/blog-posts.json";
import breakingNews from "./data/breaking-news.json";
import pastNews from "./data/past-news.json";
import recentNews from "./data/recent-news.json";
import { sampleDay, sampleUrl, withYear } from "./placeholders";

const OUTLETS: Omit<Outlet, "items">[] = [
  { name: "Cipher Ledger" },
  { name: "Breach Gazette" },
  { name: "The Perimeter Post" },
  { name: "Nightwire", atom: true },
  { name: "Esterholm CERT", fullText: true },
  { name: "Tanager Hollow Labs", blog: true, fullText: true },
  { name: "Greyloam Research", blog: true, atom: true },
];

interface SampleArticle {
  outlet: string;
  publishedAt: string;
  title: string;
  summary: string;
  /** Lines of HTML. */
  body?: string[];
}

export function sampleOutlets(now: Date): Outlet[] {
  const articles = withYear<SampleArticle[]>(
    [
      ...breakingNews.map((article) => ({
        ...article,
        publishedAt: addMs(now, -article.minutesAgo * MINUTE_MS).toISOString(),
      })),
      ...[...recentNews, ...blogPosts, ...pastNews].map((article) => ({
        ...article,
        publishedAt: `${sampleDay(now, article.daysAgo)}T${article.time}:00Z`,
      })),
    ],
    now,
  );
  return OUTLETS.map((outlet) => ({
    ...outlet,
    items: articles
      .filter((article) => article.outlet === outlet.name)
      .map(({ title, summary, publishedAt, body }) => ({
        title,
        summary,
        publishedAt,
        url: sampleUrl(outlet.name, title),
        bodyHtml: body && [`<p>${summary}</p>`, ...body].join("\n"),
      })),
  }));
}
