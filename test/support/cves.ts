import { gzipSync } from "node:zlib";
import { EUVD } from "@dawnwatch/functions/vulnerabilities/catalogs/euvd";
import { KEV } from "@dawnwatch/functions/vulnerabilities/catalogs/kev";
import { readEpssFile } from "@dawnwatch/functions/vulnerabilities/epss/epss-file";
import { storeEpssTable } from "@dawnwatch/functions/vulnerabilities/epss/epss-store";
import { NvdRow } from "@dawnwatch/functions/vulnerabilities/nvd/nvd-row";
import { cves } from "@dawnwatch/functions/vulnerabilities/stored-cve";
import { updateCves } from "@dawnwatch/functions/vulnerabilities/update-cves";
import { readByIds } from "@dawnwatch/functions/platform/collections";
import { addDays, utcDay } from "@dawnwatch/shared/time";
import { Mutex, range } from "es-toolkit";

const VECTOR = "CVSS:3.1/AV:N/AC:L/PR:N/UI:N/S:U/C:H/I:H/A:H";
export const ISSUER = "psirt@issuer.example";

const formatNvdTime = (time) => new Date(time).toISOString().slice(0, -1);

export const createMetric = (baseScore, source = "nvd@nist.gov") => ({
  source,
  type: "Primary",
  cvssData: { baseScore, vectorString: VECTOR },
});

/** NVD's `configurations` for names such as "acme:router". */
export const createCpes = (...names) => [
  {
    nodes: [
      {
        cpeMatch: names.map((name) => ({
          vulnerable: true,
          criteria: `cpe:2.3:a:${name}:*:*:*:*:*:*:*:*`,
        })),
      },
    ],
  },
];

/** One element of an NVD response's `vulnerabilities`. Any other field replaces the record's own. */
export function createNvdRecord({
  id,
  vendor,
  product = vendor && "Gateway",
  score,
  fixedIn,
  description = "A flaw lets a remote attacker run code.",
  published = "2027-01-07T09:00:00Z",
  lastModified = published,
  rejected = false,
  ...fields
}) {
  const versions = fixedIn ? [{ version: "0", lessThan: fixedIn, status: "affected" }] : [];
  return {
    cve: {
      id,
      sourceIdentifier: ISSUER,
      published: formatNvdTime(published),
      lastModified: formatNvdTime(lastModified),
      vulnStatus: rejected ? "Rejected" : "Received",
      descriptions: [{ lang: "en", value: description }],
      metrics: typeof score === "number" ? { cvssMetricV31: [createMetric(score)] } : {},
      references: [{ url: `https://issuer.example/advisories/${id}` }],
      ...(product && {
        affected: [{ source: ISSUER, affectedData: [{ vendor, product, versions }] }],
      }),
      ...fields,
    },
  };
}

export function createKevEntry({
  id,
  vendor,
  product,
  dateAdded = "2027-01-07",
  ransomware,
  ...fields
}) {
  return {
    cveID: id,
    vendorProject: vendor ?? "Acme",
    product: product ?? "Gateway",
    vulnerabilityName: `${vendor ?? "Acme"} ${product ?? "Gateway"} Code Execution Vulnerability`,
    dateAdded,
    shortDescription: "The product contains a flaw that allows code execution.",
    requiredAction: "Apply the vendor's update.",
    dueDate: addDays(dateAdded, 21),
    knownRansomwareCampaignUse: ransomware ? "Known" : "Unknown",
    notes: "",
    ...fields,
  };
}

export const createKevFile = (vulnerabilities, fields) =>
  JSON.stringify({ count: vulnerabilities.length, vulnerabilities, ...fields });

export function createEuvdRow({ id, dateAdded = "2027-01-07", sources = ["eukev_kev"] }) {
  return { cveId: id, euvdId: id.replace("CVE", "EUVD"), dateAdded, sources };
}

/** The daily file for `{id: score}` or `{id: [score, percentile]}`. */
export function createEpssFile(scores, date = "2027-01-07") {
  const rows = Object.entries(scores).map(([id, score]) =>
    [id, score, 0.5].flat().slice(0, 3).join(),
  );
  const comment = `#model_version:v2026.06.15,score_date:${date}T12:00:00Z`;
  return gzipSync([comment, "cve,epss,percentile", ...rows, ""].join("\n"));
}

const epssByBackend = new WeakMap();

/** Each file also holds the scores given before, as a real one does. */
async function addEpssScores(ctx, scores) {
  if (!epssByBackend.has(ctx)) epssByBackend.set(ctx, { allScores: {}, mutex: new Mutex() });
  const { allScores, mutex } = epssByBackend.get(ctx);
  await mutex.acquire();
  const file = createEpssFile(Object.assign(allScores, scores), utcDay(ctx.contentNow()));
  const { table, edition } = await readEpssFile(file);
  await storeEpssTable(ctx, table, edition).finally(() => mutex.release());
}

/**
 * Ingests CVEs as one batch and returns them as stored. Each takes `createNvdRecord`'s fields (published and
 * modified now, unless given), and: `epss`; `kev` and `enisa`, true or the day added; `ransomware`;
 * `record: false` to leave NVD out. A known id is updated. Matching is queued, not run.
 */
export async function addCves({ ctx }, specs, { backlog = false } = {}) {
  const now = ctx.contentNow();
  const resolveDay = (added) => (added === true ? utcDay(now) : added);
  const ids = specs.map(({ id }) => id);
  const known = await readByIds(cves(ctx), ids);
  const scored = specs.filter(({ epss }) => typeof epss === "number");
  if (scored.length > 0)
    await addEpssScores(ctx, Object.fromEntries(scored.map(({ id, epss }) => [id, epss])));

  const changes = specs.flatMap(({ epss, kev, enisa, ransomware, record = true, ...fields }) => {
    const { id, vendor, product } = fields;
    const published = known.get(id)?.facts.nvd?.publishedAt ?? now;
    const kevEntries = kev
      ? [createKevEntry({ id, vendor, product, ransomware, dateAdded: resolveDay(kev) })]
      : [];
    const euvdRows = enisa ? [createEuvdRow({ id, dateAdded: resolveDay(enisa) })] : [];
    return [
      ...(record
        ? [NvdRow.parse(createNvdRecord({ published, lastModified: now, ...fields }))]
        : []),
      ...KEV.read(createKevFile(kevEntries)).changes,
      ...EUVD.read(JSON.stringify(euvdRows)).changes,
    ];
  });
  await updateCves(ctx, changes, { backlog });
  return [...(await readByIds(cves(ctx), ids)).values()];
}

export async function addCve(backend, spec, options) {
  return (await addCves(backend, [spec], options))[0];
}

/** Returns `count` consecutive CVE ids. */
export function createCveIds(count, firstNumber = 90001) {
  return range(count).map((index) => `CVE-2027-${firstNumber + index}`);
}
