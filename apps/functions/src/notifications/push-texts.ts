import { appPaths } from "@dawnwatch/shared/app-paths";
import type { BriefingRow } from "@dawnwatch/shared/models/briefing";
import type { CveRow } from "@dawnwatch/shared/models/cve-row";
import { compact, partition, uniq } from "es-toolkit";
import type { StoredAlert } from "../alerts/followers";
import type { Item } from "../alerts/items";
import { findPassage } from "../alerts/passages";
import { nameOf } from "../alerts/phrases";
import { shorten } from "../content/shorten";
import type { PushMessage } from "../platform/services";
import { formatCount } from "../reports/format";
import type { News } from "./untold-news";

export type PushText = Pick<PushMessage, "title" | "body" | "url">;

const NAMED_ITEMS = 3;
const NAMED_FOLLOWS = 2;
const LINE_LENGTH = 160;

/** `news` comes most urgent first. `follows` are all the reader's active alerts. */
export function newsText(news: News[], follows: StoredAlert[], isDigest: boolean): PushText {
  const itemsOf = (some: News[]): Item[] => uniq(some.map(({ item }) => item));
  const exploited = itemsOf(news.filter(({ alert }) => !alert));
  const items = uniq([...exploited, ...itemsOf(news)]);
  const matched = news.filter(({ item }) => !exploited.includes(item));
  const alerts = uniq(compact(matched.map(({ alert }) => alert)));

  const title = compact([
    exploited.length > 0 &&
      `Now exploited: ${exploited.length > 1 ? `${exploited.length} CVEs` : exploited[0]?.itemId}`,
    matched.length > 0 &&
      `${formatCount(itemsOf(matched).length, "new match", "new matches")} for ${namesOf(alerts)}`,
  ]).join(", and ");
  const [onlyAlert] = alerts.length === 1 ? alerts : [];
  const alertList = onlyAlert ? appPaths.alertMatches(onlyAlert.id) : appPaths.alerts;
  return {
    title: isDigest ? `Digest: ${title}` : title,
    body: compact([listOf(items), followsTouching(exploited, follows)]).join("\n"),
    url: pathOf(items, exploited.length > 0 ? appPaths.vulnerabilities : alertList),
  };
}

/** The day's other critical CVEs, most urgent first. Those that the reader follows lead. */
export function summaryText(items: Item[], follows: StoredAlert[]): PushText {
  const followedFirst = partition(items, (item) => follows.some(touches(item))).flat();
  return {
    title: `Daily summary: ${formatCount(items.length, "new critical CVE")}`,
    body: compact([listOf(followedFirst), followsTouching(items, follows)]).join("\n"),
    url: pathOf(items, appPaths.vulnerabilities),
  };
}

/** An edition's title draws on its free items alone, so every plan may read it. */
export function briefingText({ date, title, readMinutes }: BriefingRow): PushText {
  return {
    title: `Your daily briefing (${readMinutes} min)`,
    body: shorten(title, LINE_LENGTH),
    url: appPaths.briefing(date),
  };
}

const touches = (item: Item) => (alert: StoredAlert) => findPassage(item.passages, alert.phrase);

function followsTouching(items: Item[], follows: StoredAlert[]): string | null {
  const touched = uniq(items.flatMap((item) => follows.filter(touches(item))));
  return touched.length > 0 ? `You follow ${namesOf(touched)}` : null;
}

function namesOf(alerts: StoredAlert[]): string {
  const names = uniq(alerts.map(nameOf));
  if (names.length <= NAMED_FOLLOWS) return names.join(" and ");
  return `${names.slice(0, NAMED_FOLLOWS).join(", ")} and ${names.length - NAMED_FOLLOWS} more`;
}

function listOf(items: Item[]): string {
  const lines = items
    .slice(0, NAMED_ITEMS)
    .map((item) =>
      item.cve ? cveLine(item.cve, item.exploited) : shorten(item.article.title, LINE_LENGTH),
    );
  const unnamed = items.length - lines.length;
  return [...lines, ...(unnamed > 0 ? [`and ${unnamed} more`] : [])].join("\n");
}

/** Such as "CVE-2027-90001 in Acme Router (exploited, CVSS 9.8)". */
function cveLine(cve: CveRow, exploited: boolean): string {
  const { vendor, product } = cve;
  const name =
    vendor && product?.startsWith(vendor) ? product : compact([vendor, product]).join(" ");
  const facts = compact([
    exploited && "exploited",
    cve.cvssScore && `CVSS ${cve.cvssScore.toFixed(1)}`,
  ]);
  return compact([
    cve.id,
    name && `in ${shorten(name, LINE_LENGTH / 2)}`,
    facts.length > 0 && `(${facts.join(", ")})`,
  ]).join(" ");
}

/** A tap opens the item if there is only one, and otherwise the list that holds them. */
function pathOf([first, ...others]: Item[], list: string): string {
  return first && others.length === 0 ? appPaths[first.itemType](first.itemId) : list;
}
