import { z } from "zod";
import { collection } from "./collections";
import type { Context } from "./context";

export const Settings = z.strictObject({
  /** From this EPSS score up, a CVE in no catalog is "Likely exploited". */
  epssThreshold: z.number().gt(0).max(1),
  /** An edition's day starts at this UTC hour. */
  publishHourUtc: z.int().min(0).max(23),
  autoPublishBriefings: z.boolean(),
  autoPublishReports: z.boolean(),
});
export type Settings = z.infer<typeof Settings>;

const DEFAULTS: Settings = {
  epssThreshold: 0.1,
  publishHourUtc: 4,
  autoPublishBriefings: true,
  autoPublishReports: true,
};

const settings = collection<Partial<Settings>>("settings");

export async function readSettings(ctx: Context): Promise<Settings> {
  return { ...DEFAULTS, ...(await settings(ctx).doc("server").get()).data() };
}

export async function changeSettings(ctx: Context, change: Partial<Settings>): Promise<Settings> {
  await settings(ctx).doc("server").set(change, { merge: true });
  return readSettings(ctx);
}
