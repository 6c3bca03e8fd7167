import type { ErrorEnvelope } from "@lhf/domain/errors";
import { SERVER_TIME_HEADER } from "@lhf/domain/memberApi";
import type { Refusal } from "./changes";
import type { ApiRequest, SyncPorts } from "./ports";
import type { ServerClock } from "./serverClock";

/** `again` is worth another try; `refused` never is. */
export type CallFailure = Refusal & {
  kind: "again" | "refused" | "unauthenticated";
  /** 0 without an answer. */
  status: number;
  waitMs?: number;
};

export type CallResult<Data> = { kind: "ok"; data: Data } | CallFailure;

export type Call = <Data>(request: ApiRequest) => Promise<CallResult<Data>>;

export const UNREACHABLE: CallFailure = { kind: "again", status: 0, code: "offline" };

/** Makes member and sign-in calls, sorts their answers, and sets the clock by them. */
export function createCall({ transport, deviceNow }: SyncPorts, clock: ServerClock): Call {
  return async <Data>(request: ApiRequest): Promise<CallResult<Data>> => {
    const sentAt = deviceNow();
    const answer = await transport(request).catch(() => undefined);
    if (!answer) return UNREACHABLE;
    const { status, data, headers } = answer;

    // Only our server tells the time. A Wi-Fi login page or a proxy neither accepts nor refuses.
    const serverTime = Date.parse(headers[SERVER_TIME_HEADER.toLowerCase()] ?? "");
    const isOurs = !Number.isNaN(serverTime);
    if (isOurs) clock.observe(serverTime, sentAt);
    if (status < 300) {
      const isWhole = status === 204 || (typeof data === "object" && data !== null);
      return isOurs && isWhole ? { kind: "ok", data: data as Data } : UNREACHABLE;
    }

    const { code, fields } = (data ?? {}) as Partial<ErrorEnvelope>;
    if (typeof code !== "string") return UNREACHABLE;
    if (status >= 500 || status === 429 || status === 408) {
      return {
        kind: "again",
        status,
        code,
        waitMs: Number(headers["retry-after"]) * 1000 || undefined,
      };
    }
    if (!isOurs) return UNREACHABLE;
    return { kind: status === 401 ? "unauthenticated" : "refused", status, code, fields };
  };
}
