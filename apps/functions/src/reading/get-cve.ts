import type { CallHandler } from "../platform/calls";
import { readByIds } from "../platform/collections";
import { cves } from "../vulnerabilities/stored-cve";
import { toFullCves } from "./full-cves";
import { readMissingCve } from "./missing-cve";

export const getCve: CallHandler<"getCve"> = async (ctx, { id }) => {
  const stored = await readByIds(cves(ctx), [id]);
  const [cve] = await toFullCves(ctx, [...stored.values()]);
  return cve ?? readMissingCve(ctx, id);
};
