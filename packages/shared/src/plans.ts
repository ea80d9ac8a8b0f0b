import { HOUR_MS } from "./time";

export const PLANS = ["free", "premium", "professional"] as const;
export type Plan = (typeof PLANS)[number];

export const PLAN_LABELS: Record<Plan, string> = {
  free: "Free",
  premium: "Premium",
  professional: "Professional",
};

export type Feature =
  | "fullBriefing"
  | "fullFeed"
  | "vulnerabilities"
  | "indicators"
  | "alerts"
  | "realtimePush"
  | "reports";

export interface Entitlements extends Record<Feature, boolean> {
  alertLimit: number;
  searchWindowDays: number;
}

const free: Entitlements = {
  fullBriefing: false,
  fullFeed: false,
  vulnerabilities: false,
  indicators: false,
  alerts: false,
  realtimePush: false,
  reports: false,
  alertLimit: 0,
  searchWindowDays: 90,
};
const premium: Entitlements = {
  ...free,
  fullBriefing: true,
  fullFeed: true,
  vulnerabilities: true,
  indicators: true,
  alerts: true,
  realtimePush: true,
  alertLimit: 10,
};
const professional: Entitlements = {
  ...premium,
  reports: true,
  alertLimit: 20,
  searchWindowDays: 1826,
};

/** The one table of what each plan gets, for the server and the app alike. */
export const ENTITLEMENTS: Record<Plan, Entitlements> = { free, premium, professional };

export const FREE_BRIEFING_ITEMS = 2;

/** How long the last known plan holds while the entitlement check cannot be reached. */
export const PLAN_GRACE_MS = 72 * HOUR_MS;

export const PRODUCT_IDS = ["premium_monthly", "premium_yearly", "professional_monthly"] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

export const PRODUCTS: Record<ProductId, { plan: Plan; period: "month" | "year" }> = {
  premium_monthly: { plan: "premium", period: "month" },
  premium_yearly: { plan: "premium", period: "year" },
  professional_monthly: { plan: "professional", period: "month" },
};

export function leastPlanWith(feature: Feature): Plan {
  return PLANS.find((plan) => ENTITLEMENTS[plan][feature]) ?? "professional";
}

export function isAtLeast(plan: Plan, least: Plan): boolean {
  return PLANS.indexOf(plan) >= PLANS.indexOf(least);
}

/** The plan in force at `now`. A plan with no expiry never lapses. */
export function planInForce(
  holder: { plan: Plan; planExpiresAt: string | null } | null | undefined,
  now: Date,
): Plan {
  if (!holder) return "free";
  return holder.planExpiresAt && new Date(holder.planExpiresAt) <= now ? "free" : holder.plan;
}
