import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import type { Target } from "./target";

// Only the ID token is kept, which lasts an hour: a refresh token on disk would last for good.
const FOLDER = join(import.meta.dirname, ".cache");

const fileOf = ({ projectId }: Target): string => join(FOLDER, `${projectId}.token`);

export function readToken(target: Target): string {
  return existsSync(fileOf(target)) ? readFileSync(fileOf(target), "utf8") : "";
}

export function saveToken(target: Target, token: string): void {
  mkdirSync(FOLDER, { recursive: true });
  writeFileSync(fileOf(target), token, { mode: 0o600 });
}
