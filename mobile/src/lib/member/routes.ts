import type { CityDate } from "@lhf/domain/catalogue";
import { asMember } from "./asMember";

/** `refused` names a refused change whose text the editor starts from. */
export type PlanParams = { roomId?: string; date?: CityDate; entry?: string; refused?: string };

export const openPlan = (params: PlanParams = {}) =>
  asMember({ open: { pathname: "/plan", params } });

export const planVisit = (roomId: string, date?: CityDate) =>
  openPlan(date ? { roomId, date } : { roomId });

export const rateRoom = (roomId: string) =>
  asMember({ open: { pathname: "/rate/[roomId]", params: { roomId } } });
