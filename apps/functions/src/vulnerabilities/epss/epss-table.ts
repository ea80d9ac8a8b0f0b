import type { CveRow } from "@dawnwatch/shared/models/cve-row";

export type EpssScore = Pick<CveRow, "epss" | "epssPercentile" | "epssDate">;

/** The scores of up to 1,000 ids that differ only in their last three digits: about 20 KB. */
export interface EpssShard {
  date: string;
  /** One "\n123,0.42,0.97" for each. */
  rows: string;
}

/** A daily file, or a part of one, by shard key. */
export type EpssTable = Map<string, EpssShard>;

const ROW_DIGITS = 3;

export function shardKey(id: string): string {
  return id.slice(0, -ROW_DIGITS);
}

function rowStart(id: string): string {
  return `\n${id.slice(-ROW_DIGITS)}`;
}

export function addScore(
  table: EpssTable,
  date: string,
  [id, epss, percentile]: [string, number, number],
): void {
  const shard = table.get(shardKey(id)) ?? { date, rows: "" };
  shard.rows += [rowStart(id), epss, percentile].join();
  table.set(shardKey(id), shard);
}

/** A CVE that the table leaves out keeps the score that it had. */
export function newestScore(table: EpssTable, id: string, known?: Partial<EpssScore>): EpssScore {
  const shard = table.get(shardKey(id));
  const start = shard?.rows.indexOf(rowStart(id)) ?? -1;
  if (!shard || start < 0) {
    const { epss = null, epssPercentile = null, epssDate = null } = known ?? {};
    return { epss, epssPercentile, epssDate };
  }
  const [, epss, percentile] = shard.rows.slice(start + 1).split(/[,\n]/, 3);
  return { epss: Number(epss), epssPercentile: Number(percentile), epssDate: shard.date };
}
