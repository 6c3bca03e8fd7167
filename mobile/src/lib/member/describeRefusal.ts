import { MAX_AGENDA_ENTRIES } from "@lhf/domain/memberApi";
import type { TFunction } from "i18next";
import { sync } from "@/i18n/texts/sync";
import type { Refusal } from "@/sync/changes";

type Reason = keyof typeof sync.en.reasons;

const isReason = (code: string): code is Reason => code in sync.en.reasons;

/** Why a call failed, from a refusal or a thrown `ApiError`. A field's problem says the most. */
export function describeRefusal(t: TFunction, failure: Partial<Refusal> | Error) {
  const { code = "", fields } = failure as Partial<Refusal>;
  const reason = [...Object.values(fields ?? {}), code].find(isReason) ?? "other";
  return t(`sync.reasons.${reason}`, { limit: MAX_AGENDA_ENTRIES });
}
