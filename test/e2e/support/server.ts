import { randomUUID } from "node:crypto";
import { expect } from "@playwright/test";
import { functionsUrl } from "../../../dev/addresses";
import { bearer, call, signIn } from "../../../dev/stack/client";

const CURRENT_YEAR = new Date().getUTCFullYear();

export const SAMPLE_CVES = {
  exploited: `CVE-${CURRENT_YEAR}-90412`,
  likelyExploited: `CVE-${CURRENT_YEAR}-90377`,
  unscored: `CVE-${CURRENT_YEAR}-90431`,
  withoutRecord: `CVE-${CURRENT_YEAR}-90460`,
  rejected: `CVE-${CURRENT_YEAR}-90370`,
};

export async function requestAdmin(method, path, body) {
  const response = await fetch(`${functionsUrl()}/admin${path}`, {
    method,
    headers: { "content-type": "application/json", ...bearer(process.env.OPERATOR_ID_TOKEN) },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  expect(response.ok, `${method} ${path}: ${text}`).toBe(true);
  return JSON.parse(text);
}

export function createEmail() {
  return `reader-${randomUUID().slice(0, 8)}@example.test`;
}

/** Creates an account on `plan` and returns its email address. */
export async function createAccount(plan) {
  const email = createEmail();
  await requestAdmin("PUT", "/plans", { email, plan });
  return email;
}

export async function createAlerts(email, values) {
  const idToken = await signIn(email);
  const alerts = [];
  for (const value of values)
    alerts.push(await call("createAlert", { type: "company", value, push: false }, idToken));
  return alerts;
}

export function ingestArticle(fields) {
  return requestAdmin("POST", "/articles", {
    summary: "The company is investigating.",
    sourceName: "Test Wire",
    sourceUrl: `https://wire.example.test/${randomUUID()}`,
    ...fields,
  });
}
