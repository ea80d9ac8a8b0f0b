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
import { Mutex } from "es-toolkit";

const VECTOR = "CVSS:3.1/AV:N/AC:L/PR:N/UI:N/S:U/C:H/I:H/A:H";
export const ISSUER = "psirt@issuer.example";

const nvdTime = (moment) => new Date(moment).toISOString().slice(0, -1);

export const metric = (baseScore, source = "nvd@nist.gov") => ({
  source,
  type: "Primary",
  cvssData: { baseScore, vectorString: VECTOR },
});

/** NVD's `configurations` for names such as "acme:router". */
export const cpes = (...names) => [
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

/** One element of an NVD reply's `vulnerabilities`. Any other field replaces the record's own. */
export function nvdRecord({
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
      published: nvdTime(published),
      lastModified: nvdTime(lastModified),
      vulnStatus: rejected ? "Rejected" : "Received",
      descriptions: [{ lang: "en", value: description }],
      metrics: typeof score === "number" ? { cvssMetricV31: [metric(score)] } : {},
      references: [{ url: `https://issuer.example/advisories/${id}` }],
      ...(product && {
        affected: [{ source: ISSUER, affectedData: [{ vendor, product, versions }] }],
      }),
      ...fields,
    },
  };
}

export function kevEntry({ id, vendor, product, dateAdded = "2027-01-07", ransomware, ...fields }) {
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

export const kevFile = (vulnerabilities, fields) =>
  JSON.stringify({ count: vulnerabilities.length, vulnerabilities, ...fields });

export function euvdRow({ id, dateAdded = "2027-01-07", sources = ["eukev_kev"] }) {
  return { cveId: id, euvdId: id.replace("CVE", "EUVD"), dateAdded, sources };
}

/** The daily file for `{id: score}` or `{id: [score, percentile]}`. */
export function epssFile(scores, date = "2027-01-07") {
  const rows = Object.entries(scores).map(([id, score]) =>
    [id, score, 0.5].flat().slice(0, 3).join(),
  );
  const comment = `#model_version:v2026.06.15,score_date:${date}T12:00:00Z`;
  return gzipSync([comment, "cve,epss,percentile", ...rows, ""].join("\n"));
}

const epssByBackend = new WeakMap();

/** Each file also holds the scores given before, as a real one does. */
async function addEpssScores(ctx, scores) {
  if (!epssByBackend.has(ctx)) epssByBackend.set(ctx, { all: {}, turn: new Mutex() });
  const { all, turn } = epssByBackend.get(ctx);
  await turn.acquire();
  const file = epssFile(Object.assign(all, scores), utcDay(ctx.contentNow()));
  const { table, edition } = await readEpssFile(file);
  await storeEpssTable(ctx, table, edition).finally(() => turn.release());
}

/**
 * Ingests CVEs as one batch and gives them as stored. Each takes `nvdRecord`'s fields (published and
 * modified now, unless given), and: `epss`; `kev` and `enisa`, true or the day added; `ransomware`;
 * `record: false` to leave NVD out. A known id is updated. Matching is queued, not run.
 */
export async function addCves({ ctx }, specs, { backlog = false } = {}) {
  const now = ctx.contentNow();
  const dayOf = (added) => (added === true ? utcDay(now) : added);
  const ids = specs.map(({ id }) => id);
  const known = await readByIds(cves(ctx), ids);
  const scored = specs.filter(({ epss }) => typeof epss === "number");
  if (scored.length > 0)
    await addEpssScores(ctx, Object.fromEntries(scored.map(({ id, epss }) => [id, epss])));

  const changes = specs.flatMap(({ epss, kev, enisa, ransomware, record = true, ...fields }) => {
    const { id, vendor, product } = fields;
    const published = known.get(id)?.facts.nvd?.publishedAt ?? now;
    const inKev = kev ? [kevEntry({ id, vendor, product, ransomware, dateAdded: dayOf(kev) })] : [];
    const inEuvd = enisa ? [euvdRow({ id, dateAdded: dayOf(enisa) })] : [];
    return [
      ...(record ? [NvdRow.parse(nvdRecord({ published, lastModified: now, ...fields }))] : []),
      ...KEV.read(kevFile(inKev)).changes,
      ...EUVD.read(JSON.stringify(inEuvd)).changes,
    ];
  });
  await updateCves(ctx, changes, { backlog });
  return [...(await readByIds(cves(ctx), ids)).values()];
}

export async function addCve(backend, spec, options) {
  return (await addCves(backend, [spec], options))[0];
}
