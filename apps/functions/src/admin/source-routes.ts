import type { AdminRoute } from "./route";

export const sourceRoutes: AdminRoute[] = [];
