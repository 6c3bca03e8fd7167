/** A browser cannot tell which apps are installed, so it takes the HTTPS link, in a new tab. */
export async function openFirst(links: string[]) {
  const page = links.find((link) => link.startsWith("https:"));
  if (!page) return window.open(links[0], "_self") !== null;
  // With "noopener" a blocked tab would look like an opened one. The page sends no referrer.
  const tab = window.open(page, "_blank");
  if (tab) tab.opener = null;
  return tab !== null;
}
