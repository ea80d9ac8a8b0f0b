import type { z } from "zod";
import type { Context } from "../platform/context";

/** One route of the operator's API. Its schemas check the request and make the OpenAPI document. */
export interface AdminRoute<
  Params extends z.ZodObject = z.ZodObject,
  Query extends z.ZodObject = z.ZodObject,
  Body extends z.ZodType = z.ZodType,
  Reply extends z.ZodType = z.ZodType,
> {
  method: "get" | "post" | "put" | "patch" | "delete";
  /** Such as "/sources/{id}". */
  path: string;
  summary: string;
  params?: Params;
  query?: Query;
  body?: Body;
  /** For bodies that may pass the usual limit. */
  maxBodyBytes?: number;
  reply: Reply;
  /** A thrown `refusal` becomes its HTTP status. */
  handle(
    ctx: Context,
    request: { params: z.output<Params>; query: z.output<Query>; body: z.output<Body> },
  ): Promise<z.output<Reply>>;
}

export function route<
  Params extends z.ZodObject,
  Query extends z.ZodObject,
  Body extends z.ZodType,
  Reply extends z.ZodType,
>(definition: AdminRoute<Params, Query, Body, Reply>): AdminRoute {
  return definition;
}
