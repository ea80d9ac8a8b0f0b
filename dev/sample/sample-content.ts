import type { Content } from "../stack/content";
import { sampleDay } from "./placeholders";
import { sampleCves } from "./sample-cves";
import { sampleOutlets } from "./sample-outlets";

const EARLIER_EDITIONS = 3;

/** Invented outlets, companies, gangs and CVEs, dated relative to `now`. */
export function sampleContent(now = new Date()): Required<Content> {
  const data = { outlets: sampleOutlets(now), ...sampleCves(now) };
  const editionsFrom = new Date(sampleDay(now, EARLIER_EDITIONS));
  return { kind: "sample", clockOffsetMs: 0, local: { data, editionsFrom } };
}
