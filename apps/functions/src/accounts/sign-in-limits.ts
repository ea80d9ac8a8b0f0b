import { DAY_MS, HOUR_MS, MINUTE_MS } from "@dawnwatch/shared/time";
import type { Allowance } from "../platform/refundable-allowances";

// A sign-in that succeeds gives back what it spent, so only unused codes and wrong guesses count.
// The limits by network address are wide, since a whole office may share one.

export function sendAllowances(email: string, address: string): Allowance[] {
  return [
    [{ name: "sends-by-caller", uses: 100, windowMs: 15 * MINUTE_MS }, address],
    [{ name: "sends-to-email", uses: 10, windowMs: HOUR_MS }, email],
  ];
}

export function guessAllowances(email: string, address: string): Allowance[] {
  return [
    [{ name: "guesses-by-caller", uses: 100, windowMs: 15 * MINUTE_MS }, address],
    [{ name: "hourly-guesses-at-email", uses: 10, windowMs: HOUR_MS }, email],
    [{ name: "daily-guesses-at-email", uses: 30, windowMs: DAY_MS }, email],
  ];
}

export function passkeyAllowances(address: string): Allowance[] {
  return [[{ name: "passkey-challenges", uses: 100, windowMs: 15 * MINUTE_MS }, address]];
}
