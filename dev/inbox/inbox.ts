import type { MailMessage, PushMessage } from "@dawnwatch/functions/platform/services";
import { Hono } from "hono";
import { cors } from "hono/cors";
import { originOf } from "../addresses";
import type { Outbox } from "./outbox";
import { inboxPage } from "./page";

export interface InboxState {
  mails: Outbox<MailMessage>;
  pushes: Outbox<PushMessage>;
  /** The first ingestion is done. */
  ready: boolean;
}

/** Shows what was sent. That includes passcodes, so of all web pages only the app may read it. */
export function inboxApp(state: InboxState, hosts: string[]): Hono {
  const app = new Hono();
  // A site that points its own name at this machine would otherwise get round CORS.
  app.use(async (c, next) =>
    hosts.includes(new URL(c.req.url).hostname) ? next() : c.text("Unknown host", 403),
  );
  app.use(cors({ origin: hosts.map((host) => originOf("app", host)) }));

  app.get("/", (c) => c.html(inboxPage(state.mails.newestFirst(), state.pushes.newestFirst())));
  app.get("/ready", (c) => (state.ready ? c.text("Ready") : c.text("Starting", 503)));
  app.get("/mail", (c) =>
    c.json(
      state.mails.newestFirst().map(({ messageId, headers, ...mail }) => ({
        ...mail,
        headers: { "Message-ID": messageId, ...headers },
      })),
    ),
  );
  app.get("/push", (c) => {
    const token = c.req.query("token");
    const pushes = state.pushes.newestFirst();
    return c.json(token === undefined ? pushes : pushes.filter((push) => push.token === token));
  });
  return app;
}
