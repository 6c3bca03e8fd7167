import type { ErrorEnvelope } from "@lhf/domain/errors";

/** A refusal that the caller is meant to read: the API's envelope, or one line in a terminal. */
export class AppError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }

  get envelope(): ErrorEnvelope {
    return { code: this.code, message: this.message, fields: this.fields };
  }
}

/** Something for the operator to put right, such as a setting or a file. */
export class OperatorError extends Error {}
