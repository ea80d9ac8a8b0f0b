import type { Providers } from "@dawnwatch/functions/platform/services";
import { utcDay } from "@dawnwatch/shared/time";
import { sortBy } from "es-toolkit";
import { Hono } from "hono";
import { etag } from "hono/etag";
import { listen, type LocalServer } from "../listen";
import { euvdDump, kevCatalog } from "./catalogs";
import { feedXml } from "./feeds";
import { nvdReply } from "./nvd";
import type { EpssFile, ProviderData } from "./provider-data";

export interface ProviderServer extends LocalServer {
  providers: Providers;
}

/** Speaks each provider's wire format, and serves what `data` had out at `now()`. */
export async function startProviderServer(
  { outlets = [], nvd = [], kev = [], euvd = [], epss = [] }: Partial<ProviderData>,
  now: () => Date,
): Promise<ProviderServer> {
  const epssPath = (file: EpssFile): string => `/epss/epss_scores-${utcDay(file.scoredAt)}.csv.gz`;
  const epssOut = (): EpssFile[] =>
    sortBy(epss, ["scoredAt"]).filter((file) => new Date(file.scoredAt) <= now());

  const app = new Hono();
  app.get("/feeds/:index", etag(), (c) => {
    const outlet = outlets[Number(c.req.param("index"))];
    if (!outlet) return c.notFound();
    return c.body(feedXml(outlet, c.req.url, now()), 200, {
      "content-type": `application/${outlet.atom ? "atom" : "rss"}+xml; charset=utf-8`,
    });
  });
  app.get("/nvd", (c) => c.json(nvdReply(nvd, c.req.query(), now())));
  app.get("/kev", etag(), (c) => c.json(kevCatalog(kev, now())));
  app.get("/euvd/kev/dump", (c) => c.json(euvdDump(euvd, now())));
  app.get("/epss/epss_scores-current.csv.gz", (c) => {
    const newest = epssOut().at(-1);
    return newest ? c.redirect(epssPath(newest)) : c.notFound();
  });
  app.get("/epss/:file", etag(), (c) => {
    const file = epssOut().find((candidate) => epssPath(candidate) === c.req.path);
    return file ? c.body(file.gzip, 200, { "content-type": "application/gzip" }) : c.notFound();
  });

  const server = await listen(app);
  const providers: Providers = {
    defaultFeeds: outlets.map(({ name, blog, fullText }, index) => ({
      name,
      url: `${server.url}/feeds/${index}`,
      blog,
      fullText,
    })),
    nvdUrl: `${server.url}/nvd`,
    nvdPauseMs: 0,
    kevUrl: `${server.url}/kev`,
    euvdUrl: `${server.url}/euvd`,
    epssUrl: `${server.url}/epss/epss_scores-current.csv.gz`,
  };
  return { ...server, providers };
}
