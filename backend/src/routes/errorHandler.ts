import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { hasZodFastifySchemaValidationErrors } from "fastify-type-provider-zod";
import { ZodError } from "zod";
import { isPassingFailure, sqlState } from "../db/failures";
import { AppError } from "../errors";

type Issue = { field: string; kind: string; message?: string; origin?: unknown };

const STATUS_CODES: Record<number, string> = {
  404: "not_found",
  413: "too_large",
  415: "unsupported_media_type",
  429: "rate_limited",
};

/** A schema names its own problem by giving a code, such as `too_long`, as its message. */
function problemOf({ kind, message = "", origin }: Issue) {
  if (/^[a-z][\w-]*$/.test(message)) return message;
  if (kind === "invalid_type" && message.endsWith("received undefined")) return "required";
  if (kind === "too_big") return origin === "string" ? "too_long" : "too_big";
  if (kind === "too_small") return origin === "string" ? "too_short" : "too_small";
  return "invalid";
}

function invalidInput(issues: Issue[]) {
  const listed = issues.slice(0, 50);
  // Reversed, so that a field keeps its first problem.
  const fields = Object.fromEntries(listed.map((one) => [one.field, problemOf(one)]).reverse());
  const message = listed.map((one) => `${one.field}: ${one.message}`).join("; ");
  return new AppError(400, "invalid", message, fields);
}

export function refusalFor(error: FastifyError, bodyLimit: number): AppError {
  if (error instanceof AppError) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    return invalidInput(
      error.validation.map(({ instancePath, keyword, message, params }) => ({
        field: instancePath.slice(1).replaceAll("/", ".") || (error.validationContext ?? "body"),
        kind: keyword,
        message,
        origin: params.origin,
      })),
    );
  }
  if (error instanceof ZodError) {
    return invalidInput(
      error.issues.map((one) => ({ ...one, field: one.path.join(".") || "body", kind: one.code })),
    );
  }
  if (error.code === "FST_ERR_CTP_BODY_TOO_LARGE") {
    return new AppError(413, "too_large", `The body is over the limit of ${bodyLimit / 1024} kB.`);
  }
  const status = error.statusCode ?? 500;
  if (status >= 400 && status < 500) {
    return new AppError(status, STATUS_CODES[status] ?? "bad_request", error.message);
  }
  // Class 22 is a value that PostgreSQL cannot hold, such as text with a NUL character.
  if (sqlState(error).startsWith("22")) {
    return new AppError(400, "invalid", "A value has a character or size that cannot be stored.");
  }
  return isPassingFailure(error)
    ? new AppError(503, "unavailable", "The service is unavailable for now. Try again shortly.")
    : new AppError(500, "internal", "Something went wrong on the server.");
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const refusal = refusalFor(error, request.routeOptions.bodyLimit);
  if (refusal.status === 500) {
    request.log.error({ err: error, route: request.routeOptions.url }, "A request failed");
  }
  if (refusal.status === 503) reply.header("retry-after", "2");
  return reply
    .code(refusal.status)
    .header("cache-control", "no-store")
    .type("application/json; charset=utf-8")
    .send(JSON.stringify(refusal.envelope));
}
