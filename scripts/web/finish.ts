/** Runs after `expo export`: adds the icon font and the service worker to the web app. */
import { join } from "node:path";
import { ROOT } from "../npm";
import { addIconFont } from "./iconFont";
import { addServiceWorker } from "./serviceWorker";

const site = join(ROOT, "mobile/dist");
await addIconFont(site);
await addServiceWorker(site);
