import type { ErrorEnvelope } from "@lhf/domain/errors";
import { create, isAxiosError } from "axios";

export const API_ROOT = "/api/v1";

/** A refusal by the server, or `unreachable` when it sent none. */
export class ApiError extends Error {
  readonly code: string;
  readonly fields: Record<string, string>;

  constructor({ code, message, fields = {} }: ErrorEnvelope) {
    super(message);
    this.code = code;
    this.fields = fields;
  }
}

export const unreachable = () => new ApiError({ code: "unreachable", message: "No answer." });

export const hasCode = (error: unknown, ...codes: string[]) =>
  error instanceof ApiError && codes.includes(error.code);

export const isLockedOut = (error: unknown) => hasCode(error, "unauthenticated", "not_editor");

export const api = create({ baseURL: API_ROOT, timeout: 30_000 });

api.interceptors.response.use(undefined, (error: unknown) => {
  if (!isAxiosError<ErrorEnvelope | undefined>(error)) throw error;
  throw error.response?.data?.code ? new ApiError(error.response.data) : unreachable();
});

export const bodyOf = <Body>(answer: { data: Body }) => answer.data;
