import type { Routes } from "./api";
import { catalogueRoutes } from "./catalogue";
import { healthRoutes } from "./health";
import { backOfficeRoutes, photoRoutes, webAppRoutes } from "./site";

/** Under /api/v1, with nothing in the way: no cookies, no rate limit, their own caching. */
export const PUBLIC_ROUTES: Routes[] = [healthRoutes, catalogueRoutes];

/** Under /api/v1, with cookies parsed, answers compressed and never stored. */
export const PRIVATE_ROUTES: Routes[] = [];

/** At the root. */
export const SITE_ROUTES: Routes[] = [photoRoutes, backOfficeRoutes, webAppRoutes];
