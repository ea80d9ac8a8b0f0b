import type { RouteConfig } from "@hono/zod-openapi";
import type { z } from "zod";
import { Failure } from "../platform/failures";
import type { AdminRoute } from "./route";

const json = (schema: z.ZodType) => ({ "application/json": { schema } });

/** A route's entry in the OpenAPI document. */
export function describeRoute(route: AdminRoute): RouteConfig {
  const { method, path, summary, params, query, body, reply } = route;
  return {
    method,
    path,
    summary,
    request: { params, query, body: body && { required: true, content: json(body) } },
    responses: {
      200: { description: "Done", content: json(reply) },
      default: { description: "Refused or failed", content: json(Failure) },
    },
  };
}
