import type { AdminRoute } from "./route";

export const briefingRoutes: AdminRoute[] = [];
