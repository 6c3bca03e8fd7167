import type { Fix } from "@lhf/domain/position";

export type Permission = "granted" | "denied" | "undetermined";

/** Where positions come from. `locator.ts` holds the rules for using one. */
export type LocationSource = {
  permission(): Promise<Permission>;
  /** Shows the system's prompt, if it is still willing to. */
  askPermission(): Promise<Permission>;
  isSwitchedOn(): Promise<boolean>;
  lastKnown(): Promise<Fix | null>;
  /** May never settle. */
  current(): Promise<Fix>;
};
