import { fileURLToPath } from "node:url";

// This file and the bundle in dist/ both sit one folder below backend/.
const fromBackend = (path: string) => fileURLToPath(new URL(`../${path}`, import.meta.url));

export const MIGRATIONS_DIR = fromBackend("migrations");
export const BUILT_CLI = fromBackend("dist/cli.js");
export const WEB_APP_DIR = fromBackend("../mobile/dist");
export const BACK_OFFICE_DIR = fromBackend("../backoffice/out");
export const CACHE_DIR = fromBackend("../node_modules/.cache/love-hotel-finder");
