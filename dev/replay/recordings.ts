import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { gunzipSync } from "node:zlib";
import { addMs, DAY_MS } from "@dawnwatch/shared/time";
import { groupBy, sortBy, uniqBy } from "es-toolkit";
import { nvdTime } from "../providers/nvd";
import type {
  EpssFile,
  EuvdListing,
  FeedItem,
  KevEntry,
  NvdRecord,
  Outlet,
  ProviderData,
} from "../providers/provider-data";

const CVE_DAYS = 4;
const FULL_TEXT_OUTLET = "CISA";
const RESEARCH_BLOGS = new Set([
  "Check Point Research",
  "Cisco Talos",
  "Malwarebytes Labs",
  "Microsoft Security Blog",
  "Recorded Future",
  "Securelist",
  "SentinelOne",
  "Sophos News",
  "The DFIR Report",
  "Trend Micro Research",
  "Unit 42",
  "WeLiveSecurity",
]);

export interface RecordedArticle extends FeedItem {
  source: string;
}

/** Reads a directory with news/, nvd/, kev/, euvd/ and epss/, as docs/development.md describes it. */
export async function readRecordings(directory: string): Promise<ProviderData> {
  const kev = await readKev(directory);
  return {
    outlets: toOutlets(await readRecordedArticles(directory)),
    nvd: await readNvd(directory),
    kev,
    euvd: await readEuvd(directory, kev),
    epss: await readEpss(directory),
  };
}

/** Leaves out news from over `newsDays` before `at`, and older CVEs that nobody exploited. */
export function dropOlder(data: ProviderData, at: Date, newsDays: number): ProviderData {
  const newsFrom = addMs(at, -newsDays * DAY_MS);
  const cvesFrom = at.getTime() - CVE_DAYS * DAY_MS;
  const exploited = new Set([
    ...data.kev.map((entry) => entry.cveID),
    ...data.euvd.map((listing) => listing.cveId),
  ]);
  return {
    ...data,
    outlets: data.outlets
      .map((outlet) => ({
        ...outlet,
        items: outlet.items.filter((item) => new Date(item.publishedAt) >= newsFrom),
      }))
      .filter((outlet) => outlet.items.length > 0),
    nvd: data.nvd.filter(
      ({ id, published }) => nvdTime(published) >= cvesFrom || exploited.has(id),
    ),
  };
}

/** Oldest first. */
export async function readRecordedArticles(directory: string): Promise<RecordedArticle[]> {
  const files = await readFiles(directory, "news", /^articles-.*\.jsonl\.gz$/);
  return sortBy(files.flatMap(jsonLines<RecordedArticle>), ["publishedAt"]);
}

function toOutlets(articles: RecordedArticle[]): Outlet[] {
  return Object.entries(groupBy(articles, ({ source }) => source)).map(([name, items]) => ({
    name,
    blog: RESEARCH_BLOGS.has(name),
    fullText: name === FULL_TEXT_OUTLET,
    items,
  }));
}

async function readNvd(directory: string): Promise<NvdRecord[]> {
  const files = await readFiles(directory, "nvd", /\.jsonl\.gz$/);
  const records = files.flatMap(jsonLines<{ cve: NvdRecord }>).map(({ cve }) => cve);
  // Some mirrors drop `affected`, so of two copies of a version the one that has it wins.
  const fullestFirst = sortBy(records, [(record) => (record.affected ? 0 : 1)]);
  return uniqBy(fullestFirst, ({ id, lastModified }) => `${id} ${lastModified}`);
}

/** The newest catalog holds the earlier ones, by each entry's date. */
async function readKev(directory: string): Promise<KevEntry[]> {
  const files = await readFiles(directory, "kev", /\.json$/);
  return files
    .slice(-1)
    .flatMap((file) => json<{ vulnerabilities: KevEntry[] }>(file).vulnerabilities);
}

/** The EU's own catalog, and CISA's entries as far as the recordings give their EUVD ids. */
async function readEuvd(directory: string, kev: KevEntry[]): Promise<EuvdListing[]> {
  const euCatalog = (await readFiles(directory, "euvd", /^eukev\.json$/)).flatMap(
    json<{ cveID: string; euvdID: string; dateReported: string }[]>,
  );
  const searched = (await readFiles(directory, "euvd", /^search-.*\.json$/)).flatMap(
    (file) => json<{ items: { id: string; aliases: string }[] }>(file).items,
  );
  const euvdIds = new Map([
    ...searched.flatMap(({ id, aliases }) =>
      aliases.split("\n").map((name) => [name, id] as const),
    ),
    ...euCatalog.map(({ cveID, euvdID }) => [cveID, euvdID] as const),
  ]);
  const listing = (cveId: string, source: EuvdListing["source"], day: string): EuvdListing[] => {
    const euvdId = euvdIds.get(cveId);
    return euvdId ? [{ cveId, euvdId, source, dateAdded: day.replaceAll("/", "-") }] : [];
  };
  return [
    ...euCatalog.flatMap((entry) => listing(entry.cveID, "eukev_kev", entry.dateReported)),
    ...kev.flatMap((entry) => listing(entry.cveID, "cisa_kev", entry.dateAdded)),
  ];
}

async function readEpss(directory: string): Promise<EpssFile[]> {
  return (await readFiles(directory, "epss", /\.csv\.gz$/)).map((gzip) => {
    const scoredAt = /score_date:(\S+)/.exec(gunzipSync(gzip).toString("utf8", 0, 200))?.[1];
    if (!scoredAt) throw new Error(`A file in ${join(directory, "epss")} has no score_date`);
    return { scoredAt, gzip };
  });
}

/** In order of name. */
async function readFiles(
  directory: string,
  provider: string,
  pattern: RegExp,
): Promise<Buffer<ArrayBuffer>[]> {
  const names = await readdir(join(directory, provider)).catch(() => {
    throw new Error(`${directory} is not a directory of recordings: it has no ${provider}/.`);
  });
  const matchingNames = names.filter((name) => pattern.test(name)).sort();
  return Promise.all(matchingNames.map((name) => readFile(join(directory, provider, name))));
}

function json<Value>(text: Buffer | string): Value {
  return JSON.parse(text.toString()) as Value;
}

function jsonLines<Row>(gzip: Buffer): Row[] {
  return gunzipSync(gzip)
    .toString()
    .split("\n")
    .filter(Boolean)
    .map(json<Row>);
}
