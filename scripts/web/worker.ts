/**
 * The service worker, which lets the web app open with no signal. It holds one release's code,
 * the same for everyone: no address that was visited, no answer of the API and no photo.
 */
import { createHandlerBoundToURL, precacheAndRoute } from "workbox-precaching";
import { NavigationRoute, registerRoute } from "workbox-routing";

declare const FILES: { url: string; revision: string | null }[];
declare const SCREENS: string[];
declare function skipWaiting(): Promise<void>;

precacheAndRoute(FILES);
registerRoute(
  new NavigationRoute(createHandlerBoundToURL("/index.html"), {
    allowlist: [new RegExp(`^/(${SCREENS.join("|")})?([/?]|$)`)],
  }),
);

// A phone's tab is seldom closed, so a new release takes over at the next load without waiting.
void skipWaiting();
