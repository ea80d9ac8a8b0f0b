import { Hono } from "hono";
import { secureHeaders } from "hono/secure-headers";
import { timingSafeEqual } from "hono/utils/buffer";
import type { Context } from "../platform/context";
import { unsubscribeSignature } from "./links";
import { pages } from "./pages";
import { readRequest, subscribe } from "./subscribe";
import { mailings } from "./subscribers";
import { unsubscribe } from "./unsubscribe";

/** Link scanners fetch every address in a mail, so a GET only asks, and a POST acts. */
export function createNewsletterApp(ctx: Context): Hono {
  const app = new Hono();
  app.use(
    secureHeaders({
      contentSecurityPolicy: { defaultSrc: ["'none'"], styleSrc: ["'unsafe-inline'"] },
    }),
  );

  app.on(["GET", "POST"], "/confirm/:token", async (c) => {
    const request = await readRequest(ctx, c.req.param("token"));
    if (!request) return c.html(pages.expiredLink(), 404);
    if (c.req.method !== "POST") return c.html(pages.askToSubscribe(request.email));
    await subscribe(ctx, request);
    return c.html(pages.subscribed());
  });

  app.on(["GET", "POST"], "/unsubscribe/:addressId/:signature", async (c) => {
    const { addressId, signature } = c.req.param();
    if (!(await timingSafeEqual(signature, unsubscribeSignature(ctx, addressId))))
      return c.notFound();
    if (c.req.method !== "POST") return c.html(pages.askToUnsubscribe());
    const mailing = (await mailings(ctx).doc(addressId).get()).data();
    if (mailing) await unsubscribe(ctx, mailing.email);
    return c.html(pages.unsubscribed());
  });

  app.notFound((c) => c.html(pages.brokenLink(), 404));
  return app;
}
