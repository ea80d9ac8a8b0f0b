import { DAY_MS } from "@dawnwatch/shared/time";
import { groupBy, sortBy } from "es-toolkit";
import { HTTPException } from "hono/http-exception";
import type { NvdRecord } from "./provider-data";

const MAX_PAGE = 2000;
const MAX_IDS = 100;
const MAX_WINDOW_DAYS = 120;

type Parameters = Record<string, string | undefined>;

export function nvdTime(text: string): number {
  return Date.parse(/(Z|[+-]\d\d:\d\d)$/.test(text) ? text : `${text}Z`);
}

/** Answers a request to NVD's CVE API 2.0. */
export function nvdReply(records: NvdRecord[], parameters: Parameters, now: Date): object {
  const ids = (parameters.cveIds ?? parameters.cveId)?.split(",");
  const startIndex = Number(parameters.startIndex ?? 0);
  const pageSize = Number(parameters.resultsPerPage ?? MAX_PAGE);
  if (ids && ids.length > MAX_IDS) refuse(`cveIds cannot exceed ${MAX_IDS} ids.`);
  if (pageSize > MAX_PAGE) refuse(`resultsPerPage cannot exceed ${MAX_PAGE}.`);
  const inPublished = dateWindow(parameters.pubStartDate, parameters.pubEndDate);
  const inModified = dateWindow(parameters.lastModStartDate, parameters.lastModEndDate);

  const found = versionsOut(records, now.getTime()).filter(
    ({ cve, changedAt }) =>
      (!ids || ids.includes(cve.id)) &&
      inPublished(nvdTime(cve.published)) &&
      inModified(changedAt) &&
      !("noRejected" in parameters && cve.vulnStatus === "Rejected"),
  );
  const page = found.slice(startIndex, startIndex + pageSize);
  return {
    resultsPerPage: page.length,
    startIndex,
    totalResults: found.length,
    format: "NVD_CVE",
    version: "2.0",
    timestamp: now.toISOString().slice(0, -1),
    vulnerabilities: page.map(({ cve }) => ({ cve })),
  };
}

/**
 * The latest version of each published CVE. Where every version is from later on, the earliest
 * stands for the record as it was published.
 */
function versionsOut(records: NvdRecord[], now: number): { cve: NvdRecord; changedAt: number }[] {
  const published = records.filter((record) => nvdTime(record.published) <= now);
  const byId = groupBy(sortBy(published, ["published", "id", "lastModified"]), ({ id }) => id);
  return Object.values(byId).flatMap((versions) => {
    const latest = versions.findLast((version) => nvdTime(version.lastModified) <= now);
    return latest
      ? [{ cve: latest, changedAt: nvdTime(latest.lastModified) }]
      : versions.slice(0, 1).map((cve) => ({ cve, changedAt: nvdTime(cve.published) }));
  });
}

function dateWindow(start?: string, end?: string): (time: number) => boolean {
  if (start === undefined && end === undefined) return () => true;
  const [from, to] = [nvdTime(start ?? ""), nvdTime(end ?? "")];
  if (!(from <= to && to - from <= MAX_WINDOW_DAYS * DAY_MS))
    refuse(`A date range needs both ends, at most ${MAX_WINDOW_DAYS} days apart.`);
  return (time) => time >= from && time <= to;
}

/** NVD answers a bad parameter with an empty 404, and gives its reason in a header. */
function refuse(message: string): never {
  throw new HTTPException(404, { res: new Response(null, { status: 404, headers: { message } }) });
}
