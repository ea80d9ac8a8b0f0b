import { z } from "zod";
import { SECTORS, UNKNOWN_SECTOR } from "../vocabulary";
import { Day } from "./common";

export const Indicator = z.object({
  windowStart: Day,
  windowEnd: Day,
  /** The first day for which news was collected; later than `windowStart` means thin data. */
  collectedSince: Day.nullable(),
  ransomwareBySector: z.array(
    z.object({ sector: z.enum([...SECTORS, UNKNOWN_SECTOR]), count: z.int() }),
  ),
  breachDaily: z.array(z.object({ date: Day, count: z.int() })),
  /** Null when the 30 days before hold no breach or were not fully collected. */
  breachChangePct: z.number().nullable(),
});
export type Indicator = z.infer<typeof Indicator>;
