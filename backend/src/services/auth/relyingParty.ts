import type { Config } from "../../config/config";

/** The site that passkeys belong to, and the origins that may speak for it. */
export type RelyingParty = { id: string; origins: string[] };

const androidOrigin = (fingerprint: string) =>
  `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(":", ""), "hex").toString("base64url")}`;

export function relyingParty({ iosAppId, androidApp }: Config, siteOrigin: string): RelyingParty {
  const { hostname } = new URL(siteOrigin);
  return {
    id: hostname,
    origins: [
      siteOrigin,
      // An iOS app gives the site's name with no port.
      ...(iosAppId ? [`https://${hostname}`] : []),
      ...(androidApp?.fingerprints.map(androidOrigin) ?? []),
    ],
  };
}
