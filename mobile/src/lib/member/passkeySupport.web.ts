const IP_ADDRESS = /^[\d.]+$|^\[/;

/** A passkey belongs to a domain name. */
export const canUsePasskeys = () =>
  "PublicKeyCredential" in window && !IP_ADDRESS.test(window.location.hostname);
