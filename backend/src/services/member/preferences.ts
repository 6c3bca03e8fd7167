import { DISTANCE_LIMIT_KM } from "@lhf/domain/distance";
import type { Preferences } from "@lhf/domain/member";
import type { PreferencesAnswer } from "@lhf/domain/memberApi";
import type { Context } from "../../context";
import {
  findPreferences,
  savePreferences,
  type PreferencesRow,
} from "../../repositories/memberRecords";
import { asMember } from "./account";
import { winningStamp, type Change } from "./changes";

const answer = (row: PreferencesRow | undefined): PreferencesAnswer => ({
  distanceKm: row?.distanceKm ?? DISTANCE_LIMIT_KM.initial,
  layout: row?.layout ?? "list",
  updatedAt: row?.updatedAt.toISOString() ?? null,
});

export const readPreferences = async ({ db }: Context, userId: string) =>
  answer(await findPreferences(db, userId));

export const writePreferences = (
  context: Context,
  change: Change,
  { distanceKm, layout }: Omit<Preferences, "updatedAt">,
) =>
  asMember(context, change.userId, async (tx) => {
    const stored = await findPreferences(tx, change.userId);
    const updatedAt = await winningStamp(tx, change, stored);
    if (!updatedAt) return answer(stored);
    const next = { userId: change.userId, distanceKm, layout, updatedAt };
    await savePreferences(tx, next);
    return answer(next);
  });
