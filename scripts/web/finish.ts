/** Runs after `expo export`: adds the icons and the service worker to the web app. */
import { join } from "node:path";
import { ROOT } from "../npm";
import { inlineFavicon } from "./favicon";
import { addIconFont } from "./iconFont";
import { addServiceWorker } from "./serviceWorker";

const site = join(ROOT, "mobile/dist");
await inlineFavicon(site);
await addIconFont(site);
await addServiceWorker(site);
