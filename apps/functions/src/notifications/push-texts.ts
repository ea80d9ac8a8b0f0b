import { appPaths } from "@dawnwatch/shared/app-paths";
import { formatCount } from "@dawnwatch/shared/format";
import type { BriefingRow } from "@dawnwatch/shared/models/briefing";
import { shorten } from "@dawnwatch/shared/shorten";
import { compact, partition, uniq } from "es-toolkit";
import type { StoredAlert } from "../alerts/followers";
import type { CveItem, Item } from "../alerts/items";
import { findPassage } from "../alerts/passages";
import { nameOf } from "../alerts/phrases";
import { formatProductName } from "../briefings/product-name";
import { toSingleLine } from "../content/single-line";
import type { PushMessage } from "../platform/services";
import type { PushEvent } from "./push-events";

export type PushText = Pick<PushMessage, "title" | "body" | "url">;

const MAX_LISTED_ITEMS = 3;
const MAX_NAMED_ALERTS = 2;
const MAX_LINE_LENGTH = 160;
const MAX_PRODUCT_LENGTH = 60;

/** `events` must be sorted most urgent first. */
export function formatEventPush(
  events: PushEvent[],
  activeAlerts: StoredAlert[],
  { isDigest }: { isDigest: boolean },
): PushText {
  const newlyExploited = getItems(events.filter(({ alert }) => !alert));
  const matchEvents = events.filter(({ item }) => !newlyExploited.includes(item));
  const matchedItems = getItems(matchEvents);
  const matchedAlerts = uniq(compact(matchEvents.map(({ alert }) => alert)));
  const items = [...newlyExploited, ...matchedItems];

  // Lock screens truncate titles, so the followed name comes before the counts.
  const title = compact([
    isDigest && "Digest",
    newlyExploited.length > 0 && `Now exploited: ${formatExploitedSubject(newlyExploited)}`,
    matchedItems.length > 0 &&
      `${formatAlertNames(matchedAlerts)}: ${formatMatchCounts(matchedItems)}`,
  ]).join(" · ");
  const listPath =
    newlyExploited.length > 0 ? appPaths.vulnerabilities : getAlertListPath(matchedAlerts);
  return {
    title,
    body: formatBody(items, findMatchingAlerts(newlyExploited, activeAlerts)),
    url: getTargetPath(items, listPath),
  };
}

/** `items` must be sorted most urgent first. Those that match an alert are listed first. */
export function formatSummaryPush(items: Item[], activeAlerts: StoredAlert[]): PushText {
  const isFollowed = (item: Item): boolean => findMatchingAlerts([item], activeAlerts).length > 0;
  return {
    title: `Daily summary: ${formatCount(items.length, "new critical CVE")}`,
    body: formatBody(partition(items, isFollowed).flat(), findMatchingAlerts(items, activeAlerts)),
    url: getTargetPath(items, appPaths.vulnerabilities),
  };
}

/** An edition's title derives from its free items only, so every plan may read it. */
export function formatBriefingPush({ date, title, readMinutes }: BriefingRow): PushText {
  return {
    title: `Your daily briefing (${readMinutes} min)`,
    body: toShortLine(title),
    url: appPaths.briefing(date),
  };
}

function getItems(events: PushEvent[]): Item[] {
  return uniq(events.map(({ item }) => item));
}

function getOnlyElement<Element>(elements: Element[]): Element | undefined {
  return elements.length === 1 ? elements[0] : undefined;
}

function findMatchingAlerts(items: Item[], alerts: StoredAlert[]): StoredAlert[] {
  return alerts.filter(({ phrase }) => items.some((item) => findPassage(item.passages, phrase)));
}

function formatExploitedSubject(items: Item[]): string {
  const cve = getOnlyElement(items)?.cve;
  if (!cve) return formatCount(items.length, "CVE");
  return toShortLine(formatProductName(cve) ?? cve.id, MAX_PRODUCT_LENGTH);
}

function formatAlertNames(alerts: StoredAlert[]): string {
  const names = uniq(alerts.map((alert) => toSingleLine(nameOf(alert))));
  if (names.length <= MAX_NAMED_ALERTS) return names.join(" and ");
  return `${names.slice(0, MAX_NAMED_ALERTS).join(", ")} and ${names.length - MAX_NAMED_ALERTS} more`;
}

/** Such as "1 new story" or "250 new CVEs, 2 exploited, 7 critical". */
function formatMatchCounts(items: Item[]): string {
  const cveItems = items.filter((item) => item.cve);
  const storyCount = items.length - cveItems.length;
  const exploitedCount = cveItems.filter((item) => item.exploited).length;
  const criticalCount = cveItems.filter((item) => item.severity === "critical").length;
  const hasBreakdown = cveItems.length > 1;
  return compact([
    storyCount > 0 && formatCount(storyCount, "new story", "new stories"),
    cveItems.length > 0 && formatCount(cveItems.length, "new CVE"),
    hasBreakdown && exploitedCount > 0 && `${exploitedCount} exploited`,
    hasBreakdown && criticalCount > 0 && `${criticalCount} critical`,
  ]).join(", ");
}

function formatBody(items: Item[], followedAlerts: StoredAlert[]): string {
  const itemLines = items
    .slice(0, MAX_LISTED_ITEMS)
    .map((item) => (item.cve ? formatCveLine(item) : toShortLine(item.article.title)));
  const unlistedCount = items.length - itemLines.length;
  const onlyItem = getOnlyElement(items);
  return compact([
    ...itemLines,
    unlistedCount > 0 && `and ${unlistedCount} more`,
    followedAlerts.length > 0 && `You follow ${formatAlertNames(followedAlerts)}`,
    onlyItem && formatDetailLine(onlyItem),
  ]).join("\n");
}

/** Such as "CVE-2027-90001 in Acme Router and others (exploited, CVSS 9.8)". */
function formatCveLine({ cve, exploited, productCount }: CveItem): string {
  const productName = formatProductName(cve);
  // A KEV entry's product name already covers all the affected products.
  const hasOtherProducts = productCount > 1 && !cve.kev;
  const facts = compact([
    exploited && "exploited",
    cve.cvssScore && `CVSS ${cve.cvssScore.toFixed(1)}`,
  ]);
  return compact([
    cve.id,
    productName && `in ${toShortLine(productName, MAX_PRODUCT_LENGTH)}`,
    productName && hasOtherProducts && "and others",
    facts.length > 0 && `(${facts.join(", ")})`,
  ]).join(" ");
}

function formatDetailLine({ article, cve }: Item): string {
  return toShortLine(
    cve ? cve.description : compact([article.sourceName, article.summary]).join(": "),
  );
}

function toShortLine(text: string, maxLength = MAX_LINE_LENGTH): string {
  return shorten(toSingleLine(text), maxLength);
}

function getAlertListPath(alerts: StoredAlert[]): string {
  const alert = getOnlyElement(alerts);
  return alert ? appPaths.alertMatches(alert.id) : appPaths.alerts;
}

/** A tap opens the item if there is only one, and otherwise `listPath`. */
function getTargetPath(items: Item[], listPath: string): string {
  const item = getOnlyElement(items);
  return item ? appPaths[item.itemType](item.itemId) : listPath;
}
