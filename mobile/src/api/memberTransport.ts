import { readToken, SESSION_KIND } from "@/storage/sessionToken";
import type { ApiAnswer, SyncPorts } from "@/sync/ports";
import { request } from "./client";

/** The only calls that carry the session. */
export const memberTransport: SyncPorts["transport"] = async (call) => {
  const token = await readToken();
  const { status, data, headers } = await request({
    ...call,
    headers: { ...call.headers, ...(token && { Authorization: `Bearer ${token}` }) },
    withCredentials: SESSION_KIND === "cookie",
    validateStatus: () => true,
  });
  return { status, data, headers: headers as ApiAnswer["headers"] };
};
