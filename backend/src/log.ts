import { DrizzleQueryError } from "drizzle-orm";
import type { FastifyBaseLogger } from "fastify";
import { pino, type DestinationStream } from "pino";
import type { Config } from "./config/config";

export type Log = FastifyBaseLogger;

/** Messages quote SQL parameters, addresses and user input, so only kind and place are kept. */
export function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const afterMessage = error.stack?.split(error.message || "\n").at(-1) ?? "";
  return {
    type: error.constructor.name,
    code: "code" in error ? error.code : undefined,
    query: error instanceof DrizzleQueryError ? error.query.slice(0, 200) : undefined,
    stack: afterMessage.match(/(?<=^ {4}at ).+/gm),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

export const createLog = (config: Config, destination?: DestinationStream): Log =>
  pino(
    {
      level: config.logLevel,
      serializers: { err: describeError, req: () => undefined, res: () => undefined },
      // Given an error and no text, pino would use the error's own message.
      hooks: {
        logMethod(args, write) {
          const [first, text] = args as unknown[];
          const error = first instanceof Error ? first : (first as { err?: unknown } | null)?.err;
          if (error instanceof Error && (text === undefined || text === error.message)) {
            write.call(this, { err: error }, "Failed");
          } else write.apply(this, args);
        },
      },
    },
    destination,
  );
