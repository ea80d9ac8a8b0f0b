import { Day } from "@dawnwatch/shared/models/common";
import { addDays } from "@dawnwatch/shared/time";
import { z } from "zod";
import { readEditionDate } from "../briefings/current-edition";
import { draftEdition } from "../briefings/draft-edition";
import { Rewrite, rewriteEdition, setEditionStatus } from "../briefings/edit-edition";
import { Edition, editions, createNotFoundError } from "../briefings/edition";
import { refusal } from "../platform/refusals";
import { route, type AdminRoute } from "./route";

const editionRoute = { params: z.object({ date: Day }), reply: Edition };

export const briefingRoutes: AdminRoute[] = [
  route({
    ...editionRoute,
    method: "get",
    path: "/briefings/{date}",
    summary: "Read an edition, published or not",
    async handle(ctx, { params: { date } }) {
      const edition = (await editions(ctx).doc(date).get()).data();
      if (!edition) throw createNotFoundError(date);
      return edition;
    },
  }),
  route({
    ...editionRoute,
    method: "put",
    path: "/briefings/{date}",
    summary: "Rewrite an edition; no job overwrites it afterwards",
    body: Rewrite,
    handle: (ctx, { params, body }) => rewriteEdition(ctx, params.date, body),
  }),
  route({
    ...editionRoute,
    method: "post",
    path: "/briefings/{date}/draft",
    summary: "Draft an edition by rule; a rewritten one is kept unless discardRewrite is set",
    body: z.strictObject({ discardRewrite: z.boolean().optional() }),
    async handle(ctx, { params: { date }, body }) {
      if (date > addDays(await readEditionDate(ctx), 1)) {
        const message = "date: Tomorrow's is the latest edition that can be drafted";
        throw refusal("invalid-argument", message, { field: "date" });
      }
      await draftEdition(ctx, date, body);
      const edition = (await editions(ctx).doc(date).get()).data();
      if (!edition) throw refusal("failed-precondition", `There is no news for ${date}`);
      return edition;
    },
  }),
  route({
    ...editionRoute,
    method: "post",
    path: "/briefings/{date}/publish",
    summary: "Publish an edition; readers see it once its day has begun",
    handle: (ctx, { params }) => setEditionStatus(ctx, params.date, "published"),
  }),
  route({
    ...editionRoute,
    method: "post",
    path: "/briefings/{date}/withdraw",
    summary: "Withdraw an edition until it is published again",
    handle: (ctx, { params }) => setEditionStatus(ctx, params.date, "withdrawn"),
  }),
];
