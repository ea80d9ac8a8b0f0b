import { User } from "@dawnwatch/shared/models/account";
import { Day, Email } from "@dawnwatch/shared/models/common";
import { z } from "zod";
import { ensureUser } from "../accounts/ensure-user";
import { route, type AdminRoute } from "./route";

const Expiry = z
  .union([Day, z.iso.datetime({ offset: true })], {
    error: "Write YYYY-MM-DD, a time with its zone such as 2027-12-31T23:00:00Z, or null",
  })
  .transform((text) => new Date(text.includes("T") ? text : `${text}T23:59:59.999Z`).toISOString())
  .describe("A day lasts to its end in UTC. Without an expiry the grant has no end.");

const PlanName = z.preprocess(
  (value) => (typeof value === "string" ? value.trim().toLowerCase() : value),
  User.shape.plan,
);

export const planRoutes: AdminRoute[] = [
  route({
    method: "put",
    path: "/plans",
    summary: "Grant a plan to an address, or end its grant with the plan free",
    body: z.strictObject({ email: Email, plan: PlanName, expiresAt: Expiry.nullish() }),
    reply: User.pick({ id: true, email: true, plan: true, planExpiresAt: true }).describe(
      "The plan now held: the better of this grant and the account's purchases",
    ),
    handle: (ctx, { body }) =>
      ensureUser(ctx, body.email, { plan: body.plan, planExpiresAt: body.expiresAt }),
  }),
];
