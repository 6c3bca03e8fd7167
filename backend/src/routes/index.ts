import type { Routes } from "./api";
import { appLinkRoutes } from "./appLinks";
import { basemapRoutes } from "./basemap";
import { catalogueRoutes } from "./catalogue";
import { deleteAccountRoutes } from "./deleteAccount";
import { editorDemoRoutes } from "./editor/demo";
import { editorPhotoRoutes } from "./editor/photos";
import { editorPriceRoutes } from "./editor/prices";
import { editorRecordRoutes } from "./editor/records";
import { editorSheetRoutes } from "./editor/sheets";
import { healthRoutes } from "./health";
import { MEMBER_ROUTES } from "./member";
import { backOfficeRoutes, photoRoutes, webAppRoutes } from "./site";

/** Under /api/v1, with nothing in the way: no cookies, no rate limit, their own caching. */
export const PUBLIC_ROUTES: Routes[] = [healthRoutes, catalogueRoutes, basemapRoutes];

/** Under /api/v1, for members (under /editor, for editors), compressed and never stored. */
export const PRIVATE_ROUTES: Routes[] = [
  ...MEMBER_ROUTES,
  editorRecordRoutes,
  editorPriceRoutes,
  editorPhotoRoutes,
  editorSheetRoutes,
  editorDemoRoutes,
];

/** At the root. */
export const SITE_ROUTES: Routes[] = [
  appLinkRoutes,
  deleteAccountRoutes,
  photoRoutes,
  backOfficeRoutes,
  webAppRoutes,
];
