import type { AddCommand } from "../command";

/** Every command but `serve`. */
export const COMMANDS: AddCommand[] = [];
