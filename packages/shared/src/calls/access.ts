import { z } from "zod";
import { leastPlanWith, type Feature, type Plan } from "../plans";

export interface Access {
  needsSession: boolean;
  leastPlan: Plan;
}

export const forAnyone = { needsSession: false, leastPlan: "free" } as const satisfies Access;
export const forSignedIn = { needsSession: true, leastPlan: "free" } as const satisfies Access;

export function forPlansWith(feature: Feature): Access & { needsSession: true } {
  return { needsSession: true, leastPlan: leastPlanWith(feature) };
}

export const Nothing = z.object({});
