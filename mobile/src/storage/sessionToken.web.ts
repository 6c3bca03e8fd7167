/** A browser's session is an HttpOnly cookie, which the page never sees. */
export const SESSION_KIND = "cookie";

export const readToken = async () => null;

export const saveToken = async () => undefined;
