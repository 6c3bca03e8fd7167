import type { CityDate } from "@lhf/domain/catalogue";
import type { DatedPrice, PriceEdit, PriceFill } from "@lhf/domain/editorApi";
import { queryOptions } from "@tanstack/react-query";
import { api, bodyOf } from "./client";

const pathOf = (roomId: string) => `/editor/rooms/${encodeURIComponent(roomId)}/prices`;

type Period = { from: CityDate; until: CityDate };

export const loadPrices = (roomId: string, params: Period) =>
  api.get<DatedPrice[]>(pathOf(roomId), { params }).then(bodyOf);

export const pricesQuery = (roomId: string, period: Period) =>
  queryOptions({ queryKey: ["prices", roomId, period], queryFn: () => loadPrices(roomId, period) });

export const savePrices = (roomId: string, edits: PriceEdit[]) =>
  api.patch(pathOf(roomId), { edits });

export const fillPrices = (roomId: string, fill: PriceFill) =>
  api.post<{ days: number }>(`${pathOf(roomId)}/fill`, fill).then(bodyOf);
