import { changeSettings, readSettings, Settings } from "../platform/settings";
import { applyEpssThreshold } from "../vulnerabilities/epss-threshold";
import { route, type AdminRoute } from "./route";

export const settingsRoutes: AdminRoute[] = [
  route({
    method: "get",
    path: "/settings",
    summary: "Read the EPSS threshold and the publishing settings",
    reply: Settings,
    handle: readSettings,
  }),
  route({
    method: "patch",
    path: "/settings",
    summary: "Change some settings",
    body: Settings.partial(),
    reply: Settings,
    async handle(ctx, { body }) {
      const settings = await changeSettings(ctx, body);
      // Also when the value is the same, so that sending it again finishes a failed attempt.
      if (body.epssThreshold !== undefined) await applyEpssThreshold(ctx);
      return settings;
    },
  }),
];
