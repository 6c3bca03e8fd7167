import { queryOptions } from "@tanstack/react-query";

/** A part of the web app that is fetched after the first screen. A lost signal only delays it. */
export const laterCodeQuery = <Code>(name: string, load: () => Promise<Code>) =>
  queryOptions({
    queryKey: ["code", name],
    queryFn: load,
    staleTime: Infinity,
    refetchOnReconnect: true,
    gcTime: Infinity,
    structuralSharing: false,
  });
