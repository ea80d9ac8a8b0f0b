import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";
import { getRequestListener } from "@hono/node-server";
import type { Hono } from "hono";
import { LOOPBACK } from "./addresses";

export interface LocalServer {
  /** Without a closing slash. */
  url: string;
  close(): Promise<void>;
}

/** Serves HTTP, by default on a free loopback port. */
export async function listen(
  app: Hono | RequestListener,
  { port = 0, host = LOOPBACK } = {},
): Promise<LocalServer> {
  const server = createServer(
    "fetch" in app ? getRequestListener(app.fetch, { overrideGlobalObjects: false }) : app,
  ).listen(port, host);
  await once(server, "listening");
  return {
    url: `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
}
