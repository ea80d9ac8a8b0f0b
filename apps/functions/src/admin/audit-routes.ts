import { Cursor, pageOf } from "@dawnwatch/shared/models/common";
import { z } from "zod";
import { AuditEntry, readAuditLog } from "./audit-log";
import { route, type AdminRoute } from "./route";

export const auditRoutes: AdminRoute[] = [
  route({
    method: "get",
    path: "/audit",
    summary: "List what operators changed, newest first",
    query: z.object({ cursor: Cursor }),
    reply: pageOf(AuditEntry),
    handle: (ctx, { query }) => readAuditLog(ctx, query.cursor),
  }),
];
