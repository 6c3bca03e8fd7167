import { DrizzleQueryError } from "drizzle-orm";

/** Connection lost, deadlock or serialisation failure, out of resources, shutting down, read-only. */
const PASSING_STATES = /^(08|40|53|57|25006)/;
const NETWORK_CODES = /^(ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)/;
/** node-postgres gives these no code. */
const DRIVER_MESSAGES =
  /^(Connection terminated|timeout exceeded when|Query read timeout|Client has encountered a)/;

const driverError = (error: unknown) =>
  (error instanceof DrizzleQueryError ? error.cause : error) as Partial<NodeJS.ErrnoException>;

/** PostgreSQL's five-character code for a failed query, such as 23505 for a duplicate key. */
export const sqlState = (error: unknown) => String(driverError(error)?.code ?? "");

/** Whether the same call may well work a little later. */
export const isPassingFailure = (error: unknown) =>
  PASSING_STATES.test(sqlState(error)) ||
  NETWORK_CODES.test(sqlState(error)) ||
  DRIVER_MESSAGES.test(driverError(error)?.message ?? "");
