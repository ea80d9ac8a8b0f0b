import { Moment, type Page } from "@dawnwatch/shared/models/common";
import { addMs, DAY_MS } from "@dawnwatch/shared/time";
import { z } from "zod";
import { users } from "../platform/callers";
import { collection, readByIds } from "../platform/collections";
import type { Context } from "../platform/context";
import { readPage } from "../platform/paging";
import { outlineBody } from "./outline-body";

const KEPT_MS = 400 * DAY_MS;

export const AuditEntry = z.object({
  at: Moment,
  operatorId: z.string(),
  operatorEmail: z.string().nullable().describe("Null once that account is deleted"),
  request: z.string(),
  body: z.string().describe("An outline: long text is cut, lists are counted, addresses masked"),
  status: z.int().nullable().describe("Null if the request has not ended, or crashed"),
});
type AuditEntry = z.infer<typeof AuditEntry>;

const auditLog = collection<Omit<AuditEntry, "operatorEmail"> & { purgeAt: Date }>("auditLog");

/** The entry is written first, so that no change goes unrecorded, even in a crash. */
export async function audited(
  ctx: Context,
  { operatorId, request, body }: { operatorId: string; request: string; body: unknown },
  act: () => Promise<Response>,
): Promise<Response> {
  const now = ctx.realNow();
  const entry = await auditLog(ctx).add({
    at: now.toISOString(),
    operatorId,
    request,
    body: outlineBody(body),
    status: null,
    purgeAt: addMs(now, KEPT_MS),
  });
  const response = await act();
  await entry.update({ status: response.status });
  return response;
}

export async function readAuditLog(
  ctx: Context,
  cursor: string | null | undefined,
): Promise<Page<AuditEntry>> {
  const { items, nextCursor } = await readPage(auditLog(ctx), "at", cursor);
  const operators = await readByIds(
    users(ctx),
    items.map((entry) => entry.operatorId),
  );
  return {
    items: items.map(({ purgeAt, ...entry }) => ({
      ...entry,
      operatorEmail: operators.get(entry.operatorId)?.email ?? null,
    })),
    nextCursor,
  };
}
