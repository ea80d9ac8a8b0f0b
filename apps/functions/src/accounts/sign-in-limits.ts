import { DAY_MS, HOUR_MS, MINUTE_MS } from "@dawnwatch/shared/time";
import type { RateLimit } from "../platform/rate-limits";
import type { Allowance } from "../platform/refundable-allowances";

// Limits per IP address are high, because a whole office may share one.

/** Never refunded, so it also bounds a caller who redeems every code or whose mail is rejected. */
export const MAILS_PER_IP: RateLimit = { name: "mails-per-ip", uses: 500, windowMs: HOUR_MS };

// A successful sign-in refunds the allowances below, so they count only failed attempts.

export function getSendAllowances(email: string, ipAddress: string): Allowance[] {
  return [
    [{ name: "sends-per-ip", uses: 100, windowMs: 15 * MINUTE_MS }, ipAddress],
    [{ name: "sends-per-email", uses: 10, windowMs: HOUR_MS }, email],
  ];
}

export function getGuessAllowances(email: string, ipAddress: string): Allowance[] {
  return [
    [{ name: "guesses-per-ip", uses: 100, windowMs: 15 * MINUTE_MS }, ipAddress],
    [{ name: "hourly-guesses-per-email", uses: 10, windowMs: HOUR_MS }, email],
    [{ name: "daily-guesses-per-email", uses: 30, windowMs: DAY_MS }, email],
  ];
}

export function getPasskeyAllowances(ipAddress: string): Allowance[] {
  return [[{ name: "passkey-challenges-per-ip", uses: 100, windowMs: 15 * MINUTE_MS }, ipAddress]];
}
