import type { AdminRoute } from "./route";

export const articleRoutes: AdminRoute[] = [];
