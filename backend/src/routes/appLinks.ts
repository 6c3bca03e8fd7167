import type { Routes } from "./api";

/** The files by which iOS and Android learn that the app may use this site's passkeys. */
export const appLinkRoutes: Routes = (api, { config: { iosAppId, androidApp } }) => {
  const hidden = { schema: { hide: true } };
  if (iosAppId) {
    api.get("/.well-known/apple-app-site-association", hidden, async () => ({
      webcredentials: { apps: [iosAppId] },
    }));
  }
  if (androidApp) {
    api.get("/.well-known/assetlinks.json", hidden, async () => [
      {
        relation: [
          "delegate_permission/common.get_login_creds",
          "delegate_permission/common.handle_all_urls",
        ],
        target: {
          namespace: "android_app",
          package_name: androidApp.packageName,
          sha256_cert_fingerprints: androidApp.fingerprints,
        },
      },
    ]);
  }
};
