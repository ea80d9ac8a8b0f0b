import { DocumentId } from "@dawnwatch/shared/models/common";
import { z } from "zod";
import { DescribedSource, describeSource } from "../news/sources/describe-source";
import {
  addSource,
  editSource,
  ensureSources,
  findSource,
  removeSource,
} from "../news/sources/manage-sources";
import { pollNow } from "../news/sources/poll-source";
import { runNow } from "./job-routes";
import { createLineSchema, WebUrl } from "./news-fields";
import { route, type AdminRoute } from "./route";

const params = z.object({ id: DocumentId });

const NewSource = z.strictObject({
  name: createLineSchema(80).describe(
    "The outlet as readers see it; feeds of one name count as one outlet",
  ),
  url: WebUrl.describe("An RSS or Atom feed"),
  blog: z.boolean().optional().describe("Its articles are free to all"),
  fullText: z.boolean().optional().describe("You may republish its whole articles"),
});

export const sourceRoutes: AdminRoute[] = [
  route({
    method: "get",
    path: "/sources",
    summary: "List the news sources and their health",
    reply: z.object({ items: z.array(DescribedSource) }),
    async handle(ctx) {
      const sources = await ensureSources(ctx);
      return { items: await Promise.all(sources.map((source) => describeSource(ctx, source))) };
    },
  }),
  route({
    method: "post",
    path: "/sources",
    summary: "Add a source; what its feed already holds is ingested without pushes",
    body: NewSource,
    reply: DescribedSource,
    handle: async (ctx, { body }) => describeSource(ctx, await addSource(ctx, body)),
  }),
  route({
    method: "patch",
    path: "/sources/{id}",
    summary: "Change a source, or turn its polling off or on",
    params,
    body: NewSource.extend({ enabled: z.boolean() }).partial(),
    reply: DescribedSource,
    handle: async (ctx, { params: { id }, body }) =>
      describeSource(ctx, await editSource(ctx, id, body)),
  }),
  route({
    method: "delete",
    path: "/sources/{id}",
    summary: "Delete a source and keep its articles",
    params,
    reply: params,
    async handle(ctx, { params: { id } }) {
      await removeSource(ctx, id);
      return { id };
    },
  }),
  route({
    method: "post",
    path: "/sources/{id}/poll",
    summary: "Poll a source now",
    params,
    reply: z.object({ status: z.literal("done"), counts: z.record(z.string(), z.number()) }),
    async handle(ctx, { params: { id } }) {
      const source = findSource(await ensureSources(ctx), id);
      const counts = await runNow(ctx, { name: source.name, run: () => pollNow(ctx, source) });
      return { status: "done" as const, counts };
    },
  }),
];
