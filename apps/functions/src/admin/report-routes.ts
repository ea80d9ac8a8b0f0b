import type { AdminRoute } from "./route";

export const reportRoutes: AdminRoute[] = [];
