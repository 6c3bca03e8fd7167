import { MAX_ROOMS } from "@lhf/domain/catalogue";
import { EDITOR_ERRORS, type EditorErrorCode } from "@lhf/domain/editorApi";
import { foundProblems, type Problems } from "@lhf/domain/editorRules";
import { AppError } from "../../errors";

const MESSAGES = {
  not_found: "There is no such record.",
  stale: "Someone else saved this since you loaded it.",
  clears_prices: "A stay that would be removed has prices. Send allowClear to remove them too.",
  demo_loaded: "Remove the demo before adding a venue.",
  catalogue_full: `The catalogue is at its limit of ${MAX_ROOMS} rooms.`,
} satisfies Record<Exclude<EditorErrorCode, "invalid">, string>;

export const refusal = (code: keyof typeof MESSAGES) =>
  new AppError(EDITOR_ERRORS[code], code, MESSAGES[code]);

export function refuseProblems(problems: Problems) {
  const found = foundProblems(problems);
  if (found.length === 0) return;
  const message = found.map(([field, problem]) => `${field}: ${problem}`).join("; ");
  throw new AppError(EDITOR_ERRORS.invalid, "invalid", message, Object.fromEntries(found));
}

export function existing<Found>(record: Found | undefined): Found {
  if (!record) throw refusal("not_found");
  return record;
}
