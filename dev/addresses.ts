import { FUNCTIONS_REGION } from "@dawnwatch/shared/region";

export const PROJECT_ID = "demo-dawnwatch";
export const LOOPBACK = "127.0.0.1";
export const PORTS = { app: 8081, functions: 5001, auth: 9099, firestore: 8080, inbox: 8025 };

/** Passkeys refuse an IP address, so the browser opens the app by this name. */
export const APP_DOMAIN = "localhost";

export function originOf(service: keyof typeof PORTS, host = LOOPBACK): string {
  return `http://${host}:${PORTS[service]}`;
}

export function functionsUrl(host = LOOPBACK): string {
  return `${originOf("functions", host)}/${PROJECT_ID}/${FUNCTIONS_REGION}`;
}
