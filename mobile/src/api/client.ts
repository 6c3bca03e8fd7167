import type { ErrorEnvelope } from "@lhf/domain/errors";
import axios, { isAxiosError, type AxiosRequestConfig, type AxiosResponse } from "axios";
import { Platform } from "react-native";
import { API_URL } from "@/lib/serverUrl";

const TIMEOUT_MS = 10_000;

/** A failed call. Without an answer, `status` is 0 and `code` is `timeout` or `offline`. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly fields?: ErrorEnvelope["fields"],
    readonly response?: AxiosResponse,
  ) {
    super(code);
  }
}

// In a browser only fetch can leave the session cookie out of a same-origin call.
export const http = axios.create({
  baseURL: API_URL,
  adapter: Platform.OS === "web" ? "fetch" : "xhr",
});

/** Carries no token or cookie unless `config` adds one. Throws `ApiError`. */
export async function request<Answer>(config: AxiosRequestConfig): Promise<AxiosResponse<Answer>> {
  // Android reports axios's own timeout as being offline, so the timer is ours.
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), TIMEOUT_MS);
  try {
    return await http.request<Answer>({
      withCredentials: false,
      ...config,
      signal: deadline.signal,
    });
  } catch (error) {
    const response = isAxiosError<Partial<ErrorEnvelope> | undefined>(error)
      ? error.response
      : undefined;
    if (!response) throw new ApiError(0, deadline.signal.aborted ? "timeout" : "offline");
    throw new ApiError(
      response.status,
      response.data?.code ?? "unknown",
      response.data?.fields,
      response,
    );
  } finally {
    clearTimeout(timer);
  }
}
