import { forPlansWith } from "@dawnwatch/shared/calls/access";
import { Month } from "@dawnwatch/shared/models/common";
import { Hono } from "hono";
import { cors } from "hono/cors";
import { z } from "zod";
import { admitCaller, verifyBearer } from "../platform/callers";
import type { Context } from "../platform/context";
import { failureResponse } from "../platform/failures";
import { refusal } from "../platform/refusals";
import { FILE_FORMATS } from "./file-urls";
import { readPublishedReport } from "./stored-report";

const FileName = z.tuple([Month, z.enum(FILE_FORMATS)]);

const FORMATS = {
  pdf: {
    type: "application/pdf",
    load: async () => (await import("./export/render-pdf")).renderPdf,
  },
  pptx: {
    type: "application/vnd.openxmlformats-officedocument.presentationml.presentation",
    load: async () => (await import("./export/render-pptx")).renderPptx,
  },
};

/** Serves `/2026-07.pdf` and `/2026-07.pptx`, rendered on request from the published report. */
export function createFilesApp(ctx: Context): Hono {
  const app = new Hono();
  // All origins are allowed: access needs a Bearer token, which browsers never add automatically.
  app.use(
    cors({
      allowMethods: ["GET"],
      allowHeaders: ["Authorization"],
      exposeHeaders: ["Content-Disposition"],
      maxAge: 3600,
    }),
  );
  app.onError(failureResponse);
  app.get("/:name", async (c) => {
    const uid = await verifyBearer(ctx, c.req.header("authorization"));
    await admitCaller(ctx, uid, forPlansWith("reports"));
    const name = FileName.safeParse(c.req.param("name").split("."));
    if (!name.success) throw refusal("not-found", "Ask for YYYY-MM.pdf or YYYY-MM.pptx");
    const [month, format] = name.data;
    const { type, load } = FORMATS[format];
    const [report, render] = await Promise.all([readPublishedReport(ctx, month), load()]);
    const file = await render(report);
    return c.body(file, 200, {
      "Content-Type": type,
      "Content-Length": `${file.length}`,
      "Content-Disposition": `attachment; filename="dawnwatch-report-${month}.${format}"`,
      "Cache-Control": "private, no-store",
    });
  });
  return app;
}
