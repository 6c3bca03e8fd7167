import { MINUTE_MS } from "@lhf/domain/cityTime";
import { QueryClient } from "@tanstack/react-query";

export const queryClient = new QueryClient({
  defaultOptions: {
    // A call is tried even when the phone believes it is offline: on weak signal it is often wrong.
    queries: {
      networkMode: "always",
      retry: false,
      refetchOnReconnect: "always",
      staleTime: 5 * MINUTE_MS,
    },
    mutations: { networkMode: "always" },
  },
});
