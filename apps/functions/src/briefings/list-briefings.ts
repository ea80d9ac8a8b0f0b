import { BriefingRow } from "@dawnwatch/shared/models/briefing";
import type { Query } from "firebase-admin/firestore";
import type { CallHandler } from "../platform/calls";
import { readPage } from "../platform/paging";
import { readEditionDate } from "./current-edition";
import { queryPublishedEditions } from "./edition";

export const listBriefings: CallHandler<"listBriefings"> = async (ctx, { cursor }) => {
  const today = await readEditionDate(ctx);
  const rows = queryPublishedEditions(ctx, today).select(...BriefingRow.keyof().options);
  return readPage(rows as Query<BriefingRow>, "date", cursor);
};
