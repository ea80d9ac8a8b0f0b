import { randomUUID } from "node:crypto";
import { Hono } from "hono";
import { listen, type LocalServer } from "../listen";
import type { Outgoing } from "./services";

/** Takes mail, pushes and tasks from the functions' process, at an address that only it is told. */
export async function startRelay(
  deliver: (outgoing: Outgoing) => Promise<void>,
): Promise<LocalServer> {
  const path = `/${randomUUID()}`;
  const server = await listen(
    new Hono().post(path, async (c) => {
      await deliver(await c.req.json<Outgoing>());
      // A kept connection could be closed just as the next message sets out.
      return c.body(null, 204, { connection: "close" });
    }),
  );
  return { ...server, url: server.url + path };
}
