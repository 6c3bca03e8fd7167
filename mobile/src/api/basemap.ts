import type { Basemap } from "@lhf/domain/basemap";
import { queryOptions } from "@tanstack/react-query";
import { ApiError, request } from "./client";

export const basemapQuery = queryOptions({
  queryKey: ["basemap"],
  queryFn: async () => {
    const { data } = await request<Basemap>({ url: "/basemap" });
    // A captive portal answers 200 with its own page.
    if (!Array.isArray(data?.outlines)) throw new ApiError(0, "offline");
    return data;
  },
  staleTime: "static",
  gcTime: Infinity,
  structuralSharing: false,
});
