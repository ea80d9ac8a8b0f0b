import { pipeline } from "node:stream";
import { constants, createGunzip, gunzipSync } from "node:zlib";
import { Day } from "@dawnwatch/shared/models/common";
import { parse } from "csv-parse";
import { noop } from "es-toolkit";
import { stableId } from "../../platform/hashes";
import { createFormatError } from "../provider-rows";
import type { EpssEdition } from "./epss-store";
import { addScore, type EpssTable } from "./epss-table";

const COLUMNS = ["cve", "epss", "percentile"];
/** Four times today's file. With the limit on a row, it bounds what a small download unpacks to. */
const MAX_ROWS = 1_500_000;
const CSV = { comment: "#", bom: true, relax_column_count: true, max_record_size: 1000 };
const MAX_SKIPPED_ROWS = 1000;
const FIRST_LINE_BYTES = 2000;

interface Scores {
  table: EpssTable;
  rows: number;
  skipped: number;
}

export interface EpssFile extends Scores {
  edition: EpssEdition;
}

/** Streams the rows of the daily file into a compact table. Throws unless the file is whole. */
export async function readEpssFile(gzipped: Buffer): Promise<EpssFile> {
  try {
    const date = scoreDate(gzipped);
    // A failure at any stage is thrown by the loop that reads the last.
    const lines = pipeline([gzipped], createGunzip(), parse(CSV), noop);
    const scores = await readScores(lines, date);
    return { ...scores, edition: { date, digest: stableId(gzipped.toString("base64")) } };
  } catch (error) {
    throw createFormatError((error as Error).message);
  }
}

/** It stands in the comment on the first line. */
function scoreDate(gzipped: Buffer): string {
  const start = gunzipSync(gzipped.subarray(0, FIRST_LINE_BYTES), {
    finishFlush: constants.Z_SYNC_FLUSH,
  });
  const { data } = Day.safeParse(/score_date: ?(.{10})/.exec(start.toString())?.[1]);
  if (!data) throw new Error("no score_date in the first line");
  return data;
}

async function readScores(lines: AsyncIterable<string[]>, date: string): Promise<Scores> {
  const read: Scores = { table: new Map(), rows: 0, skipped: 0 };
  let columns: number[] | undefined;
  for await (const line of lines) {
    if (!columns) {
      columns = columnsIn(line);
      continue;
    }
    const [id = "", epss, percentile] = columns.map((column) => line[column]?.trim());
    if (/^CVE-\d{4}-\d{4,19}$/.test(id) && isProbability(epss) && isProbability(percentile)) {
      addScore(read.table, date, [id, Number(epss), Number(percentile)]);
      if (++read.rows > MAX_ROWS) throw new Error(`more than ${MAX_ROWS} rows`);
    } else if (++read.skipped > MAX_SKIPPED_ROWS) throw new Error(`rows like "${line.join()}"`);
  }
  if (read.rows === 0) throw new Error("no scores");
  return read;
}

function columnsIn(header: string[]): number[] {
  return COLUMNS.map((name) => {
    if (!header.includes(name)) throw new Error(`no ${name} column`);
    return header.indexOf(name);
  });
}

function isProbability(text: string | undefined): boolean {
  return !!text && Number(text) >= 0 && Number(text) <= 1;
}
