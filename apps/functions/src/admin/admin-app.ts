import { forSignedIn } from "@dawnwatch/shared/calls/access";
import { OpenAPIHono } from "@hono/zod-openapi";
import type { HonoRequest } from "hono";
import type { z } from "zod";
import { admitCaller, verifyBearer } from "../platform/callers";
import type { Context } from "../platform/context";
import { failureResponse } from "../platform/failures";
import { inputRefusal, refusal } from "../platform/refusals";
import type { Job } from "../platform/subject";
import { articleRoutes } from "./article-routes";
import { audited } from "./audit-log";
import { auditRoutes } from "./audit-routes";
import { briefingRoutes } from "./briefing-routes";
import { cveRoutes } from "./cve-routes";
import { describeRoute } from "./describe-route";
import { jobRoutes } from "./job-routes";
import { planRoutes } from "./plan-routes";
import { readJson } from "./read-json";
import { reportRoutes } from "./report-routes";
import type { AdminRoute } from "./route";
import { settingsRoutes } from "./settings-routes";
import { sourceRoutes } from "./source-routes";

type AdminApp = OpenAPIHono<{ Variables: { operatorId: string } }>;

export function createAdminApp(ctx: Context, jobs: Job[]): AdminApp {
  const app: AdminApp = new OpenAPIHono({ strict: false });
  app.onError(failureResponse);
  app.use(async (c, next) => {
    c.set("operatorId", await requireOperator(ctx, c.req.header("authorization")));
    await next();
  });

  for (const route of [
    ...sourceRoutes,
    ...articleRoutes,
    ...cveRoutes,
    ...briefingRoutes,
    ...reportRoutes,
    ...jobRoutes(jobs),
    ...planRoutes,
    ...settingsRoutes,
    ...auditRoutes,
  ]) {
    app.openAPIRegistry.registerPath(describeRoute(route));
    app.on(route.method, route.path.replace(/{(\w+)}/g, ":$1"), (c) =>
      handleRequest(ctx, route, c.req, c.var.operatorId),
    );
  }

  app.openAPIRegistry.registerComponent("securitySchemes", "operator", {
    type: "http",
    scheme: "bearer",
    description: "An operator's Firebase ID token",
  });
  app.doc31("/openapi.json", {
    openapi: "3.1.0",
    info: { title: "Dawnwatch admin API", version: "1.0.0" },
    servers: [{ url: `${ctx.config.functionsUrl}/admin` }],
    security: [{ operator: [] }],
  });
  app.all("*", ({ req }) => {
    throw refusal("not-found", `No route is ${req.method} ${req.path}. See GET /openapi.json.`);
  });
  return app;
}

async function requireOperator(ctx: Context, authorization: string | undefined): Promise<string> {
  const { user } = await admitCaller(ctx, await verifyBearer(ctx, authorization), forSignedIn);
  if (user?.role !== "operator") throw refusal("permission-denied", "This needs the operator role");
  return user.id;
}

async function handleRequest(
  ctx: Context,
  route: AdminRoute,
  request: HonoRequest,
  operatorId: string,
): Promise<Response> {
  const input = {
    params: route.params ? parseInput(route.params, request.param()) : {},
    query: route.query ? parseInput(route.query, request.query()) : {},
    body: route.body && parseInput(route.body, await readJson(request.raw, route.maxBodyBytes)),
  };
  const runHandler = async (): Promise<Response> =>
    Response.json(route.reply.parse(await route.handle(ctx, input)));
  if (route.method === "get") return runHandler();
  const change = { operatorId, request: `${request.method} ${request.path}`, body: input.body };
  return audited(ctx, change, () => runHandler().catch(failureResponse));
}

function parseInput<Schema extends z.ZodType>(schema: Schema, value: unknown): z.output<Schema> {
  const result = schema.safeParse(value);
  if (!result.success) throw inputRefusal(result.error);
  return result.data;
}
