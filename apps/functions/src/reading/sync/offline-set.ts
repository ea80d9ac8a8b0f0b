import { OFFLINE_ARTICLES, OFFLINE_CVES } from "@dawnwatch/shared/limits";
import { ENTITLEMENTS, type Plan } from "@dawnwatch/shared/plans";
import type { ItemType } from "@dawnwatch/shared/vocabulary";
import { uniqBy } from "es-toolkit";
import type { Query } from "firebase-admin/firestore";
import { feedQuery } from "../../news/feed-query";
import type { Context } from "../../platform/context";
import { queryNewlyExploited } from "../../vulnerabilities/list-newly-exploited";
import { cves } from "../../vulnerabilities/stored-cve";

export interface Member {
  itemId: string;
  publishedAt: string;
  /** Differs after every write to the item. */
  revision: string;
}

export interface OfflineSet {
  members: Member[];
  /** Items published at or before this may be left out for lack of room. */
  floor: string;
}

export function offlineTypes(plan: Plan): ItemType[] {
  return ENTITLEMENTS[plan].vulnerabilities ? ["article", "cve"] : ["article"];
}

/** The items of one type that a phone on `plan` should hold now. */
export async function readOfflineSet(
  ctx: Context,
  itemType: ItemType,
  plan: Plan,
): Promise<OfflineSet> {
  if (itemType === "article") return readNewest(feedQuery(ctx, {}, plan), OFFLINE_ARTICLES);
  const [{ members, floor }, exploited] = await Promise.all([
    readNewest(cves(ctx).where("rejected", "==", false), OFFLINE_CVES),
    readMembers(queryNewlyExploited(ctx).limit(OFFLINE_CVES)),
  ]);
  return { members: uniqBy([...members, ...exploited], (member) => member.itemId), floor };
}

async function readNewest(query: Query<unknown>, count: number): Promise<OfflineSet> {
  const members = await readMembers(query.orderBy("publishedAt", "desc").limit(count));
  return { members, floor: members[count - 1]?.publishedAt ?? "" };
}

async function readMembers(query: Query<unknown>): Promise<Member[]> {
  const { docs } = await query.select("publishedAt").get();
  return docs.map((doc) => ({
    itemId: doc.id,
    publishedAt: doc.get("publishedAt"),
    revision: doc.updateTime.valueOf(),
  }));
}
