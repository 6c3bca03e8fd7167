import type { CityDate } from "@lhf/domain/catalogue";
import type { DatedPrice, PriceEdit, PriceFill, PricesVersion } from "@lhf/domain/editorApi";
import { queryOptions } from "@tanstack/react-query";
import { api, bodyOf } from "./client";

const pathOf = (roomId: string) => `/editor/rooms/${encodeURIComponent(roomId)}/prices`;

type Period = { from: CityDate; until: CityDate };

export const loadPrices = (roomId: string, params: Period) =>
  api.get<DatedPrice[]>(pathOf(roomId), { params }).then(bodyOf);

export const pricesQuery = (roomId: string, period: Period) =>
  queryOptions({ queryKey: ["prices", roomId, period], queryFn: () => loadPrices(roomId, period) });

/** What this editor has seen: read as the page opens and after their own saves, and never between. */
export const pricesVersionQuery = (roomId: string) =>
  queryOptions({
    queryKey: ["prices", roomId, "version"],
    queryFn: () => api.get<PricesVersion>(`${pathOf(roomId)}/version`).then(bodyOf),
    staleTime: Infinity,
    gcTime: 0,
  });

export const savePrices = (roomId: string, edits: PriceEdit[]) =>
  api.patch(pathOf(roomId), { edits });

export const fillPrices = (roomId: string, fill: PriceFill & PricesVersion) =>
  api.post<{ days: number }>(`${pathOf(roomId)}/fill`, fill).then(bodyOf);
